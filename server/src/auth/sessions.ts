import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { compiledOnce } from '../db/compiledOnce';
import type { Database } from '../db/schema';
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

const liveSession = compiledOnce((db, tokenHash: string, instant: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'epoch', 'revision', 'tokenHash', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', instant),
);

async function userOf({ db, now }: Services, authorization = ''): Promise<User> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) throw refuse('notSignedIn');
  const [session] = await liveSession(db, digestOf(token), now().toISOString());
  if (!session) throw refuse('notSignedIn');

  const { expiresAt, ...user } = session;
  if (expiresAt < daysAfter(now(), SESSION_DAYS - 1)) {
    const renewed = { expiresAt: daysAfter(now(), SESSION_DAYS) };
    await db.updateTable('sessions').set(renewed).where('tokenHash', '=', user.tokenHash).execute();
  }
  return user;
}

export function requireSignIn(app: FastifyInstance, services: Services): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.user = await userOf(services, request.headers.authorization);
  });
}
