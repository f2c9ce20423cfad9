import type { Instrument, SecurityClass } from '../market/symbols';
import { KOREAN_ETFS, KOREAN_STOCKS } from './koreanListings';
import { US_ETFS, US_STOCKS } from './usListings';

export type Listing = [symbol: string, exchange: string, name: string, nameKo?: string];

const COINS = [
  ['BTC', 'Bitcoin', '비트코인'],
  ['ETH', 'Ethereum', '이더리움'],
  ['XRP', 'XRP (Ripple)', '엑스알피(리플)'],
  ['SOL', 'Solana', '솔라나'],
  ['DOGE', 'Dogecoin', '도지코인'],
  ['ADA', 'Cardano', '에이다'],
  ['USDT', 'Tether', '테더'],
] as const;

function listed(listings: Listing[], assetClass: SecurityClass, currency: string): Instrument[] {
  return listings.map(([symbol, exchange, name, nameKo]) => ({ symbol, exchange, name, nameKo, assetClass, currency }));
}

function coinsIn(currency: string): Instrument[] {
  const listings = COINS.map(([code, name, nameKo]): Listing => [`${code}-${currency}`, '', name, nameKo]);
  return listed(listings, 'crypto', currency);
}

/** Known by name on a new server and offline. Within each group, the most widely held come first. */
export const WELL_KNOWN_INSTRUMENTS: readonly Instrument[] = [
  ...listed(US_ETFS, 'etf', 'USD'),
  ...listed(US_STOCKS, 'overseas_stock', 'USD'),
  ...listed(KOREAN_STOCKS, 'domestic_stock', 'KRW'),
  ...listed(KOREAN_ETFS, 'etf', 'KRW'),
  ...coinsIn('USD'),
  ...coinsIn('KRW'),
];

const BY_SYMBOL = new Map(WELL_KNOWN_INSTRUMENTS.map((instrument) => [instrument.symbol, instrument]));

export const wellKnownInstrument = (symbol: string): Instrument | undefined => BY_SYMBOL.get(symbol);
