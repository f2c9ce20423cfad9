import { currencyInSymbol, likelyAssetClass, type Instrument } from '../market/symbols';
import { currencyField, REQUIRED, shape, symbolField, textField, validate } from '../records/fields';
import type { CellReader } from './cellReader';
import type { MarketField } from './columnNames';
import { currencyQuestion, type Answers } from './questions';
import { tidySymbol } from './symbolCells';
import type { Row } from './table';

const NAME_LENGTH = 120;

/** Nasdaq Trader's letters for the other US exchanges. */
const US_EXCHANGES = new Map(
  Object.entries({ N: 'NYSE', A: 'NYSE American', P: 'NYSE Arca', M: 'NYSE Texas', Z: 'Cboe BZX', V: 'IEX' }),
);

const listingSchema = shape({
  symbol: symbolField().required(REQUIRED),
  name: textField(NAME_LENGTH).required(REQUIRED),
  nameKo: textField(NAME_LENGTH),
  exchange: textField(40, 0).default(''),
  currency: currencyField().required(REQUIRED),
});

/** A row of a symbol directory, or undefined for a test listing. Throws a ProblemError. */
export function listingOf(cells: CellReader<MarketField>, row: Row, answers: Answers): Instrument | undefined {
  if (cells.flag(row, 'testIssue')) return undefined;
  const written = cells.text(row, 'exchange') ?? '';
  const usExchange = cells.has('nasdaqTier') ? 'NASDAQ' : US_EXCHANGES.get(written);
  const code = tidySymbol(cells.text(row, 'symbol') ?? '');
  const symbol = /^KO(SPI|SDAQ|NEX)/.test(written) && /^\d+$/.test(code) ? code.padStart(6, '0') : code;
  const currency =
    cells.currency(row, 'currency') ?? (usExchange && 'USD') ?? currencyInSymbol(symbol) ?? answers.currency;
  if (!currency) throw currencyQuestion('currency', symbol);

  const [name, nameKo] = (['name', 'nameKo'] as const).map((field) => cells.text(row, field)?.slice(0, NAME_LENGTH));
  const listing = validate(listingSchema, {
    symbol,
    name: name ?? nameKo,
    nameKo,
    exchange: usExchange ?? written,
    currency,
  });
  return {
    ...listing,
    assetClass: cells.flag(row, 'etf') ? 'etf' : likelyAssetClass(listing.symbol, listing.currency),
  };
}
