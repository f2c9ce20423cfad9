import { inLedgerOrder } from '@fire/core';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { allChanges, startTestServer, type TestServer, type TestUser } from '../support';

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

const queryOf = (answers: object) => new URLSearchParams(answers as Record<string, string>);

export async function recordsOf(user: TestUser, kind: string): Promise<any[]> {
  return (await allChanges(user)).changes
    .filter((change) => change.kind === kind && change.record)
    .map(({ record }) => record);
}

/** In the order of replay, each with its account's name and without what differs between two imports. */
export async function ledgerOf(user: TestUser) {
  const names = new Map((await recordsOf(user, 'accounts')).map(({ id, name }) => [id, name]));
  return (await recordsOf(user, 'transactions'))
    .sort(inLedgerOrder)
    .map(({ id, createdAt, accountId, ...fields }) => ({ account: names.get(accountId), ...fields }));
}

/** One server for the file, and a new user for each test. */
export function importWorld() {
  const world = {
    server: undefined as unknown as TestServer,
    user: undefined as unknown as TestUser,
    transactions: (file: string | Buffer, answers = {}) =>
      world.user.post(`/imports/transactions?${queryOf(answers)}`, file),
    market: (file: string | Buffer, answers = {}) => world.user.post(`/imports/market?${queryOf(answers)}`, file),
    ledger: () => ledgerOf(world.user),
    async closes(symbol: string) {
      const { body } = await world.user.get(`/history?${queryOf({ symbol })}`);
      return Object.fromEntries(body.map(({ date, close }) => [date, close]));
    },
  };
  beforeAll(async () => void (world.server = await startTestServer()));
  beforeEach(async () => void (world.user = await world.server.signUp({ baseCurrency: 'KRW' })));
  afterAll(() => world.server.close());
  return world;
}
