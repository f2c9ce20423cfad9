import { mergeInstruments, searchInstruments, WELL_KNOWN_INSTRUMENTS, wellKnownInstrument } from '@fire/core';
import type { Instrument } from '@fire/core';
import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { symbolsOf } from '../services/market/figures';
import { instrumentQuery, instrumentSearchQuery } from '../services/market/queries';
import { useFetched, type Fetched } from './fetched';
import { useLedger } from './usePortfolio';
import { useRecords } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** The user's own symbols and the well-known ones match at once and offline. The server's directory joins them. */
export function useInstrumentSearch(text: string): Fetched<readonly Instrument[]> {
  const own = useRecords('own-instruments');
  const words = text.trim();
  const query = useQuery({
    ...instrumentSearchQuery(useWorkspace().api, words),
    enabled: words !== '',
    placeholderData: keepPreviousData,
  });
  const matches = useMemo(
    () => searchInstruments(mergeInstruments(own.values(), WELL_KNOWN_INSTRUMENTS, query.data ?? []), words),
    [own, query.data, words],
  );
  return useFetched(matches, query);
}

const found = (results: { data?: Instrument | null }[]) => results.flatMap(({ data }) => data ?? []);

/** Only symbols that the device does not know are asked of the server. */
function useLookup(symbols: readonly string[]): (symbol: string) => Instrument | undefined {
  const { api } = useWorkspace();
  const own = useRecords('own-instruments');
  const queries = useMemo(
    () =>
      symbols
        .filter((symbol) => !own.has(symbol) && !wellKnownInstrument(symbol))
        .map((symbol) => instrumentQuery(api, symbol)),
    [api, own, symbols],
  );
  const fetched = useQueries({ queries, combine: found });
  return useCallback(
    (symbol) => own.get(symbol) ?? wellKnownInstrument(symbol) ?? fetched.find((known) => known.symbol === symbol),
    [own, fetched],
  );
}

export function useInstrument(symbol: string | undefined): Instrument | undefined {
  const lookUp = useLookup(useMemo(() => (symbol ? [symbol] : []), [symbol]));
  return symbol ? lookUp(symbol) : undefined;
}

/** Names for every traded symbol. The function keeps its identity until one of them changes. */
export function useInstrumentLookup(): (symbol: string) => Instrument | undefined {
  return useLookup(symbolsOf(useLedger()));
}
