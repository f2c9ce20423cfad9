import type { FIELD_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const fields: Translation<typeof FIELD_MESSAGES> = {
  invalid: '고쳐야 할 항목이 있습니다.',
  required: '필수 항목입니다.',
  wrongType: '값의 형식이 올바르지 않습니다.',
  notANumber: '숫자를 입력해 주세요.',
  notWholeNumber: '정수를 입력해 주세요.',
  notAboveZero: '0보다 커야 합니다.',
  tooSmall: '{{min}} 이상이어야 합니다.',
  tooLarge: '{{max}} 이하여야 합니다.',
  tooManyPlaces: '소수점 아래 {{places}}자리까지만 입력할 수 있습니다.',
  tooShort: '{{min}}자 이상 입력해 주세요.',
  tooLong: '{{max}}자 이하로 입력해 주세요.',
  badCharacter: '저장할 수 없는 문자가 들어 있습니다.',
  notAChoice: '다음 중에서 선택해 주세요: {{choices}}',
  notADate: '올바른 날짜를 YYYY-MM-DD 형식으로 입력해 주세요.',
  notAMonth: '월을 YYYY-MM 형식으로 입력해 주세요.',
  notATime: '2025-01-10T21:00:00Z 형식으로 시각을 입력해 주세요.',
  futureDate: '미래 날짜는 입력할 수 없습니다.',
  notAnEmail: '올바른 이메일 주소를 입력해 주세요.',
  notACurrency: 'KRW, USD처럼 세 글자 통화 코드를 입력해 주세요.',
  notASymbol: '종목 코드에는 쉼표, 빗금(/), @를 쓸 수 없습니다.',
  notARatio: '10-for-1, 1-for-3 형식으로 비율을 입력해 주세요.',
  cashPriceNotOne: '현금의 단가는 1입니다. 금액은 수량에 입력해 주세요.',
  cashHasNoSymbol: '입금과 출금에는 종목이 없습니다.',
  paidBeforeExDate: '지급일은 배당락일보다 빠를 수 없습니다.',
};
