import type { AssetClass } from '../market/symbols';
import { problem, ProblemError } from '../problems';
import { TRANSACTION_TYPES } from '../records/transaction';
import { QuestionError, wordChoices, type Answers } from './questions';
import { excerptOf, vocabulary, wordKey, type Cell } from './table';

/** `trade` is a buy or a sell by the quantity's sign, and `transfer` a deposit or a withdrawal by the amount's. */
export const TYPE_MEANINGS = [...TRANSACTION_TYPES, 'opening', 'trade', 'transfer', 'skip'] as const;
export type TypeMeaning = (typeof TYPE_MEANINGS)[number];

const SPLIT_WORDS = {
  more: 'forward split|분할|주식분할|액면분할',
  fewer: 'reverse split|reverse stock split|액면병합|주식병합',
};
const SPLIT_DIRECTIONS = vocabulary(SPLIT_WORDS);

const MEANINGS = vocabulary<TypeMeaning>({
  buy: 'buy|bought|you bought|purchase|market buy|limit buy|reinvest shares|reinvestment|매수|매입|구매|현금매수|장내매수|주식매수|해외주식매수',
  sell: 'sell|sold|you sold|sale|market sell|limit sell|매도|매각|판매|현금매도|장내매도|주식매도|해외주식매도',
  dividend:
    'dividend|dividends|div|cash dividend|dividend received|qualified dividend|non-qualified div|special dividend|special qual div|' +
    'special non qual div|reinvest dividend|qual div reinvest|pr yr div reinvest|pr yr cash div|long term cap gain|' +
    'short term cap gain|long term cap gain reinvest|short term cap gain reinvest|배당|배당금|현금배당|배당금입금|분배금|분배금입금',
  deposit: 'deposit|cash deposit|wire received|funds received|moneylink deposit|입금|이체입금|예수금입금',
  withdraw: 'withdraw|withdrawal|cash withdrawal|wire sent|출금|인출|이체출금|예수금출금',
  transfer: 'moneylink transfer',
  split: `split|stock split|${SPLIT_WORDS.more}|${SPLIT_WORDS.fewer}`,
  opening: 'opening|opening position|opening balance|기초잔고',
});

const UNSUPPORTED = vocabulary({
  optionsNotSupported: 'buy to open|buy to close|sell to open|sell to close|assigned|expired|exchange or exercise',
  corporateActionNotSupported:
    'stock merger|merger|cash merger|spin-off|name change|conversion|stock div dist|journaled shares|security transfer|합병',
});

const ASSET_CLASS_WORDS = vocabulary<AssetClass>({
  domestic_stock: 'domestic stock|국내주식',
  overseas_stock: 'overseas stock|해외주식|미국주식',
  etf: 'etf|상장지수펀드',
  crypto: 'crypto|cryptocurrency|coin|암호화폐|가상자산|가상화폐|코인',
  cash: 'cash|현금',
  private: 'private|private asset|기타자산',
});

/** Words such as "equity" leave the class to the directory. */
export const assetClassOfWord = (cell: Cell) => ASSET_CLASS_WORDS.get(wordKey(cell));

/** Whether a split's word says that it leaves more shares or fewer. */
export const splitDirectionOf = (cell: Cell) => SPLIT_DIRECTIONS.get(wordKey(cell));

export const isTypeWord = (cell: Cell) => MEANINGS.has(wordKey(cell));

export const isOptionContract = (symbol: string) =>
  /^[A-Z.]{1,6}\s{0,6}(\d{6}[CP]\d{8}|\d\d\/\d\d\/\d{4} [\d.]+ [CP])$/i.test(symbol);

export interface TypeWord {
  word: string;
  option: string;
  meaning?: TypeMeaning;
  rows: number;
}

/** The type words of one file, each with what it is taken to mean. */
export class TypeWords {
  private readonly byCell = new Map<Cell, TypeWord>();
  private readonly byKey = new Map<string, TypeWord>();

  constructor(private readonly answers: Answers) {}

  get all(): TypeWord[] {
    return [...this.byKey.values()];
  }

  /** Throws a ProblemError for a word that has no meaning yet. */
  read(cell: Cell): { word: string; meaning: TypeMeaning; answered: boolean } {
    const entry = this.byCell.get(cell) ?? this.learn(cell);
    const { word, option, meaning } = entry;
    entry.rows += 1;
    if (meaning) return { word, meaning, answered: this.answers[option] !== undefined };
    const unsupported = UNSUPPORTED.get(wordKey(cell));
    if (unsupported) throw new ProblemError(problem(unsupported, { word }));
    const cause = word ? problem('whichType', { word }) : problem('whichTypeOfBlank');
    throw new QuestionError({ option, problem: cause, choices: wordChoices(TYPE_MEANINGS) });
  }

  private learn(cell: Cell): TypeWord {
    const key = wordKey(cell);
    const option = key ? `type.${key}` : 'type';
    const meaning = TYPE_MEANINGS.find((answer) => answer === this.answers[option]) ?? MEANINGS.get(key);
    const entry = this.byKey.get(key) ?? { word: excerptOf(cell), option, meaning, rows: 0 };
    this.byKey.set(key, entry);
    this.byCell.set(cell, entry);
    return entry;
  }
}
