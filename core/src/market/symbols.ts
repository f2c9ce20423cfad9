export const ASSET_CLASSES = ['domestic_stock', 'overseas_stock', 'etf', 'crypto', 'cash', 'private'] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

export const SECURITY_CLASSES = ['domestic_stock', 'overseas_stock', 'etf', 'crypto', 'private'] as const;
export type SecurityClass = (typeof SECURITY_CLASSES)[number];

export interface Instrument {
  symbol: string;
  exchange: string;
  name: string;
  nameKo?: string;
  assetClass: SecurityClass;
  currency: string;
}

export function quantityPlaces(assetClass: SecurityClass): number {
  return assetClass === 'crypto' ? 8 : 4;
}

/** Upper case, and without the suffix that Yahoo adds to Korean codes. */
export function normaliseSymbol(text: string): string {
  return text
    .trim()
    .normalize('NFC')
    .toUpperCase()
    .replace(/^(\d[\dA-Z]{5})\.K[SQ]$/, '$1');
}

/** A rate is priced like any symbol: `USD/KRW` is the price of one dollar in won. */
export function rateSymbol(base: string, quote: string): string {
  return `${base}/${quote}`;
}

export function ratePairOf(symbol: string): { base: string; quote: string } | undefined {
  const [, base, quote] = /^([A-Z]{3})\/([A-Z]{3})$/.exec(symbol) ?? [];
  return base && quote ? { base, quote } : undefined;
}

/** The currency that the symbol's own form gives away, if any. */
export function currencyInSymbol(symbol: string): string | undefined {
  if (/^\d{4}[\dA-Z]{2}$/.test(symbol)) return 'KRW';
  return ratePairOf(symbol)?.quote ?? /-(USD|KRW|EUR)$/.exec(symbol)?.[1];
}

/** A starting value for a symbol that no directory knows. */
export function likelyAssetClass(symbol: string, currency: string | undefined): SecurityClass {
  if (/-(USD|KRW|EUR)$/.test(symbol)) return 'crypto';
  return (currencyInSymbol(symbol) ?? currency) === 'KRW' ? 'domestic_stock' : 'overseas_stock';
}
