import type { Problem } from '@fire/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { problemOf } from '../services/outcome';

export interface Fetched<T> {
  /** What the device knows, which offline may be less than the server does. */
  data: T;
  /** There is no answer yet. */
  loading: boolean;
  /** Why the last fetch failed. */
  problem?: Problem;
  refetch: () => void;
}

export function useFetched<T>(data: T, { isLoading, error, refetch }: UseQueryResult): Fetched<T> {
  return useMemo(
    () => ({ data, loading: isLoading, problem: error ? problemOf(error) : undefined, refetch: () => void refetch() }),
    [data, isLoading, error, refetch],
  );
}

/** The same object for as long as the content is the same, so that callers need not memoise their arguments. */
export function useByValue<T>(value: T): T {
  const text = JSON.stringify(value);
  return useMemo(() => JSON.parse(text) as T, [text]);
}
