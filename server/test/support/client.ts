import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export interface Answer {
  status: number;
  /** Parsed where it is JSON, and text otherwise. */
  body: any;
  bytes: Buffer;
  headers: Record<string, any>;
}

export type Transport = (request: {
  method: string;
  url: string;
  headers: Record<string, string>;
  payload?: string | Buffer;
}) => Promise<Omit<Answer, 'body'>>;

/** Sends an object as JSON, and a string or a Buffer as a file's bytes. */
export function clientOf(transport: Transport, token?: string) {
  async function send(method: string, url: string, content?: unknown, extraHeaders = {}): Promise<Answer> {
    const isFile = typeof content === 'string' || Buffer.isBuffer(content);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(content !== undefined && { 'content-type': isFile ? 'application/octet-stream' : 'application/json' }),
      ...extraHeaders,
    };
    const answer = await transport({ method, url, headers, payload: isFile ? content : JSON.stringify(content) });
    const text = answer.bytes.toString();
    return { ...answer, body: text && answer.headers['content-type']?.includes('json') ? JSON.parse(text) : text };
  }
  return {
    send,
    get: (url: string) => send('GET', url),
    post: (url: string, content?: unknown) => send('POST', url, content),
    put: (url: string, content: unknown) => send('PUT', url, content),
    delete: (url: string, content?: unknown) => send('DELETE', url, content),
  };
}

export type Client = ReturnType<typeof clientOf>;

export async function succeeded(call: Promise<Answer>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export interface SignUpOptions {
  email?: string;
  /** Null leaves the user without a profile. */
  baseCurrency?: 'KRW' | 'USD' | null;
}

export function visitorOf(transport: Transport) {
  const anonymous = clientOf(transport);
  async function enter(path: string, email: string, password = PASSWORD) {
    const answer: { token: string; userId: string; epoch: number } = await succeeded(
      anonymous.post(path, { email, password }),
    );
    return { ...clientOf(transport, answer.token), ...answer, email };
  }
  return {
    anonymous,
    withToken: (token: string) => clientOf(transport, token),
    signIn: (email: string, password?: string) => enter('/auth/sign-in', email, password),
    async signUp({ email = `${randomUUID()}@example.com`, baseCurrency = 'USD' }: SignUpOptions = {}) {
      const user = await enter('/auth/sign-up', email);
      if (baseCurrency) await succeeded(user.put('/profile', { displayName: 'Tester', baseCurrency }));
      return user;
    },
  };
}

export type TestUser = Awaited<ReturnType<ReturnType<typeof visitorOf>['signIn']>>;

export function overHttp(address: string): Transport {
  return async ({ method, url, headers, payload }) => {
    const response = await fetch(address + url, { method, headers, body: payload, redirect: 'manual' });
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
  };
}
