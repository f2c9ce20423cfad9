import { byDate } from '../collections';
import type { Day } from '../dates';
import { LIMITS } from '../limits';
import { normaliseSymbol } from '../market/symbols';
import { dec, decimalText, type Dec } from '../money';
import { choiceField, currencyField, decimalField, idField, REQUIRED, shape, textField } from '../records/fields';
import type { Kind } from '../records/kinds';
import type { RecordSet } from '../records/recordSet';
import type { Holding } from '../valuation/portfolio';

/** Why a private asset has a new value: it gained or lost, or money was paid in or taken out. */
export const VALUE_CAUSES = ['revalued', 'paid'] as const;

export const privateAssetSchema = shape({
  accountId: idField().required(REQUIRED),
  name: textField(LIMITS.symbolLength).required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  value: decimalField().required(REQUIRED),
  cause: choiceField(VALUE_CAUSES),
});

export interface PrivateAsset {
  accountId: string;
  name: string;
  currency: string;
  value: string;
  cause?: (typeof VALUE_CAUSES)[number];
}

// No exchange lists a symbol that starts so. Without it an asset named "Car" would take the price of the stock CAR.
const PRIVATE_MARK = '~';

/** A symbol made from the name, which no transaction of the user has yet. */
export function privateSymbolFor(name: string, records: RecordSet): string {
  const taken = new Set([...records.transactions.values()].map(({ symbol }) => symbol));
  const words = normaliseSymbol(name.replace(/[,/@\s\p{Cc}]+/gu, ' ')).replace(/ /g, '-');
  for (let copy = 1; ; copy++) {
    const suffix = copy > 1 ? `-${copy}` : '';
    const symbol = [...(PRIVATE_MARK + words)].slice(0, LIMITS.symbolLength - suffix.length).join('') + suffix;
    if (!taken.has(symbol)) return symbol;
  }
}

/** The buy that opened the asset or paid into it today. A new value then corrects that, and has no cause. */
export function todaysBuyOf({ position: { steps }, quantity }: Holding, today: Day) {
  const last = steps[steps.length - 1]?.transaction;
  return last?.type === 'buy' && last.date === today && quantity.eq(last.quantity) ? last : undefined;
}

/** Its value is then no measure of its gain. */
export const wasPaidInto = ({ assetClass, position }: Holding) => assetClass === 'private' && position.steps.length > 1;

function valueBefore({ symbol, avgCost }: Holding, records: RecordSet, today: Day): Dec {
  const earlier = [...records['typed-prices'].values()].filter(
    (typed) => typed.symbol === symbol && typed.date < today,
  );
  return dec(earlier.sort(byDate).at(-1)?.price ?? avgCost);
}

/**
 * The records to save for a private asset: one unit of a symbol of the user's own, opened at its value and priced at
 * it. For one that is `held`, a new value is a new price. Money paid in or out is no gain, so the unit is then sold at
 * the old value and bought at the new.
 */
export function privateAssetRecords(asset: PrivateAsset, records: RecordSet, today: Day, held?: Holding) {
  const { accountId, name, currency, value } = asset;
  const named = { symbol: held?.symbol ?? privateSymbolFor(name, records), currency };
  const priced = { ...named, date: today, price: value };
  const saved: { kind: Kind; input: object }[] = [
    { kind: 'own-instruments', input: { ...named, name, assetClass: 'private' } },
  ];
  // Saved again as it is, today's new valuation can still be declared a payment.
  const before =
    held &&
    (held.quote?.date === today && held.price.eq(value) && asset.cause === 'paid'
      ? valueBefore(held, records, today)
      : held.price);
  if (held?.quote && before?.eq(value)) return saved;

  const record = (input: object) => saved.push({ kind: 'transactions', input });
  const corrected = held && todaysBuyOf(held, today);
  if (!held) {
    record({ ...priced, accountId, type: 'buy', opening: true, assetClass: 'private', quantity: '1' });
  } else if (corrected) {
    record({ ...corrected, price: value });
  } else if (asset.cause === 'paid' && held.isOpen) {
    const unit = { ...priced, accountId: held.accountId, assetClass: 'private', quantity: decimalText(held.quantity) };
    record({ ...unit, type: 'sell', price: decimalText(before!) });
    record({ ...unit, type: 'buy' });
  }
  saved.push({ kind: 'typed-prices', input: priced });
  return saved;
}
