export const home = {
  greeting: 'Hello, {{name}}',
  today: 'today',
  noChangeYet: 'Changes appear from tomorrow',
  noTrendYet: 'How did it get here?',
  openGrowth: 'Growth report',
  firstAccount: {
    title: 'Start with what you own',
    message: 'Add a brokerage, bank or crypto account, and see your net worth and the date you could retire.',
    add: 'Add your first account',
    import: 'Import from a file',
  },
  firstTransaction: {
    title: 'Now add what is in it',
    message: 'Record a holding or a deposit, or bring in your history from a file.',
    add: 'Add a transaction',
  },
  quick: { trade: 'Add trade', prices: 'Update prices', expense: 'Add expense', growth: 'Growth' },
};
