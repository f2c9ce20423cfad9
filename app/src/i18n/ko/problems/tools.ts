import type { TOOL_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const tools: Translation<typeof TOOL_MESSAGES> = {
  symbolCount: '종목을 1~{{max}}개 선택하세요.',
  symbolRepeated: '같은 종목은 한 번만 선택할 수 있어요.',
  rangeTooShort: '기간은 최소 {{min}}개월이어야 해요.',
  rangeTooLong: '백테스트 기간은 최대 {{max}}개월이에요.',
  resultsTooLarge: '결과는 JSON {{max}}자, 중첩 {{depth}}단계까지 저장할 수 있어요.',
  noHistory: '이 기간에는 {{symbol}}의 가격 기록이 없어요.',
  historyGap: '{{symbol}}의 {{month}} 가격이 없어요. 가격을 가져오거나 그 달을 뺀 기간을 선택하세요.',
  sharedRangeTooShort: '최소 {{min}}개월이 필요한데, 이 기간의 가격 기록은 {{months}}개월뿐이에요.',
  mixedCurrencies: '종목의 통화가 서로 달라요({{currencies}}). 같은 통화의 종목끼리 비교하세요.',
};
