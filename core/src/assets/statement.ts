import { groupBy } from '../collections';
import { currencyPlaces, percentOf, roundMoney, sumOf, ZERO, type Dec } from '../money';
import { assetsWhere, type Assets, type CashBalance, type Holding, type Portfolio } from '../valuation/portfolio';
import { apportion } from './apportion';

export type Asset = Holding | CashBalance;

export const isHolding = (asset: Asset): asset is Holding => 'symbol' in asset;

/** One asset as it is shown. The cost of cash is its value. */
interface Line {
  value: Dec;
  cost: Dec;
  realisedPL: Dec;
  dividends: Dec;
}

/** A portfolio rounded for display, once, so that every grouping of it adds up to the same net worth. */
export interface Statement {
  portfolio: Portfolio;
  /** Has no line for an asset with no rate. */
  inBase: ReadonlyMap<Asset, Line>;
  inOwn: ReadonlyMap<Asset, Line>;
}

/** As shown: cost + unrealised + cash = value, and unrealised + realised + dividends = total gain. */
export interface Figures {
  currency: string;
  value: Dec;
  cash: Dec;
  cost: Dec;
  unrealisedPL: Dec;
  realisedPL: Dec;
  dividends: Dec;
  totalGain: Dec;
  returnPct?: number;
}

type Measure = (asset: Asset) => Dec;

const valueOf: Measure = (asset) => (isHolding(asset) ? asset.value : asset.balance);
const ofHoldings =
  (field: 'cost' | 'unrealisedPL' | 'realisedPL' | 'dividends'): Measure =>
  (asset) =>
    isHolding(asset) ? asset[field] : ZERO;
const [costOf, unrealisedOf] = [ofHoldings('cost'), ofHoldings('unrealisedPL')];

const inBaseCurrency =
  (measure: Measure): Measure =>
  (asset) =>
    asset.rate?.rate.times(measure(asset)) ?? ZERO;

const everyAsset = ({ holdings, cash }: Assets): Asset[] => [...holdings, ...cash];

/** Rounds the whole, shares it among the accounts, then shares each account's part among its assets. */
function sharedOut(assets: readonly Asset[], measure: Measure, currency: string): Measure {
  const places = currencyPlaces(currency);
  const accounts = [...groupBy(assets, ({ accountId }) => accountId).values()];
  const exact = accounts.map((own) => own.map(measure));
  const sums = exact.map((amounts) => sumOf(amounts, (amount) => amount));
  const whole = sumOf(sums, (sum) => sum);
  const shown = new Map<Asset, Dec>();
  apportion(sums, roundMoney(whole, currency), places).forEach((sum, account) => {
    apportion(exact[account]!, sum, places).forEach((amount, index) => shown.set(accounts[account]![index]!, amount));
  });
  return (asset) => shown.get(asset)!;
}

/** Cost absorbs the rounding of value and P/L, unless it is a round amount that the user would recognise. */
function linesOf(rounded: (measure: Measure) => Measure, exactCost: Measure) {
  const measures = [valueOf, unrealisedOf, ofHoldings('realisedPL'), ofHoldings('dividends')];
  const [value, unrealised, realised, dividends] = measures.map(rounded) as [Measure, Measure, Measure, Measure];
  return (asset: Asset, currency: string): Line => {
    const cost = exactCost(asset);
    const isRound = isHolding(asset) && cost.decimalPlaces() <= currencyPlaces(currency);
    return {
      value: value(asset),
      cost: isRound ? cost : value(asset).minus(unrealised(asset)),
      realisedPL: realised(asset),
      dividends: dividends(asset),
    };
  };
}

export function statementOf(portfolio: Portfolio): Statement {
  const { baseCurrency } = portfolio;
  const assets = everyAsset(portfolio);
  const converted = assets.filter(({ rate }) => rate);
  const baseLine = linesOf(
    (measure) => sharedOut(converted, inBaseCurrency(measure), baseCurrency),
    inBaseCurrency(costOf),
  );
  const ownLine = linesOf((measure) => (asset) => roundMoney(measure(asset), asset.currency), costOf);
  const inBase = new Map(converted.map((asset) => [asset, baseLine(asset, baseCurrency)]));
  const inOwn = new Map(
    assets.map((asset) => [
      asset,
      asset.currency === baseCurrency ? inBase.get(asset)! : ownLine(asset, asset.currency),
    ]),
  );
  return { portfolio, inBase, inOwn };
}

function addedUp(assets: Assets, lines: ReadonlyMap<Asset, Line>, currency: string, returnPct?: number): Figures {
  const total = (items: readonly Asset[], field: keyof Line) =>
    sumOf(items, (item) => lines.get(item)?.[field] ?? ZERO);
  const { holdings } = assets;
  const [held, cost, cash] = [total(holdings, 'value'), total(holdings, 'cost'), total(assets.cash, 'value')];
  const [realisedPL, dividends] = [total(holdings, 'realisedPL'), total(holdings, 'dividends')];
  const unrealisedPL = held.minus(cost);
  const totalGain = unrealisedPL.plus(realisedPL).plus(dividends);
  return { currency, value: held.plus(cash), cash, cost, unrealisedPL, realisedPL, dividends, totalGain, returnPct };
}

/** Everything that has a rate, in the base currency. */
export function baseFiguresOf({ portfolio, inBase }: Statement, assets: Assets): Figures {
  const exact = (measure: Measure) => sumOf(assets.holdings, inBaseCurrency(measure));
  return addedUp(assets, inBase, portfolio.baseCurrency, percentOf(exact(unrealisedOf), exact(costOf)));
}

export const assetsIn = (assets: Assets, currency: string) =>
  assetsWhere(assets, (asset) => asset.currency === currency);

/** The part that is held in `currency`, unconverted. */
export function ownFiguresOf({ inOwn }: Statement, assets: Assets, currency: string): Figures {
  const own = assetsIn(assets, currency);
  return addedUp(own, inOwn, currency, percentOf(sumOf(own.holdings, unrealisedOf), sumOf(own.holdings, costOf)));
}

export function currenciesOf(assets: Assets): string[] {
  return [...new Set(everyAsset(assets).map(({ currency }) => currency))].sort();
}
