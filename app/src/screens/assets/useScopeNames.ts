import type { Scope } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords';
import { useSymbolNames } from '../../hooks/useSymbolNames';

export function useScopeNames() {
  const { t } = useTranslation();
  const accounts = useRecords('accounts');
  const namesOf = useSymbolNames();
  return useMemo(() => {
    const whereOf = ({ accountId }: Scope) => accounts.get(accountId ?? '')?.name ?? '';
    const whatOf = ({ symbol, assetClass, currency }: Scope) =>
      symbol
        ? namesOf(symbol).title
        : [assetClass && t(`common.assetClass.${assetClass}`), currency].filter(Boolean).join(' · ');
    return {
      /** The account's name. */
      whereOf,
      /** The symbol, or the class and currency. */
      whatOf,
      titleOf: (scope: Scope) => [whereOf(scope), whatOf(scope)].filter(Boolean).join(' · ') || t('assets.everything'),
    };
  }, [accounts, namesOf, t]);
}
