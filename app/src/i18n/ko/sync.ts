import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  asOf: '시세 기준 {{time}}',
  unsent_other: '전송 대기 {{count}}건',
  needAttention_other: '확인 필요 {{count}}건',
};
