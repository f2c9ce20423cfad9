import { BASE_CURRENCIES, buildLedger, portfolioReport, PriceBook, profileOf, RateBook } from '@fire/core';
import { rateSymbolsFor, valuePortfolio, type Day, type PortfolioReport } from '@fire/core';
import { readKinds } from '../records/read';
import { newestQuotes, quotesFor } from './quotes';
import type { Viewer } from './viewer';

/** Reads only the newest close of each symbol. Rates go back to the first trade, for the currency gain. */
export async function readPortfolio(viewer: Viewer, day: Day): Promise<PortfolioReport> {
  const { db, userId } = viewer;
  const records = await readKinds(db, userId, ['profile', 'accounts', 'transactions']);
  const ledger = buildLedger([...records.transactions.values()]);
  const baseCurrency = profileOf(records)?.baseCurrency ?? BASE_CURRENCIES[0];

  const symbols = ledger.positions.map(({ symbol }) => symbol);
  const currencies = new Set([baseCurrency, ...[...ledger.positions, ...ledger.cash].map(({ currency }) => currency)]);
  const pairs = currencies.size > 1 ? rateSymbolsFor(currencies) : [];
  const prices = new PriceBook(await newestQuotes(viewer, symbols, day));
  const rates = new RateBook(await quotesFor(viewer, pairs, { from: ledger.firstDate, lead: true }));
  return portfolioReport(valuePortfolio(ledger, { prices, rates }, baseCurrency, day), records.accounts, rates);
}
