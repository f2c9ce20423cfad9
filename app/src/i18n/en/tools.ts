export const tools = {
  Goal: { title: 'Goal', summary: 'When you reach it, and what would change that' },
  Growth: { title: 'Growth report', summary: 'Why your net worth changed, by day and month' },
  Forecast: { title: 'Forecast', summary: 'Your assets year by year, for 40 years' },
  Backtest: { title: 'Backtest', summary: 'What buying an ETF every month would have given' },
  DividendCalendar: { title: 'Dividend calendar', summary: 'Ex-dates and pay dates of your holdings' },
};
