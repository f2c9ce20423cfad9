import type { Day } from '../dates';
import { balanceOn } from '../ledger/cash';
import type { Ledger } from '../ledger/ledger';
import { averageCostOf, NOTHING_HELD, positionOn, type Position, type PositionState } from '../ledger/position';
import { priceOn, type PriceBook, type Quote } from '../market/prices';
import type { Rate, RateBook } from '../market/rates';
import type { SecurityClass } from '../market/symbols';
import { percentOf, sumOf, totalsByCurrency, type Dec, type Money } from '../money';
import type { Account } from '../records/account';

/** A position on one day. Amounts are in its own currency; `rate` turns them into the base currency. */
export interface Holding extends PositionState {
  position: Position;
  accountId: string;
  symbol: string;
  currency: string;
  assetClass: SecurityClass;
  isOpen: boolean;
  avgCost: Dec;
  /** Undefined where the symbol has no price; `price` is then the average cost. */
  quote?: Quote;
  price: Dec;
  value: Dec;
  unrealisedPL: Dec;
  returnPct?: number;
  rate?: Rate;
}

export interface CashBalance {
  accountId: string;
  currency: string;
  balance: Dec;
  rate?: Rate;
}

/** Any part of a portfolio: all of it, an account, an asset class, a symbol. */
export interface Assets {
  holdings: readonly Holding[];
  cash: readonly CashBalance[];
}

/** In the base currency, at the day's rates. */
export interface Totals {
  /** Holdings and cash. */
  value: Dec;
  holdingsValue: Dec;
  cash: Dec;
  cost: Dec;
  /** Open cost and cash. */
  invested: Dec;
  unrealisedPL: Dec;
  realisedPL: Dec;
  dividends: Dec;
  returnPct?: number;
  /** Value that is in none of these totals, for want of a rate. */
  excluded: Money[];
  /** Currencies with no rate, those of closed positions too. */
  missingRates: string[];
}

export interface Portfolio extends Assets {
  day: Day;
  baseCurrency: string;
  totals: Totals;
}

export interface Market {
  prices: PriceBook;
  rates: RateBook;
}

export function totalsOf({ holdings, cash: balances }: Assets): Totals {
  const inBase = <T extends { rate?: Rate }>(items: readonly T[], amountOf: (item: T) => Dec) =>
    sumOf(items, (item) => item.rate?.rate.times(amountOf(item)) ?? 0);
  const holdingsValue = inBase(holdings, (holding) => holding.value);
  const cost = inBase(holdings, (holding) => holding.cost);
  const cash = inBase(balances, ({ balance }) => balance);
  const unrealisedPL = holdingsValue.minus(cost);
  const unconverted = [...holdings, ...balances]
    .filter(({ rate }) => !rate)
    .map((asset) => ({ currency: asset.currency, amount: 'balance' in asset ? asset.balance : asset.value }));
  return {
    value: holdingsValue.plus(cash),
    holdingsValue,
    cash,
    cost,
    invested: cost.plus(cash),
    unrealisedPL,
    realisedPL: inBase(holdings, (holding) => holding.realisedPL),
    dividends: inBase(holdings, (holding) => holding.dividends),
    returnPct: percentOf(unrealisedPL, cost),
    excluded: totalsByCurrency(unconverted),
    missingRates: [...new Set(unconverted.map(({ currency }) => currency))],
  };
}

/** Holdings, closed ones too, and cash at the end of `day`, at the newest prices and rates up to it. */
export function valuePortfolio(ledger: Ledger, { prices, rates }: Market, baseCurrency: string, day: Day): Portfolio {
  const holdings = ledger.positions.flatMap((position): Holding[] => {
    const state = positionOn(position, day);
    if (state === NOTHING_HELD) return [];
    const { accountId, symbol, currency, assetClass } = position;
    const { quantity, cost, realisedPL, dividends } = state;
    const avgCost = averageCostOf(state);
    const quote = prices.quoteOn(symbol, currency, day);
    const price = quote ? priceOn(day, quote, ledger.splits.get(symbol)) : avgCost;
    const value = quote ? quantity.times(price) : cost;
    const unrealisedPL = value.minus(cost);
    return [
      {
        position,
        accountId,
        symbol,
        currency,
        assetClass,
        isOpen: !quantity.isZero(),
        quantity,
        cost,
        avgCost,
        quote,
        price,
        value,
        unrealisedPL,
        realisedPL,
        dividends,
        returnPct: percentOf(unrealisedPL, cost),
        rate: rates.rateOn(currency, baseCurrency, day),
      },
    ];
  });
  const cash = ledger.cash.flatMap((held): CashBalance[] => {
    const { accountId, currency } = held;
    const balance = balanceOn(held, day);
    return balance.isZero() ? [] : [{ accountId, currency, balance, rate: rates.rateOn(currency, baseCurrency, day) }];
  });
  return { day, baseCurrency, holdings, cash, totals: totalsOf({ holdings, cash }) };
}

export function assetsWhere(assets: Assets, keeps: (asset: Holding | CashBalance) => boolean): Assets {
  return { holdings: assets.holdings.filter(keeps), cash: assets.cash.filter(keeps) };
}

export function assetsTowardGoal(assets: Assets, accounts: ReadonlyMap<string, Account>): Assets {
  return assetsWhere(assets, ({ accountId }) => accounts.get(accountId)?.countsTowardGoal ?? true);
}
