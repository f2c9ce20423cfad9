import { randomUUID } from 'node:crypto';
import { fieldProblem, ProblemError, type Credentials, type PasswordChange, type SignInAnswer } from '@fire/core';
import type { Database } from '../db/schema';
import { refuse } from '../http/errors';
import type { Services } from '../services';
import { isLoopback } from '../settings';
import { hashPassword, passwordMatches } from './passwords';
import { startSession, type User } from './sessions';
import { accountAllowance, addressAllowance, assertAllowed, countAttempt } from './throttle';
import { forgetAttempts, signUpAllowance, throttledGuess } from './throttle';

function findLogin(db: Database, email: string) {
  return db.selectFrom('users').select(['id', 'passwordHash']).where('email', '=', email).executeTakeFirst();
}

/** Undefined if the e-mail already has a login. */
export async function createLogin(db: Database, { email, password }: Credentials) {
  const passwordHash = await hashPassword(password);
  return db
    .insertInto('users')
    .values({ id: randomUUID(), email, passwordHash, epoch: 0, revision: 0, transactionCount: 0 })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id as userId', 'epoch'])
    .executeTakeFirst();
}

export async function signUp(services: Services, credentials: Credentials, address: string): Promise<SignInAnswer> {
  const { db, now, settings } = services;
  if (!settings.signUpOpen) throw refuse('signUpClosed');
  const allowances = [signUpAllowance(services, address)];
  // Whoever sits at the server's own machine may make any number of logins.
  const isLocal = isLoopback(address);
  await (isLocal ? assertAllowed(services, allowances) : countAttempt(services, allowances));

  const login = await createLogin(db, credentials);
  if (login) return { token: await startSession(db, login.userId, now()), ...login };
  if (isLocal) await countAttempt(services, allowances);
  throw new ProblemError(fieldProblem('email', 'emailTaken'));
}

/** The login that the password opens, if any. */
async function checkPassword(services: Services, { email, password }: Credentials, address: string) {
  const login = await findLogin(services.db, email);
  const allowances = [addressAllowance(services, address), accountAllowance(services, email)];
  const isRight = await throttledGuess(services, allowances, () => passwordMatches(login?.passwordHash, password));
  return isRight ? login : undefined;
}

/** Locks the user's row, unless the password has changed since it was checked. */
function lockLogin(trx: Database, { id, passwordHash }: { id: string; passwordHash: string }) {
  return trx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .returning(['id as userId', 'epoch'])
    .executeTakeFirst();
}

export async function signIn(services: Services, credentials: Credentials, address: string): Promise<SignInAnswer> {
  const login = await checkPassword(services, credentials, address);
  if (!login) throw refuse('wrongCredentials');
  return services.db.transaction().execute(async (trx) => {
    const user = await lockLogin(trx, login);
    if (!user) throw refuse('wrongCredentials');
    await forgetAttempts(trx, credentials.email);
    return { token: await startSession(trx, user.userId, services.now()), ...user };
  });
}

/** Ends every sign-in but the one whose token hash is given. */
async function replacePassword(trx: Database, userId: string, passwordHash: string, keptTokenHash = '') {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '!=', keptTokenHash).execute();
}

export async function changePassword(services: Services, user: User, change: PasswordChange, address: string) {
  const wrongPassword = new ProblemError(fieldProblem('currentPassword', 'wrongPassword'));
  const login = await checkPassword(services, { email: user.email, password: change.currentPassword }, address);
  if (!login) throw wrongPassword;
  const passwordHash = await hashPassword(change.newPassword);
  await services.db.transaction().execute(async (trx) => {
    if (!(await lockLogin(trx, login))) throw wrongPassword;
    await replacePassword(trx, user.id, passwordHash, user.tokenHash);
  });
}

/** False if the e-mail has no login. */
export async function resetPassword(db: Database, { email, password }: Credentials): Promise<boolean> {
  const login = await findLogin(db, email);
  if (!login) return false;
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await replacePassword(trx, login.id, passwordHash);
    await forgetAttempts(trx, email);
  });
  return true;
}
