import { partOf, statementOf, type Part, type Portfolio, type Scope, type Statement } from '@fire/core';
import { useMemo } from 'react';
import { usePortfolio } from './usePortfolio';

const statements = new WeakMap<Portfolio, Statement>();

/** The portfolio as it is shown, rounded once for all screens. */
export function useStatement(): Statement {
  const portfolio = usePortfolio();
  if (!statements.has(portfolio)) statements.set(portfolio, statementOf(portfolio));
  return statements.get(portfolio)!;
}

export function usePart({ accountId, assetClass, symbol, currency }: Scope): Part {
  const statement = useStatement();
  return useMemo(
    () => partOf(statement, { accountId, assetClass, symbol, currency }),
    [statement, accountId, assetClass, symbol, currency],
  );
}
