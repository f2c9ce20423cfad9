import type { Problem } from '@fire/core';
import { Observable } from '../observable';
import { problemOf } from '../outcome';
import type { Platform } from '../platform/types';

export interface Connection {
  /** False from a failed round, or the loss of the network, until a round succeeds. */
  online: boolean;
  /** A round has ended since the app started, well or badly. */
  hasTried: boolean;
  failure: Problem | undefined;
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Decides when a round runs: one at a time, and after a failure again with back-off. */
export class Syncer {
  readonly connection = new Observable<Connection>({ online: true, hasTried: false, failure: undefined });
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | undefined;
  private failures = 0;
  private cancelRetry: (() => void) | undefined;
  private isStopped = false;

  constructor(
    private readonly platform: Pick<Platform, 'after'>,
    private readonly round: () => Promise<void>,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Resolves, and never rejects, at the end of a round that began after the call. */
  readonly sync = (): Promise<void> =>
    (this.next ??= this.running.then(() => {
      this.next = undefined;
      return (this.running = this.run());
    }));

  /** The network's state is only a hint: a server on this very machine answers without one. */
  networkChanged(isConnected: boolean) {
    if (isConnected === this.connection.get().online) return;
    if (!isConnected) this.connection.update({ online: false });
    void this.sync();
  }

  stop() {
    this.isStopped = true;
    this.cancelRetry?.();
    this.connection.update({ online: false });
  }

  private async run() {
    if (this.isStopped) return;
    this.cancelRetry?.();
    try {
      await this.round();
      this.failures = 0;
      this.connection.update({ online: true, hasTried: true, failure: undefined });
    } catch (error) {
      this.onFailure(error);
      if (this.isStopped) return;
      const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
      this.cancelRetry = this.platform.after(delay, this.sync);
      this.connection.update({ online: false, hasTried: true, failure: problemOf(error) });
    }
  }
}
