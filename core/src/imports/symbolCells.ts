import { currencyInSymbol, normaliseSymbol, type Instrument } from '../market/symbols';
import { problem } from '../problems';
import { nameKey } from '../records/account';
import type { RecordSet } from '../records/recordSet';
import { isTrade } from '../records/transaction';
import { literalChoices, QuestionError, type Answers } from './questions';
import { excerptOf, remembered } from './table';

export type KnownSymbol = Pick<Instrument, 'assetClass' | 'currency'> & Partial<Instrument>;

const COIN_CURRENCIES = ['USD', 'KRW'];

/** Our spelling of what Yahoo, Google Sheets, Korean brokers and coin exchanges write. */
export function tidySymbol(text: string): string {
  return normaliseSymbol(text.normalize('NFKC'))
    .replace(/^(KRX|KOSDAQ|NASDAQ|NYSE|NYSEARCA|BATS):/, '')
    .replace(/^A(\d{4}[\dA-Z]{2})$/, '$1')
    .replace(/^KRW-([A-Z]+)$/, '$1-KRW')
    .replace(/^([A-Z]{3})?([A-Z]{3})=X$/, (_, base = 'USD', quote) => `${base}/${quote}`);
}

/** The symbols that an import can recognise: the directory's, and over them the user's own. */
export class SymbolBook {
  private readonly known = new Map<string, KnownSymbol>();
  private readonly instruments: Instrument[];
  private names?: Map<string, Set<string>>;
  private readonly tidy = remembered(tidySymbol);

  constructor(
    directory: Iterable<Instrument>,
    private readonly answers: Answers,
    records?: RecordSet,
  ) {
    this.instruments = [...directory, ...(records?.['own-instruments'].values() ?? [])];
    for (const instrument of this.instruments) this.known.set(instrument.symbol, instrument);
    for (const trade of records?.transactions.values() ?? []) if (isTrade(trade)) this.known.set(trade.symbol, trade);
  }

  /** Built on first use: a directory can hold thousands, and most files give symbols. */
  private get byName(): Map<string, Set<string>> {
    if (this.names) return this.names;
    const names = new Map<string, Set<string>>();
    for (const { symbol, name, nameKo = name } of this.instruments) {
      for (const key of [name, nameKo].map(nameKey)) names.set(key, (names.get(key) ?? new Set<string>()).add(symbol));
    }
    return (this.names = names);
  }

  get(symbol: string): KnownSymbol | undefined {
    return this.known.get(symbol);
  }

  /** The symbol that a cell means. Throws a QuestionError where it could mean two. */
  resolve(text: string, stated: Partial<KnownSymbol> = {}): string {
    const written = this.tidy(text);
    const option = `symbol.${written}`;
    const answer = this.answers[option];
    if (answer) return tidySymbol(answer);
    const known = this.known.get(written);

    const base = written.replace(/\/(USD|KRW)$/, '');
    const coins = COIN_CURRENCIES.map((currency) => `${base}-${currency}`);
    if (coins.some((coin) => this.known.get(coin)?.assetClass === 'crypto')) {
      if (base !== written) return written.replace('/', '-');
      if (stated.assetClass ? stated.assetClass !== 'crypto' : known?.assetClass === 'crypto') return written;
      if (stated.assetClass && known?.assetClass === 'crypto') return written;
      const fitting = stated.currency ? [`${base}-${stated.currency}`] : coins;
      // No stock or fund with a coin's ticker trades in won.
      if (fitting.length === 1 && (stated.assetClass || stated.currency === 'KRW')) return fitting[0]!;
      const choices = literalChoices([...fitting, written]);
      throw new QuestionError({ option, problem: problem('whichCoinOrListing', { symbol: written }), choices });
    }
    if (known || stated.assetClass === 'private') return written;

    if (/^\d{1,5}$/.test(written) && (stated.currency ?? 'KRW') === 'KRW') {
      const padded = written.padStart(6, '0');
      if (this.known.has(padded)) return padded;
      const cause = problem('whichKoreanCode', { symbol: written, padded });
      throw new QuestionError({ option, problem: cause, choices: literalChoices([padded, written]) });
    }
    return /[가-힣]/.test(written) && this.byName.has(nameKey(text)) ? this.named(text, stated) : written;
  }

  /** For a row that gives only a name. Throws a QuestionError unless exactly one symbol has it. */
  named(name: string, stated: Partial<KnownSymbol> = {}): string {
    const option = `symbol.${tidySymbol(name)}`;
    const answer = this.answers[option];
    if (answer) return tidySymbol(answer);
    const matches = [...(this.byName.get(nameKey(name)) ?? [])].filter(
      (symbol) => (stated.currency ?? this.currencyOf(symbol)) === this.currencyOf(symbol),
    );
    if (matches.length === 1) return matches[0]!;
    if (this.known.has(tidySymbol(name))) return this.resolve(name, stated);
    const cause = problem('whichSymbolForName', { name: excerptOf(name) });
    throw new QuestionError({ option, problem: cause, choices: literalChoices(matches), open: true });
  }

  currencyOf(symbol: string): string | undefined {
    return this.known.get(symbol)?.currency ?? currencyInSymbol(symbol);
  }
}
