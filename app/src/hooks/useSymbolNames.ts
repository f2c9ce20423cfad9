import type { Instrument } from '@fire/core';
import { useCallback } from 'react';
import { usePreferences } from '../contexts/PreferencesContext';
import { useInstrumentLookup } from './useInstruments';

export interface SymbolNames {
  title: string;
  subtitle?: string;
  /** Both, on one line. */
  full: string;
}

/** People know SPY by its symbol, but 005930 and their housing deposit by name. */
export function useSymbolNames(): (symbol: string, instrument?: Instrument) => SymbolNames {
  const { language } = usePreferences();
  const instrumentOf = useInstrumentLookup();
  return useCallback(
    (symbol, instrument = instrumentOf(symbol)) => {
      const name = (language === 'ko' && instrument?.nameKo) || instrument?.name;
      if (!name || name.toUpperCase() === symbol) return { title: symbol, full: symbol };
      if (instrument?.assetClass === 'private') return { title: name, full: name };
      const [title, subtitle] = /^\d/.test(symbol) ? [name, symbol] : [symbol, name];
      return { title, subtitle, full: `${title} · ${subtitle}` };
    },
    [language, instrumentOf],
  );
}
