import type { RECORD_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const records: Translation<typeof RECORD_MESSAGES> = {
  notEnoughShares: '보유 수량이 부족합니다',
  laterSellNeedsShares: '보유 수량이 부족합니다. {{date}}의 {{symbol}} 매도(수량 {{quantity}})에 이 거래가 필요합니다.',
  symbolCurrencyDiffers: '{{symbol}} 종목은 이미 {{currency}} 통화로 기록되어 있습니다.',
  splitAlreadyRecorded: '{{symbol}} 종목은 {{date}}에 이미 분할이 기록되어 있습니다.',
  tooManyTransactions: '거래는 최대 {{max}}건까지 보관할 수 있습니다.',
  accountMissing: '존재하지 않는 계좌입니다.',
  accountArchived: '{{account}} 계좌는 보관 중입니다. 먼저 보관을 해제해 주세요.',
  accountNotEmpty: '보유 종목과 현금이 없는 계좌만 보관할 수 있습니다.',
  accountNameTaken: '같은 이름의 계좌가 이미 있습니다.',
  accountGainedTransactions: '삭제를 선택한 뒤 이 계좌의 거래가 {{count}}건으로 늘었습니다.',
  categoryMissing: '존재하지 않는 카테고리입니다.',
  categoryKindDiffers: '수입 카테고리와 지출 카테고리는 섞어 쓸 수 없습니다.',
  categoryNameTaken: '같은 이름의 카테고리가 이미 있습니다.',
  categoryInUse: '먼저 이 카테고리의 내역을 다른 카테고리로 옮겨 주세요.',
  cannotDelete: '삭제할 수 없는 항목입니다.',
  staleCopy: '이 항목을 연 뒤 다른 기기에서 변경되었습니다.',
  deletedElsewhere: '다른 기기에서 삭제된 항목입니다.',
};
