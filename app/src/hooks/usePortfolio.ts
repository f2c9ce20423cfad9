import type { Ledger, Portfolio } from '@fire/core';
import { ledgerOf, portfolioOf } from '../services/market/figures';
import { useMarket } from './useMarket';
import { useBaseCurrency, useRecords } from './useRecords';
import { useToday } from './useToday';

export function useLedger(): Ledger {
  return ledgerOf(useRecords('transactions'));
}

/** Worked out once for all screens. A price refresh does not replay the ledger. */
export function usePortfolio(): Portfolio {
  return portfolioOf(useLedger(), useMarket(), useBaseCurrency(), useToday());
}
