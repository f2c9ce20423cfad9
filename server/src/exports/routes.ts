import { Readable } from 'node:stream';
import { KIND_NAMES, transactionsCsv, type Kind } from '@fire/core';
import type { FastifyPluginAsync } from 'fastify';
import type { User } from '../auth/sessions';
import type { Database } from '../db/schema';
import { recentImports } from '../imports/pastImports';
import { timeSharing } from '../timeSharing';
import { storedCloses } from '../market/store';
import { readKinds, readRecords, SYNCED_KINDS } from '../records/read';
import type { Services } from '../services';

const CSV_KINDS: Kind[] = ['accounts', 'transactions', 'own-instruments', 'typed-prices'];
const FORMAT_VERSION = 1;

const withoutOwner = <T extends { ownerId: string }>({ ownerId, ...row }: T) => row;

/** In pieces, since a user's uploaded closes can run to millions. */
async function* everythingAsJson(db: Database, user: User, now: Date): AsyncGenerator<string> {
  const member = (name: string, value: unknown) => `${JSON.stringify(name)}:${JSON.stringify(value)},\n`;
  yield `{${member('version', FORMAT_VERSION)}${member('exportedAt', now)}${member('email', user.email)}`;
  const synced = await readKinds(db, user.id, SYNCED_KINDS);
  for (const kind of KIND_NAMES) {
    const records = SYNCED_KINDS.includes(kind) ? [...synced[kind].values()] : await readRecords(db, user.id, { kind });
    yield member(kind, records);
  }
  yield member('imports', await recentImports(db, user.id, Number.MAX_SAFE_INTEGER));

  const dividends = await db.selectFrom('dividends').selectAll().where('ownerId', '=', user.id).execute();
  yield member('imported-dividends', dividends.map(withoutOwner));
  const instruments = await db.selectFrom('instruments').selectAll().where('ownerId', '=', user.id).execute();
  yield member(
    'imported-instruments',
    instruments.map(({ searchText, ...row }) => withoutOwner(row)),
  );

  yield '"imported-closes":[';
  const series = await db.selectFrom('series').selectAll().where('ownerId', '=', user.id).execute();
  for (const [index, one] of series.entries()) {
    yield `${index > 0 ? ',' : ''}\n${JSON.stringify({ ...withoutOwner(one), closes: await storedCloses(db, one) })}`;
  }
  yield ']}\n';
}

export const exportRoutes: FastifyPluginAsync<Services> = async (app, { db, now }) => {
  const attachment = (name: string) => ['content-disposition', `attachment; filename="${name}"`] as const;

  app.get('/exports/transactions.csv', async ({ user }, reply) => {
    const records = await readKinds(db, user.id, CSV_KINDS);
    return reply
      .type('text/csv; charset=utf-8')
      .header(...attachment('transactions.csv'))
      .send(await transactionsCsv(records, timeSharing()));
  });

  app.get('/exports/everything.json', ({ user }, reply) =>
    reply
      .type('application/json; charset=utf-8')
      .header(...attachment('everything.json'))
      .send(Readable.from(everythingAsJson(db, user, now()), { objectMode: false })),
  );
};
