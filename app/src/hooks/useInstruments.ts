import { mergeInstruments, searchInstruments, WELL_KNOWN_INSTRUMENTS, wellKnownInstrument } from '@fire/core';
import type { Instrument } from '@fire/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { instrumentQuery, instrumentSearchQuery } from '../services/market/queries';
import { rememberLast } from '../services/rememberLast';
import { useFetched, type Fetched } from './fetched';
import { useRecords } from './useRecords';
import { useObserved, useWorkspace } from './useWorkspace';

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

const lookupOf = rememberLast((own: ReadonlyMap<string, Instrument>, found: readonly Instrument[]) => {
  const fetched = new Map(found.map((instrument) => [instrument.symbol, instrument]));
  return (symbol: string) => own.get(symbol) ?? wellKnownInstrument(symbol) ?? fetched.get(symbol);
});

/** Names for every traded symbol. All callers share one function, which keeps its identity until a name changes. */
export function useInstrumentLookup(): (symbol: string) => Instrument | undefined {
  const fetched = useObserved(useWorkspace().market.directory.state, ({ found }) => found);
  return lookupOf(useRecords('own-instruments'), fetched);
}

/** Any symbol, traded or not. The server is asked only where the device does not know it. */
export function useInstrument(symbol = ''): Instrument | undefined {
  const known = useInstrumentLookup()(symbol);
  const { data } = useQuery({ ...instrumentQuery(useWorkspace().api, symbol), enabled: symbol !== '' && !known });
  return known ?? data ?? undefined;
}
