import { wellKnownInstrument, type Instrument } from '@fire/core';
import type { QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/client';
import { fetchInstrument } from '../api/market';
import { Observable } from '../observable';
import { takeTurns } from '../inTurn';
import { KEPT } from './queries';

const KEY = ['names'];

interface Answers {
  found: readonly Instrument[];
  /** Symbols that the server has been asked about, found or not. */
  asked: readonly string[];
}

const NO_ANSWERS: Answers = { found: [], asked: [] };

/** The server's names for the traded symbols that the app does not know, fetched once and shared by every row. */
export class Directory {
  readonly state = new Observable(NO_ANSWERS);
  private readonly inTurn = takeTurns();

  constructor(
    private readonly api: Api,
    private readonly client: QueryClient,
  ) {
    client.setQueryDefaults(KEY, KEPT);
  }

  publish() {
    this.state.update(this.client.getQueryData<Answers>(KEY) ?? NO_ANSWERS);
  }

  /** With `again`, symbols that had no name are asked about once more. One call at a time leaves room for the sync. */
  learn(symbols: readonly string[], again = false): Promise<void> {
    return this.inTurn(async () => {
      const found = [...this.state.get().found];
      const asked = new Set(again ? found.map(({ symbol }) => symbol) : this.state.get().asked);
      const unknown = symbols.filter((symbol) => !asked.has(symbol) && !wellKnownInstrument(symbol));
      if (unknown.length === 0) return;
      for (const symbol of unknown) {
        const answer = await fetchInstrument(this.api, symbol).catch(() => undefined);
        // The rest are asked about after the next price fetch that succeeds.
        if (answer === undefined) break;
        asked.add(symbol);
        if (answer) found.push(answer);
      }
      this.client.setQueryData<Answers>(KEY, { found, asked: [...asked] });
      this.publish();
    });
  }
}
