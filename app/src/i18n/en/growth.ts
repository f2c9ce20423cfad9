export const growth = {
  title: 'Growth report',
  view: { label: 'View', daily: 'Daily', monthly: 'Monthly' },
  reach: { label: 'Period', usual: 'Last {{months}} months', firstTrade: 'Since first trade' },
  lastDays: 'Last {{days}} days',
  netWorth: 'Net worth',
  invested: 'Invested',
  change: 'Change',
  estimated: 'Estimated',
  since: 'since {{day}}',
  parts: { market: 'Market', currency: 'Currency', added: 'Added' },
  explain: {
    market: 'What prices did to your holdings, after fees and with dividends paid into cash.',
    currency: 'What exchange rates did to the holdings and cash that you keep in other currencies.',
    added: 'The rest: money that you put in or took out, and records entered late or corrected.',
    return:
      'Market and currency gains as a share of the money at work. Each day or month is compounded with the next, so a deposit or a withdrawal does not move it.',
  },
  chart: {
    totals: 'Net worth and invested',
    changes: 'What changed it',
    previous: 'Earlier point',
    next: 'Later point',
    clear: 'Clear selection',
  },
  summary: {
    title: 'Summary',
    start: 'Start',
    end: 'End',
    return: 'Return without deposits',
    best: { daily: 'Best day', monthly: 'Best month' },
    worst: { daily: 'Worst day', monthly: 'Worst month' },
  },
  step: {
    first: 'This is the first point, so there is nothing before it to compare with.',
    movers: 'Moved most by the market',
    transactions: 'Transactions',
    allTransactions: 'See all {{total}}',
    noTransactions: 'No transactions in this time.',
    unpriced: 'A price or rate is missing at one end for {{symbols}}, so any change there counts as added.',
  },
  estimate: {
    switch: 'Estimate from trades',
    hint: 'Fills days with no snapshot from your trades and price history. Drawn dashed, and never stored.',
    atCost: 'Valued at cost where no price is known: {{symbols}}.',
    missingRates: 'Days with no {{currencies}} rate are left out of the estimate.',
    importPrices: 'Import price history',
    importRates: 'Import rate history',
    failed: 'The price history could not be loaded, so there is no estimate.',
  },
  starting: {
    title: 'Your history starts here',
    daily:
      'The app takes a snapshot of your net worth on each day that you open it. Changes appear from the second day.',
    monthly: "A month's point is its last snapshot. Changes appear from the second month.",
  },
  empty: {
    title: 'Nothing to report yet',
    message:
      'Add an account and what is in it. This report then shows how much of each change was you, the market and the exchange rate.',
  },
  atLatestRate:
    'Some snapshots were taken in another base currency with no rate for their day. They are shown at the latest rate.',
  incomplete: 'Snapshots could not be loaded. Only those on this device are shown.',
  andMore: '{{names}} and {{more}} more',
  table: {
    title: 'Figures',
    date: 'Date',
    return: 'Return',
    export: 'Export CSV',
    hint: 'Scroll sideways for the parts and the return.',
    showMore: 'Show more',
  },
};
