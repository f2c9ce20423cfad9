import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  greeting: '{{name}}님, 안녕하세요',
  today: '전일 대비',
  noChangeYet: '증감은 내일부터 표시됩니다',
  noTrendYet: '자산 추이가 궁금하다면',
  openGrowth: '자산 성장 리포트',
  firstAccount: {
    title: '가진 자산부터 기록해 보세요',
    message: '증권, 은행, 가상자산 계좌를 추가하면 순자산과 은퇴 가능한 날짜를 볼 수 있습니다.',
    add: '첫 계좌 추가',
    import: '파일에서 가져오기',
  },
  firstTransaction: {
    title: '이제 계좌를 채워 보세요',
    message: '보유 종목이나 입금을 기록하거나, 파일에서 거래 내역을 가져오세요.',
    add: '거래 추가하기',
  },
  quick: { trade: '거래 추가', prices: '시세 입력', expense: '지출 추가', growth: '자산 성장' },
};
