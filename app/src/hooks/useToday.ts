import type { Day } from '@fire/core';
import { useContext } from 'react';
import { TodayContext } from '../contexts/DataProvider';

/** The device's calendar day. It rolls over at midnight and on return to the foreground. */
export function useToday(): Day {
  const today = useContext(TodayContext);
  if (!today) throw new Error('useToday needs DataProvider above it.');
  return today;
}
