import type { dividends as english } from '../en/dividends';
import type { Translation } from '../translation';

export const dividends: Translation<typeof english> = {
  title: '배당 캘린더',
  upcoming: '다가오는 배당',
  noneUpcoming: '예정된 배당이 없습니다',
  noneUpcomingHint: '보유 종목의 12개월 내 배당 일정이 없습니다.',
  exDate: '배당락일',
  payDate: '지급일',
  sharesTimesAmount: '{{shares}}주 × 주당 {{perShare}}',
  noShares: '주당 {{perShare}}. 배당 대상 주식이 없습니다.',
  beforeTax: '예상 금액은 배당락일 장 시작 전에 보유한 수량 기준이며 세전 금액입니다.',
  wholeMonth: '한 달 전체',
  noneInMonth: '이달에는 등록된 배당이 없습니다. 보유한 주식과 ETF의 배당이 여기에 표시됩니다.',
  noneOnDay: '이날에는 배당이 없습니다.',
  incomplete: '배당 정보를 새로 받지 못해 일부가 빠졌을 수 있습니다.',
  noData: {
    title: '배당 정보 없음',
    message: '{{from}}부터 {{to}}까지 배당 정보가 없는 종목입니다. 공시된 배당을 직접 추가하거나 파일을 가져오세요.',
    add: '{{symbol}} 배당 추가',
    import: '{{symbol}} 파일 가져오기',
  },
  editor: {
    add: '배당 추가',
    edit: '배당 수정',
    remove: '배당 삭제',
    removed: '배당을 삭제했습니다',
    amountPerShare: '주당 배당금',
    amountHint: '공시된 세전 금액을 입력하세요.',
    exDateHint: '이날부터 산 주식은 배당을 받지 못합니다.',
    replaceTitle: '기존 배당을 바꿀까요?',
    replaceMessage: '{{date}}에 {{symbol}} 배당(주당 {{amount}})이 이미 등록되어 있습니다.',
    replace: '바꾸기',
  },
};
