import { BlockList, isIP } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { OperatorError } from './operatorError';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  tls?: { certFile: string; keyFile: string };
  /** Addresses or ranges of the proxies that end TLS in front of this server. */
  tlsProxies: string[];
  /** Web origins, beside loopback's, whose pages may call the API. */
  allowedOrigins: string[];
  signUpOpen: boolean;
  /** How many wrong passwords an address and an account, and how many sign-ups an address, may try in a window. */
  attempts: { perAddress: number; perAccount: number; signUps: number; windowSeconds: number };
  logLevel: (typeof LOG_LEVELS)[number];
}

type Environment = Record<string, string | undefined>;

function wholeNumber(env: Environment, name: string, fallback: number, min: number, max = 1_000_000_000): number {
  const text = env[name] || String(fallback);
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new OperatorError(`${name} must be a whole number from ${min} to ${max}, not "${text}".`);
}

function choice<T extends string>(env: Environment, name: string, choices: readonly T[], fallback: T): T {
  const chosen = choices.find((candidate) => candidate === (env[name] || fallback));
  if (chosen) return chosen;
  throw new OperatorError(`${name} must be one of ${choices.join(', ')}, not "${env[name]}".`);
}

function list(env: Environment, name: string, isValid: (item: string) => boolean, example: string): string[] {
  const items = (env[name] ?? '').split(/[\s,]+/).filter(Boolean);
  const bad = items.find((item) => !isValid(item));
  if (bad) throw new OperatorError(`${name} takes a list such as "${example}", and "${bad}" does not fit.`);
  return items;
}

function tlsFiles({ FIRE_TLS_CERT: certFile, FIRE_TLS_KEY: keyFile }: Environment): Settings['tls'] {
  if (certFile && keyFile) return { certFile, keyFile };
  if (certFile || keyFile) throw new OperatorError('Set both FIRE_TLS_CERT and FIRE_TLS_KEY, or neither.');
  return undefined;
}

function databaseUrl({ DATABASE_URL: url }: Environment): string | undefined {
  if (url && !/^postgres(ql)?:\/\//.test(url)) throw new OperatorError('DATABASE_URL must start with postgres://.');
  return url || undefined;
}

const isAddressOrRange = (text: string) => isIP(text.replace(/\/\d{1,3}$/, '')) !== 0;
const isOrigin = (text: string) => URL.canParse(text) && new URL(text).origin === text;

export function readSettings(env: Environment): Settings {
  return {
    port: wholeNumber(env, 'PORT', 8080, 0, 65_535),
    host: env.HOST || '127.0.0.1',
    dataDir: resolve(env.FIRE_DATA_DIR || envPaths('fire-asset-tracker', { suffix: '' }).data),
    databaseUrl: databaseUrl(env),
    tls: tlsFiles(env),
    tlsProxies: list(env, 'FIRE_TLS_PROXY', isAddressOrRange, '127.0.0.1,10.0.0.0/8'),
    allowedOrigins: list(env, 'FIRE_ALLOWED_ORIGINS', isOrigin, 'https://fire.example.com'),
    signUpOpen: choice(env, 'FIRE_SIGN_UP', ['open', 'closed'], 'open') === 'open',
    attempts: {
      perAddress: wholeNumber(env, 'FIRE_ATTEMPTS_PER_ADDRESS', 100, 1),
      perAccount: wholeNumber(env, 'FIRE_ATTEMPTS_PER_ACCOUNT', 10, 1),
      signUps: wholeNumber(env, 'FIRE_SIGN_UPS_PER_ADDRESS', 10, 1),
      windowSeconds: wholeNumber(env, 'FIRE_ATTEMPTS_WINDOW_SECONDS', 900, 1),
    },
    logLevel: choice(env, 'FIRE_LOG', LOG_LEVELS, 'warn'),
  };
}

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  return host === 'localhost' || LOOPBACK.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4');
}

export function assertEncryptedBeyondLoopback({ host, tls, tlsProxies }: Settings): void {
  if (isLoopback(host) || tls || tlsProxies.length > 0) return;
  throw new OperatorError(
    `Refusing to listen on ${host} without TLS. Set FIRE_TLS_CERT and FIRE_TLS_KEY, ` +
      'or set FIRE_TLS_PROXY to the address of the proxy that ends TLS in front of this server.',
  );
}
