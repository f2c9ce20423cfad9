import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  profile: '이름과 통화',
  displayName: '표시 이름',
  baseCurrency: '기준 통화',
  baseCurrencyHint: '순자산, 목표, 리포트를 이 통화로 보여 줍니다.',
  currencyChange:
    '기록은 원래 통화 그대로 남습니다. 합계와 목표는 환산되고, 가계부는 기준 통화로 적은 내역만 집계합니다.',
  rate: '1달러당 원화',
  rateHint: '아직 USD/KRW 환율이 없습니다. 합계를 환산하려면 필요합니다.',
  sections: { display: '화면', data: '내 데이터', login: '계정과 도움말' },
  theme: { title: '테마', auto: '기기 설정 따르기', light: '라이트', dark: '다크' },
  language: { title: '언어', auto: '기기 설정 따르기', en: 'English', ko: '한국어' },
  gainColor: {
    title: '수익·손실 색상',
    auto: '언어에 맞추기',
    green: '수익 초록, 손실 빨강',
    red: '수익 빨강, 손실 파랑',
  },
  choiceNotKept: '기기에 저장하지 못해 앱을 닫을 때까지만 적용됩니다.',
  links: {
    UpdatePrices: '시세 업데이트',
    ImportTransactions: '거래 내역 가져오기',
    ImportMarket: '시장 데이터 가져오기',
    ExportData: '내보내기',
    Categories: '가계부 카테고리',
    NeedsAttention: '확인 필요',
    ChangePassword: '비밀번호 변경',
    Feedback: '의견 보내기',
  },
  allSent: '모두 서버에 저장되었습니다',
  unsent_other: '전송 대기 {{count}}건',
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    anyway: '그래도 로그아웃',
    clearsDevice: '로그아웃하면 이 기기의 데이터가 지워집니다. 서버에 전송되지 않은 변경 내용은 사라집니다.',
    unsent_other:
      '변경 {{count}}건이 아직 서버에 저장되지 않았습니다. 로그아웃하면 이 기기의 데이터와 함께 사라집니다.',
  },
  password: { current: '현재 비밀번호', next: '새 비밀번호', changed: '비밀번호를 변경했습니다.' },
  feedback: {
    intro: '질문과 아이디어는 이 서버의 운영자에게 전달됩니다.',
    message: '내용',
    messageHint: '10자 이상 2,000자 이하로 입력해 주세요.',
    replyTo: '답장받을 이메일',
    send: '보내기',
    thanks: '소중한 의견 감사합니다.',
    queued: '다시 연결되면 의견을 보냅니다.',
  },
  deletion: {
    title: '내 데이터 삭제',
    warning: '되돌릴 수 없습니다',
    what: '프로필, 목표, 계좌, 거래, 시세, 자산 기록, 가계부, 의견이 서버와 이 기기에서 삭제됩니다. 모든 기기에서 로그아웃됩니다.',
    exportFirst: '먼저 사본 내보내기',
    closeLogin: '계정도 함께 탈퇴',
    loginStays: '이메일과 비밀번호 해시만 남아, 빈 상태로 다시 로그인할 수 있습니다.',
    loginGoes: '이메일과 비밀번호 해시도 삭제됩니다. 다시 쓰려면 새로 가입해야 합니다.',
    typeToConfirm: '확인을 위해 {{word}}를 입력해 주세요',
    done: '데이터를 삭제했습니다.',
  },
};
