import type { TOOL_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const tools: Translation<typeof TOOL_MESSAGES> = {
  symbolCount: '종목을 1~{{max}}개 선택해 주세요.',
  symbolRepeated: '같은 종목은 한 번만 선택할 수 있습니다.',
  rangeTooShort: '기간은 최소 {{min}}개월이어야 합니다.',
  rangeTooLong: '백테스트 기간은 최대 {{max}}개월입니다.',
  resultsTooLarge: '결과는 JSON {{max}}자, 중첩 {{depth}}단계까지 저장할 수 있습니다.',
  noHistory: '이 기간에는 {{symbol}}의 가격 기록이 없습니다.',
  historyGap: '{{symbol}}의 {{month}} 가격이 없습니다. 가격을 가져오거나 그 달을 뺀 기간을 선택해 주세요.',
  sharedRangeTooShort: '최소 {{min}}개월이 필요한데, 이 기간의 가격 기록은 {{months}}개월뿐입니다.',
  mixedCurrencies: '종목의 통화가 서로 다릅니다({{currencies}}). 같은 통화의 종목끼리 비교해 주세요.',
};
