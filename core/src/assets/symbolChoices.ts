import { currencyInSymbol, likelyAssetClass, normaliseSymbol, type Instrument } from '../market/symbols';
import { nameKey } from '../records/account';
import type { Holding } from '../valuation/portfolio';

export interface SymbolChoice extends Instrument {
  isHeld: boolean;
}

/**
 * What a symbol search lists: the user's own symbols that match, then what the directory found, with an exact symbol
 * on top. A traded symbol keeps the class and currency of its trades, whatever the directory says.
 */
export function symbolChoices(
  query: string,
  found: readonly Instrument[],
  holdings: readonly Holding[],
  instrumentOf: (symbol: string) => Instrument | undefined,
  accountId?: string,
): SymbolChoice[] {
  const wanted = nameKey(query);
  const rank = (holding: Holding) => (holding.isOpen ? (holding.accountId === accountId ? 0 : 1) : 2);
  const traded = new Map<string, SymbolChoice>();
  for (const { symbol, assetClass, currency, isOpen } of [...holdings].sort((a, b) => rank(a) - rank(b))) {
    if (traded.has(symbol)) continue;
    traded.set(symbol, {
      name: '',
      exchange: '',
      ...instrumentOf(symbol),
      symbol,
      assetClass,
      currency,
      isHeld: isOpen,
    });
  }
  const matches = ({ symbol, name, nameKo = '' }: Instrument) =>
    [symbol, name, nameKo].some((text) => nameKey(text).includes(wanted));
  const own = [...traded.values()].filter(matches);
  const others = found
    .filter(({ symbol }) => !own.some((choice) => choice.symbol === symbol))
    .map((instrument) => ({ ...instrument, isHeld: false, ...traded.get(instrument.symbol) }));
  const isExact = ({ symbol }: Instrument) => Number(symbol === normaliseSymbol(query));
  return [...own, ...others].sort((a, b) => isExact(b) - isExact(a));
}

/** Starting values for a symbol that the search does not know. */
export function guessedInstrument(query: string, otherwiseCurrency: string): Instrument {
  const symbol = normaliseSymbol(query);
  const currency = currencyInSymbol(symbol) ?? otherwiseCurrency;
  return { symbol, name: query.trim(), exchange: '', assetClass: likelyAssetClass(symbol, currency), currency };
}
