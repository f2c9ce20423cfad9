import { isIPv6 } from 'node:net';
import { sql } from 'kysely';
import type { Database } from '../db/schema';
import { refuse } from '../http/errors';
import type { Services } from '../services';
import { digestOf } from './digest';

/** Attempts are counted in the database, so that the limits hold across servers and restarts. */
export interface Allowance {
  keyHash: string;
  limit: number;
}

/** One IPv6 customer holds a whole /64. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups.slice(0, 4).reduce((network, group) => `${network}${parseInt(group, 16)}:`, '');
}

const accountKey = (email: string) => digestOf(`account ${email}`);

export function addressAllowance({ settings }: Services, address: string): Allowance {
  return { keyHash: digestOf(`address ${networkOf(address)}`), limit: settings.attempts.perAddress };
}

/** Sign-up cannot hide that an e-mail is taken, so it has a limit of its own, too low to work through a list. */
export function signUpAllowance({ settings }: Services, address: string): Allowance {
  return { keyHash: digestOf(`sign-up ${networkOf(address)}`), limit: settings.attempts.signUps };
}

/** Counted whether or not the e-mail has a login, so that being throttled tells nothing. */
export function accountAllowance({ settings }: Services, email: string): Allowance {
  return { keyHash: accountKey(email), limit: settings.attempts.perAccount };
}

export async function forgetAttempts(db: Database, email: string): Promise<void> {
  await db.deleteFrom('attempts').where('keyHash', '=', accountKey(email)).execute();
}

function tooManyUntil(windowEndsAt: string, now: Date) {
  return refuse('tooManyAttempts', { seconds: Math.ceil((Date.parse(windowEndsAt) - now.getTime()) / 1000) });
}

export async function assertAllowed({ db, now }: Services, allowances: Allowance[]): Promise<void> {
  const spent = await db
    .selectFrom('attempts')
    .select('windowEndsAt')
    .where('windowEndsAt', '>', now().toISOString())
    .where((eb) => eb.or(allowances.map(({ keyHash, limit }) => eb('keyHash', '=', keyHash).and('count', '>=', limit))))
    .orderBy('windowEndsAt', 'desc')
    .executeTakeFirst();
  if (spent) throw tooManyUntil(spent.windowEndsAt, now());
}

/** Counts one attempt against each allowance, and refuses if it is past any of them. */
export async function countAttempt({ db, now, settings }: Services, allowances: Allowance[]): Promise<void> {
  const windowEndsAt = new Date(now().getTime() + settings.attempts.windowSeconds * 1000).toISOString();
  const isRunning = sql`attempts."windowEndsAt" > ${now().toISOString()}`;
  for (const { keyHash, limit } of allowances) {
    const counted = await db
      .insertInto('attempts')
      .values({ keyHash, count: 1, windowEndsAt })
      .onConflict((conflict) =>
        conflict.column('keyHash').doUpdateSet({
          count: sql`case when ${isRunning} then attempts.count + 1 else 1 end`,
          windowEndsAt: sql`case when ${isRunning} then attempts."windowEndsAt" else ${windowEndsAt} end`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (counted.count > limit) throw tooManyUntil(counted.windowEndsAt, now());
  }
}

/** Only wrong guesses count. The second check keeps a burst of parallel guesses from outrunning the count. */
export async function throttledGuess(services: Services, allowances: Allowance[], isRight: () => Promise<boolean>) {
  await assertAllowed(services, allowances);
  const right = await isRight();
  await (right ? assertAllowed(services, allowances) : countAttempt(services, allowances));
  return right;
}
