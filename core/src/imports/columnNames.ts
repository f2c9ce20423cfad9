import { excerptOf, wordKey, type Cell } from './table';

/** Each field's column names. Where a file has two of them, the one listed first is used. */
export type ColumnNames<F extends string> = Readonly<Record<F, string>>;

const DATE =
  'trade date|거래일자|거래일|체결일자|체결일|매매일자|매매일|date|날짜|일자|거래일시|체결일시|체결시간|일시';
const SYMBOL = 'symbol|ticker|ticker symbol|종목코드|단축코드|종목번호|티커|심볼|code|코드|코인|종목';
const CURRENCY = 'currency|currency code|ccy|통화|통화코드|거래통화';
const NAME = 'name|security name|security|company|종목명';

export const TOTAL_TAXES = 'taxes|total tax|제세금|제세금합|제세금합계|세금';
/** A file may have several of these, which add up. */
export const SINGLE_TAXES =
  'tax|withholding tax|foreign tax|stamp duty|stamp duty reserve tax|거래세|증권거래세|농특세|농어촌특별세|소득세|배당소득세|주민세|지방소득세|' +
  '거래세/농특세|소득세/주민세|소득세/지방세|소득세/지방소득세';

export const TRANSACTION_COLUMNS = {
  date: `${DATE}|transaction date|activity date|run date|date/time|timestamp|time`,
  account: 'account|account name|계좌|계좌명|계좌이름|portfolio|증권사|account number|계좌번호',
  type: 'action|transaction type|activity type|trans code|side|buy/sell|매매구분|거래구분|거래유형|거래종류|매수/매도|type|구분|유형|종류',
  symbol: SYMBOL,
  name: NAME,
  assetClass: 'asset class|자산군|자산유형|자산종류|자산구분',
  quantity: 'quantity|qty|shares|units|no. of shares|수량|거래수량|체결수량|주식수',
  price: 'price|unit price|price per share|price / share|share price|trade price|단가|거래단가|체결단가|체결가|가격',
  buyPrice: 'buy price|purchase price|매수가|매수단가|매입가|매입단가',
  sellPrice: 'sell price|sale price|매도가|매도단가',
  fee: 'fee|fees|fees & comm|수수료|거래수수료',
  commission: 'commission|commissions|comm',
  tax: `${TOTAL_TAXES}|${SINGLE_TAXES}`,
  amount: 'amount|net amount|total|total amount|금액|거래금액|체결금액|정산금액',
  currency: CURRENCY,
  ratio: 'ratio|split ratio|분할비율|비율',
  note: 'note|notes|memo|comment|메모|비고|description|적요',
  settlesCash: 'settles cash',
  opening: 'opening',
  setsBalance: 'sets balance',
  accountId: 'account id',
  accountType: 'account type',
  accountCurrency: 'account currency',
  countsTowardGoal: 'counts toward goal',
  typedPrice: 'typed price',
  typedPriceDate: 'typed price date',
  value: 'market value|current value|평가금액|평가액',
} as const;
export type TransactionField = keyof typeof TRANSACTION_COLUMNS;

/** In a list of holdings, a plain price is today's, and the amount is what was paid. */
export const HOLDING_COLUMNS: ColumnNames<TransactionField> = {
  ...TRANSACTION_COLUMNS,
  type: '',
  buyPrice: '',
  sellPrice: '',
  assetClass: `${TRANSACTION_COLUMNS.assetClass}|type|구분|유형|종류`,
  quantity: `보유수량|잔고수량|보유량|${TRANSACTION_COLUMNS.quantity}`,
  price:
    'average cost|avg cost|average cost basis|average price|avg price|cost per share|cost basis per share|average cost per share|avg cost per share|cost/share|unit cost|purchase price|평균단가|매입단가|평균매입가|평균매수가|매수평균가|매입가|매수가|매수단가|평단가|평단',
  amount: 'cost basis|cost basis total|total cost|매입금액|매수금액|투자원금',
  typedPrice: 'current price|last price|market price|price|현재가',
  value: `${TRANSACTION_COLUMNS.value}|value|balance|amount|잔액|금액`,
};

export const MARKET_COLUMNS = {
  date: `ex date|ex|ex dividend date|ex/eff date|배당락일|${DATE}|observation date|time period|기준일|기준일자|datetime|timestamp|day|time`,
  symbol: `${SYMBOL}|act symbol`,
  close:
    'close|close/last|closing price|close price|종가|last|last price|price|현재가|rate|exchange rate|환율|매매기준율|가격|value',
  dividend: 'dividend|dividends|div|amount per share|dividend per share|cash amount|배당금|주당배당금|분배금|amount',
  payDate: 'pay date|payment date|pay|payable date|지급일|배당지급일',
  currency: CURRENCY,
  adjustedClose: 'adj close|adjusted close|수정종가',
  open: 'open|시가',
  high: 'high|고가',
  low: 'low|저가',
  volume: 'volume|vol|거래량',
  name: `영문 종목명|${NAME}`,
  nameKo: '한글 종목약명|한글 종목명',
  exchange: 'exchange|시장구분|거래소',
  nasdaqTier: 'market category',
  etf: 'etf',
  testIssue: 'test issue',
  quantity: TRANSACTION_COLUMNS.quantity,
} as const;
export type MarketField = keyof typeof MARKET_COLUMNS;

/** A name without the unit that follows it, as in `Price (USD)`. */
export const columnKey = (cell: Cell | undefined) => wordKey(excerptOf(cell).replace(/\s?[([](?!per share).*/i, ''));

export const keysOf = (names: string) => names.split('|').map(wordKey).filter(Boolean);

const KNOWN_KEYS = new Set(
  [TRANSACTION_COLUMNS, HOLDING_COLUMNS, MARKET_COLUMNS].flatMap(Object.values).flatMap(keysOf),
);

export const isColumnName = (cell: Cell) => KNOWN_KEYS.has(columnKey(cell));

/** Of rows of cells, the first that has the most column names. */
export function likeliestHeader<T>(rows: readonly T[], cellsOf: (row: T) => readonly Cell[]): T | undefined {
  const scores = rows.map((row) => new Set(cellsOf(row).filter(isColumnName).map(columnKey)).size);
  const best = Math.max(1, ...scores);
  return rows[scores.indexOf(best)];
}
