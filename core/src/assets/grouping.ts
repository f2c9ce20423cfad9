import { compareText, groupBy } from '../collections';
import { averageCostOf, NOTHING_HELD } from '../ledger/position';
import type { Quote } from '../market/prices';
import type { AssetClass } from '../market/symbols';
import { percentOf, sumOf, type Dec } from '../money';
import { nameKey, type Account } from '../records/account';
import type { Assets } from '../valuation/portfolio';
import { baseFiguresOf, currenciesOf, isHolding, ownFiguresOf } from './statement';
import type { Asset, Figures, Statement } from './statement';

export const GROUPINGS = ['account', 'class', 'symbol'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** `own` keeps accounts in the user's order, and sorts all else by value. */
export const ASSET_ORDERS = ['own', 'value', 'gain', 'return', 'name'] as const;
export type AssetOrder = (typeof ASSET_ORDERS)[number];

/** Names a part of the portfolio. With no field set it is the whole. */
export interface Scope {
  accountId?: string;
  assetClass?: AssetClass;
  symbol?: string;
  currency?: string;
}

/** One symbol's shares, summed over accounts. */
export interface Shares {
  symbol: string;
  quantity: Dec;
  avgCost: Dec;
  price: Dec;
  quote?: Quote;
}

export interface Part {
  key: string;
  scope: Scope;
  assets: Assets;
  base: Figures;
  /** Where the part is all in one currency. */
  own?: Figures;
  /** Where the part is all one symbol. */
  shares?: Shares;
  /** Currencies that `base` leaves out for want of a rate. */
  missingRates: string[];
  isClosed: boolean;
  /** Something is held and none of it has a price, so its P/L is unknown rather than nothing. */
  isUnpriced: boolean;
}

/** For a part read by itself: its own currency, where it has just one. */
export const leadingFigures = ({ own, base }: Part): Figures => own ?? base;

/** For a list, which must add up: the base currency, except for what has no rate. */
export const listedFigures = ({ base, own, missingRates }: Part): Figures =>
  own && missingRates.length > 0 ? own : base;

/** A part's share of the net worth, in percent. It has none while it is empty, overdrawn or partly left out. */
export function weightPctOf({ base, missingRates }: Part, whole: Part): number | undefined {
  return base.value.gt(0) && missingRates.length === 0 ? percentOf(base.value, whole.base.value) : undefined;
}

export interface AssetGroup extends Part {
  rows: Part[];
}

export const classOf = (asset: Asset): AssetClass => (isHolding(asset) ? asset.assetClass : 'cash');

export function assetsOfScope({ holdings, cash }: Assets, { accountId, assetClass, symbol, currency }: Scope): Assets {
  const isInside = (asset: Asset) =>
    (!accountId || asset.accountId === accountId) &&
    (!assetClass || classOf(asset) === assetClass) &&
    (!symbol || (isHolding(asset) && asset.symbol === symbol)) &&
    (!currency || asset.currency === currency);
  return { holdings: holdings.filter(isInside), cash: cash.filter(isInside) };
}

function sharesOf({ holdings }: Assets): Shares | undefined {
  if (!holdings[0]) return undefined;
  const { symbol, quote, price } = holdings[0];
  const quantity = sumOf(holdings, (holding) => holding.quantity);
  const avgCost = averageCostOf({ ...NOTHING_HELD, quantity, cost: sumOf(holdings, ({ cost }) => cost) });
  return { symbol, quantity, avgCost, quote, price: quote ? price : avgCost };
}

const keyOf = ({ accountId, assetClass, symbol, currency }: Scope) =>
  [accountId, assetClass, symbol, currency].join('@');

/** `assets` spares the search where the caller already has those of the scope. */
export function partOf(statement: Statement, scope: Scope, assets = assetsOfScope(statement.portfolio, scope)): Part {
  const currencies = currenciesOf(assets);
  const base = baseFiguresOf(statement, assets);
  const ownIn = (currency: string) => (currency === base.currency ? base : ownFiguresOf(statement, assets, currency));
  const hasNoRate = ({ rate }: Asset) => !rate;
  const open = assets.holdings.filter(({ isOpen }) => isOpen);
  return {
    key: keyOf(scope),
    scope,
    assets,
    base,
    own: currencies.length === 1 ? ownIn(currencies[0]!) : undefined,
    shares: scope.symbol ? sharesOf(assets) : undefined,
    missingRates: currenciesOf({ holdings: assets.holdings.filter(hasNoRate), cash: assets.cash.filter(hasNoRate) }),
    isClosed: assets.cash.length === 0 && open.length === 0,
    isUnpriced: open.length > 0 && open.every(({ quote }) => !quote),
  };
}

/** Divides a part by what `scopeOf` says of each of its assets. */
export function partsOf(
  statement: Statement,
  whole: Pick<Part, 'scope' | 'assets'>,
  scopeOf: (asset: Asset) => Scope,
): Part[] {
  const assets: Asset[] = [...whole.assets.holdings, ...whole.assets.cash];
  return [...groupBy(assets, (asset) => keyOf(scopeOf(asset))).values()].map((own) =>
    partOf(
      statement,
      { ...whole.scope, ...scopeOf(own[0]!) },
      { holdings: own.filter(isHolding), cash: own.filter((asset) => 'balance' in asset) },
    ),
  );
}

export const SCOPE_OF = {
  account: ({ accountId }: Asset): Scope => ({ accountId }),
  class: (asset: Asset): Scope => ({ assetClass: classOf(asset) }),
  currency: ({ currency }: Asset): Scope => ({ currency }),
  symbol: (asset: Asset): Scope =>
    isHolding(asset) ? { symbol: asset.symbol } : { assetClass: 'cash', currency: asset.currency },
};

const ROW_SCOPE_OF: Record<Grouping, (asset: Asset) => Scope> = {
  account: SCOPE_OF.symbol,
  class: (asset) => ({ ...SCOPE_OF.symbol(asset), ...(!isHolding(asset) && SCOPE_OF.account(asset)) }),
  symbol: SCOPE_OF.account,
};

/**
 * The portfolio's groups and their rows, unsorted. Each of `accounts` is a group even while it is empty.
 * Closed positions are among them: a group's realised P/L includes theirs whether or not they are listed.
 */
export function groupAssets(statement: Statement, grouping: Grouping, accounts: readonly Account[]): AssetGroup[] {
  const groups =
    grouping === 'account'
      ? accounts.map(({ id }) => partOf(statement, { accountId: id }))
      : partsOf(statement, { scope: {}, assets: statement.portfolio }, SCOPE_OF[grouping]);

  return groups.map((group) => ({ ...group, rows: partsOf(statement, group, ROW_SCOPE_OF[grouping]) }));
}

export interface Arrangement {
  grouping: Grouping;
  order: AssetOrder;
  showsClosed: boolean;
  /** What the part is called on screen, as a group or as a row. */
  nameOf: (part: Part, level: 'group' | 'row') => string;
}

const MEASURES = {
  value: ({ base }: Part) => base.value.toNumber(),
  gain: ({ base }: Part) => base.unrealisedPL.toNumber(),
  return: ({ base, own }: Part) => base.returnPct ?? own?.returnPct ?? -Number.MAX_SAFE_INTEGER,
  name: () => 0,
};

function sorted<P extends Part>(parts: readonly P[], { order, nameOf }: Arrangement, level: 'group' | 'row'): P[] {
  const measure = MEASURES[order === 'own' ? 'value' : order];
  return parts
    .map((part) => ({ part, size: measure(part), name: nameKey(nameOf(part, level)) }))
    .sort((a, b) => Number(a.part.isClosed) - Number(b.part.isClosed) || b.size - a.size || compareText(a.name, b.name))
    .map(({ part }) => part);
}

/** Sorts groups and rows, the largest first and closed ones last, and drops closed ones unless they are asked for. */
export function arrangeGroups(groups: readonly AssetGroup[], arrangement: Arrangement): AssetGroup[] {
  const { grouping, order, showsClosed } = arrangement;
  const isListed = ({ isClosed }: Part) => showsClosed || !isClosed;
  const listed = grouping === 'account' ? groups : groups.filter(isListed);
  const ordered = grouping === 'account' && order === 'own' ? listed : sorted(listed, arrangement, 'group');
  return ordered.map((group) => ({ ...group, rows: sorted(group.rows.filter(isListed), arrangement, 'row') }));
}
