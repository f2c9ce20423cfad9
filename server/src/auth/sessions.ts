import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { selectInBatches } from '../db/batches';
import { compiledOnce } from '../db/compiledOnce';
import { isPostgres } from '../db/dialect';
import { inOneGo } from '../db/inOneGo';
import { OPERATOR, type Database } from '../db/schema';
import { refuse } from '../http/errors';
import type { Services } from '../services';
import { digestOf } from './digest';

/** The caller, as they were when their token was checked. */
export interface User {
  id: string;
  email: string;
  epoch: number;
  revision: number;
  tokenHash: string;
  /** Of the market files that they imported, and of the operator's. */
  ownEdition: string | null;
  sharedEdition: string | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    user: User;
  }
}

/** A sign-in ends after this long unused. */
const SESSION_DAYS = 90;

export const daysAfter = (now: Date, days: number) => new Date(now.getTime() + days * 86_400_000).toISOString();

export async function startSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const session = { tokenHash: digestOf(token), userId, expiresAt: daysAfter(now, SESSION_DAYS) };
  await db.insertInto('sessions').values(session).execute();
  return token;
}

export async function endSession(db: Database, { tokenHash }: User): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

const liveSessions = compiledOnce((db, tokenHashes: string[], instant: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'epoch', 'revision', 'tokenHash', 'expiresAt'])
    .select((eb) => {
      const editions = eb.selectFrom('editions').select('edition');
      return [
        editions.whereRef('ownerId', '=', 'users.id').as('ownEdition'),
        editions.where('ownerId', '=', OPERATOR).as('sharedEdition'),
      ];
    })
    .where('tokenHash', 'in', tokenHashes)
    .where('expiresAt', '>', instant),
);

/**
 * A write takes more turns of the event loop than a read: on PostgreSQL, one for each of its dozen queries. Letting few
 * requests in at a turn keeps the turns short, so that under load a write waits hardly longer than a read.
 */
const LET_IN_EACH_TURN = { postgres: 4, sqlite: 16 };

/** Every request is checked against the database, so an ended token stops at once, on every server. */
function tokenChecker({ db, now }: Services) {
  const pace = { later: setImmediate, most: LET_IN_EACH_TURN[isPostgres(db) ? 'postgres' : 'sqlite'] };
  const sessionOf = inOneGo(pace, async (tokenHashes: string[]) => {
    const sessions = await selectInBatches(tokenHashes, (batch) => liveSessions(db, batch, now().toISOString()));
    const byHash = new Map(sessions.map((session) => [session.tokenHash, session]));
    return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
  });

  return async (authorization = ''): Promise<User> => {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    const session = token && (await sessionOf(digestOf(token)));
    if (!session) throw refuse('notSignedIn');

    const { expiresAt, ...user } = session;
    if (expiresAt < daysAfter(now(), SESSION_DAYS - 1)) {
      const renewed = { expiresAt: daysAfter(now(), SESSION_DAYS) };
      await db.updateTable('sessions').set(renewed).where('tokenHash', '=', user.tokenHash).execute();
    }
    return user;
  };
}

export function requireSignIn(app: FastifyInstance, services: Services): void {
  const userOf = tokenChecker(services);
  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.user = await userOf(request.headers.authorization);
  });
}
