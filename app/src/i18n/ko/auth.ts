import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  tagline: '내 자산과 경제적 자유의 날짜를 한곳에서',
  email: '이메일',
  password: '비밀번호',
  passwordHint: '8자 이상 입력해 주세요.',
  serverAddress: '서버 주소',
  serverHint: '내 기록을 보관하는 서버입니다.',
  changeServer: '서버 변경',
  expired: '다시 로그인해 주세요. 전송하지 못한 변경 내용은 이 기기에 남아 있습니다.',
  forgotten: '비밀번호를 잊으셨나요? 서버 운영자가 재설정해 드릴 수 있습니다.',
  signIn: { title: '다시 만나 반갑습니다', action: '로그인', other: '처음이신가요? 회원가입' },
  signUp: { title: '계정 만들기', action: '회원가입', other: '계정이 있으신가요? 로그인' },
  fetching: '이 기기로 기록을 가져오고 있습니다',
  onboarding: { title: '환영합니다', tagline: '두 가지만 정해 주세요. 나중에 바꿀 수 있습니다.', action: '시작하기' },
};
