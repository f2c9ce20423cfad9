import { leadingFigures, performanceOf, type Part, type Performance } from '@fire/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { afterNextPaint } from '../utils/afterNextPaint';
import { useMarket } from './useMarket';
import { useStatement } from './useStatement';

interface Measured {
  key: string;
  /** In the currency of the part's leading figures. */
  leading: Performance;
  /** Where that is not the base currency. */
  inBase?: Performance;
}

/** Yearly return and currency gain. They read every trade, so they wait until the screen is drawn and in front. */
export function usePerformance(part: Part): Measured | undefined {
  const statement = useStatement();
  const { rates } = useMarket();
  const isFocused = useIsFocused();
  const [measured, setMeasured] = useState<Measured>();
  const { assets } = part;
  const { currency } = leadingFigures(part);
  const { baseCurrency } = statement.portfolio;
  const key = [part.key, currency, baseCurrency].join();

  useEffect(() => {
    if (!isFocused) return;
    const measure = (into: string) => performanceOf(statement, assets, rates, into);
    return afterNextPaint(() =>
      setMeasured({
        key,
        leading: measure(currency),
        inBase: currency === baseCurrency ? undefined : measure(baseCurrency),
      }),
    );
  }, [isFocused, key, statement, assets, rates, currency, baseCurrency]);
  return measured?.key === key ? measured : undefined;
}
