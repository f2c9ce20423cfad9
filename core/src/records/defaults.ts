import { currencyInSymbol, likelyAssetClass, normaliseSymbol, type Instrument } from '../market/symbols';
import type { Kind } from './kinds';
import { profileOf, type RecordSet } from './recordSet';
import { isTrade, nextCreatedAt } from './transaction';

type Input = Record<string, unknown>;

export interface DefaultsContext {
  /** At least the profile, and for a transaction the accounts and the transactions of its symbol. */
  records: RecordSet;
  now: Date;
  /** The directory's entry for the input's symbol. */
  instrument?: Pick<Instrument, 'assetClass' | 'currency'>;
}

function symbolDefaults(input: Input, { records, instrument }: DefaultsContext, otherwiseCurrency?: string): Input {
  if (typeof input.symbol !== 'string' || input.symbol.trim() === '') return { currency: otherwiseCurrency };
  const symbol = normaliseSymbol(input.symbol);
  const traded = [...records.transactions.values()].filter(isTrade).find((trade) => trade.symbol === symbol);
  const known = traded ?? records['own-instruments'].get(symbol) ?? instrument;
  const currency = known?.currency ?? currencyInSymbol(symbol) ?? otherwiseCurrency;
  const statedCurrency = typeof input.currency === 'string' ? input.currency.toUpperCase() : currency;
  return { currency, assetClass: known?.assetClass ?? likelyAssetClass(symbol, statedCurrency) };
}

function defaultsFor(kind: Kind, input: Input, context: DefaultsContext): Input {
  const { records, now } = context;
  switch (kind) {
    case 'transactions':
      return {
        createdAt: nextCreatedAt(now, records.transactions.values()),
        ...symbolDefaults(input, context, records.accounts.get(String(input.accountId))?.currency),
      };
    case 'typed-prices':
    case 'typed-dividends':
    case 'own-instruments':
      return symbolDefaults(input, context);
    default: {
      const instant = now.toISOString();
      const currency = profileOf(records)?.baseCurrency;
      return { currency, createdAt: instant, updatedAt: instant, valuedAt: instant };
    }
  }
}

/** Fills in what a caller may leave out and what depends on other records or the time. */
export function withDefaults(kind: Kind, input: Input, context: DefaultsContext): Input {
  const filled = { ...input };
  for (const [field, value] of Object.entries(defaultsFor(kind, input, context))) {
    if (filled[field] == null || filled[field] === '') filled[field] = value;
  }
  return filled;
}
