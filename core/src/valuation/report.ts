import { compareText } from '../collections';
import type { RateBook } from '../market/rates';
import { decimalText, type Dec } from '../money';
import type { Account } from '../records/account';
import { currencyGainOf } from './performance';
import type { Portfolio } from './portfolio';

const REPORT_PLACES = 10;

const figure = (amount: Dec) => decimalText(amount.toDecimalPlaces(REPORT_PLACES));

/** The answer of `GET /portfolio`. */
export function portfolioReport(portfolio: Portfolio, accounts: ReadonlyMap<string, Account>, rates: RateBook) {
  const nameOf = (accountId: string) => accounts.get(accountId)?.name ?? accountId;
  return {
    baseCurrency: portfolio.baseCurrency,
    netWorth: figure(portfolio.totals.value),
    holdings: portfolio.holdings
      .map((holding) => {
        const currencyGain = currencyGainOf([holding], rates, portfolio);
        return {
          account: nameOf(holding.accountId),
          symbol: holding.symbol,
          currency: holding.currency,
          quantity: decimalText(holding.quantity),
          avgCost: figure(holding.avgCost),
          price: figure(holding.price),
          priceDate: holding.quote?.date ?? null,
          value: figure(holding.value),
          unrealisedPL: figure(holding.unrealisedPL),
          realisedPL: figure(holding.realisedPL),
          dividends: figure(holding.dividends),
          currencyGain: currencyGain ? figure(currencyGain) : null,
        };
      })
      .sort((a, b) => compareText(a.account, b.account) || compareText(a.symbol, b.symbol)),
    cash: portfolio.cash
      .map(({ accountId, currency, balance }) => ({ account: nameOf(accountId), currency, balance: figure(balance) }))
      .sort((a, b) => compareText(a.account, b.account) || compareText(a.currency, b.currency)),
    notIncluded: portfolio.totals.excluded.map(({ currency, amount }) => ({ currency, amount: figure(amount) })),
  };
}

export type PortfolioReport = ReturnType<typeof portfolioReport>;
