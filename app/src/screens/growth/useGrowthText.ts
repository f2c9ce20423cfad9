import { yearOf, type Change, type GrowthView } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSymbolNames } from '../../hooks/useSymbolNames';

const MOST_NAMES = 8;

export function useGrowthText() {
  const { t } = useTranslation();
  const format = useFormat();
  const namesOf = useSymbolNames();
  return useMemo(
    () => ({
      /** A day or a month. */
      slot: (view: GrowthView, key: string) => (view === 'daily' ? format.dayLong(key) : format.month(key)),
      since: ({ from, to }: Change) =>
        t('growth.since', { day: (yearOf(from.date) === yearOf(to.date) ? format.dayShort : format.day)(from.date) }),
      symbols: (symbols: readonly string[]) => {
        const names = symbols
          .slice(0, MOST_NAMES)
          .map((symbol) => namesOf(symbol).title)
          .join(', ');
        return symbols.length > MOST_NAMES ? t('growth.andMore', { names, more: symbols.length - MOST_NAMES }) : names;
      },
    }),
    [t, format, namesOf],
  );
}
