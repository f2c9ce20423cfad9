import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id, the library's default, with 19 MiB and two passes. NFC, since keyboards compose Hangul differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

export const randomPassword = () => randomBytes(15).toString('base64url');

/** With no hash to check it does the same work, so that the time taken does not tell which e-mails have a login. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}
