import { firstDayOf, lastDayOf, runBacktest, type Backtest, type BacktestRequest } from '@fire/core';
import { attempt } from '../services/outcome';
import { useHistoryLoader } from './useHistory';
import { useLedger } from './usePortfolio';
import type { Outcome } from './useSave';

/** Fetches the history that a request needs, and runs it on this device. */
export function useBacktestRunner(): (request: BacktestRequest) => Promise<Outcome<{ backtest: Backtest }>> {
  const load = useHistoryLoader();
  const { splits } = useLedger();
  return async (request) => {
    const history = await load(request.symbols, {
      from: firstDayOf(request.startMonth),
      to: lastDayOf(request.endMonth),
    });
    return history.ok ? attempt(async () => ({ backtest: runBacktest(request, history.quotes, splits) })) : history;
  };
}
