import type { ChangePart } from '@fire/core';
import { useMemo } from 'react';
import { useColors } from '../../hooks/useTheme';

/** Each part keeps its colour on Home, in the bars and beside its figures. None is that of a gain or a loss. */
export function usePartColors(): Record<ChangePart, string> {
  const { series } = useColors();
  return useMemo(() => ({ market: series[3], currency: series[2], added: series[4] }), [series]);
}
