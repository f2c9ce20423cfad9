import type { FILE_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const files: Translation<typeof FILE_MESSAGES> = {
  fileEmpty: '파일에 가져올 행이 없습니다.',
  fileTooLarge: '파일이 한도인 {{megabytes}}MB를 넘습니다.',
  fileUnpacksTooLarge: '엑셀 파일의 압축을 풀면 한도인 {{megabytes}}MB를 넘습니다.',
  fileNotATable: 'CSV, TSV, xlsx 파일이 아닙니다. 이 중 하나로 저장한 뒤 다시 시도하세요.',
  fileNotOpened: '이 기기에서 파일을 열 수 없습니다.',
  fileNotSaved: '이 기기에서 파일을 저장하거나 공유할 수 없습니다.',
  workbookUnreadable: '엑셀 파일을 읽을 수 없습니다. xlsx나 CSV로 다시 저장해 주세요.',
  quoteNotClosed: '{{row}}행에 따옴표로 시작했지만 따옴표로 끝나지 않는 칸이 있습니다.',
  rowTooLong: '{{row}}행이 너무 깁니다. 닫히지 않은 따옴표가 있는지 확인하세요.',
  tooManyColumns: '{{row}}행의 열이 한도인 {{max}}개를 넘습니다.',

  whichEncoding: '{{encoding}} 인코딩이 아닙니다. 어떤 인코딩으로 저장한 파일인가요?',
  whichSheet: '시트가 여러 개입니다. 어느 시트를 읽을까요?',
  whichColumn: '{{field}} 항목은 어느 열에 있나요?',
  whichDateOrder: '"{{value}}" 값은 여러 날짜로 읽힐 수 있습니다. 어떤 순서로 적혀 있나요?',
  whichDecimalMark: '"{{value}}" 값은 여러 숫자로 읽힐 수 있습니다. 소수점으로 무엇을 썼나요?',
  whichAccount: '파일에 계좌가 없습니다. 어느 계좌의 거래인가요?',
  whichNamesake: '이름이 {{account}}인 계좌가 여러 개입니다. 어느 계좌인가요?',
  whichType: '"{{word}}" 행은 어떤 거래인가요?',
  whichTypeOfBlank: '구분이 비어 있는 행은 어떤 거래인가요?',
  whichCoinOrListing: '{{symbol}} 종목은 코인인가요, 상장된 주식이나 펀드인가요?',
  whichKoreanCode: '{{symbol}} 값은 종목코드 {{padded}}에서 앞의 0이 빠진 것인가요?',
  whichSymbolForName: '"{{name}}"의 종목코드는 무엇인가요?',
  whichSymbol: '파일에 종목이 없습니다. 어느 종목 또는 환율(예: USD/KRW)의 파일인가요?',
  whichDate: '파일에 날짜 열이 없습니다. 어느 날짜의 파일인가요?',
  whichCurrency: '파일에 {{subject}}의 통화가 없습니다. 어느 통화인가요?',
  whichRatio: '{{date}} {{symbol}} 분할의 비율은 얼마인가요? (예: 1주가 10주가 되면 10:1)',
  closesDisagree:
    '{{symbol}} 종가가 저장된 값과 겹치는 {{count}}일 동안 중앙값 기준 {{percent}}% 다릅니다. 수정주가 기준이 다른 파일입니다. 저장된 {{symbol}} 시세 전체를 이 파일로 바꿀까요?',
  answerWith: '{{question}} {{option}} 옵션으로 답해 주세요.',

  cellNotADate: '"{{value}}" 값은 날짜가 아닙니다.',
  cellNotANumber: '"{{value}}" 값은 숫자가 아닙니다.',
  cellNotYesOrNo: '"{{value}}" 값은 예/아니오가 아닙니다.',
  rowHasExtraCells: '머리글보다 칸이 많습니다. 구분 기호가 들어간 값은 따옴표로 감싸 주세요.',
  rowMixesCurrencies: '한 행에 {{first}} 금액과 {{second}} 금액이 섞여 있습니다.',
  rowIsTotal: '합계나 설명으로, 데이터 행이 아닙니다.',
  rowTypeLeftOut: '"{{word}}" 행은 제외하기로 했습니다.',
  optionsNotSupported: '옵션 거래는 지원하지 않습니다.',
  corporateActionNotSupported:
    '"{{word}}" 행은 가격 없이 주식이 이동한 거래(합병, 분사, 이관)입니다. 매도와 매수로, 또는 기초 보유분으로 기록하세요.',
  soldBeforeBought:
    '보유 수량이 부족합니다. {{date}}의 {{symbol}} 보유 수량은 {{held}}입니다. 파일 기간 이전에 산 것이라면 기초 보유분을 먼저 추가하세요.',
  splitNearby: '{{symbol}}에는 {{date}} 분할이 이미 있으며, 같은 분할로 보입니다.',
  twoValuesOnOneDay: '파일 앞쪽에 {{date}} {{symbol}}의 다른 값이 있습니다.',
  rowsRefused: '아무것도 저장하지 않았습니다. 가져올 수 없는 행이 {{count}}개 있습니다. {{row}}행: {{cause}}',

  notDailyWeekly: '{{symbol}}의 주간 시세 파일입니다. 일간 시세를 내려받아 주세요.',
  notDailyMonthly: '{{symbol}}의 월간 시세 파일입니다. 일간 시세를 내려받아 주세요.',
  otherSymbolInFile: '{{symbol}} 파일이 아니라 {{found}} 파일입니다.',
  currencyContradicted: '{{symbol}}의 통화는 {{currency}}인데 {{given}} 금액으로 적혀 있습니다.',
  transactionsNotMarket: '시세가 아니라 거래 내역 파일입니다. 거래 내역 가져오기를 이용하세요.',
  previewOutdated: '미리보기 이후 기록이 바뀌어 저장하지 않았습니다. 새 미리보기를 확인하세요.',
  importMissing: '없는 가져오기이거나 이미 되돌렸습니다.',
};
