import { randomUUID } from 'node:crypto';

export type ApiUser = Awaited<ReturnType<typeof createUser>>;

export const utcToday = () => new Date().toISOString().slice(0, 10);

interface Options {
  email?: string;
  password?: string;
  baseCurrency?: string;
  displayName?: string;
}

/** A new, onboarded user, and calls that put records in their name as a script would. */
export async function createUser(serverUrl: string, options: Options = {}) {
  const { email = `${randomUUID()}@example.com`, password = 'correct horse' } = options;
  let token = '';

  /** The raw response. A body that is not bytes or text is sent as JSON. */
  function request(method: string, path: string, body?: any) {
    const isFile = typeof body === 'string' || body instanceof Uint8Array;
    const type = isFile ? 'application/octet-stream' : 'application/json';
    return fetch(serverUrl + path, {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...(body && { 'content-type': type }) },
      body: isFile ? body : body && JSON.stringify(body),
    });
  }

  /** The parsed answer. Throws where the server refuses. */
  async function call(method: string, path: string, body?: any): Promise<any> {
    const response = await request(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  const put = (kind: string, record: any) =>
    call('PUT', `/${kind}/${encodeURIComponent(record.id ?? randomUUID())}`, record);

  ({ token } = await call('POST', '/auth/sign-up', { email, password }));
  await call('PUT', '/profile', {
    displayName: options.displayName ?? 'Saver',
    baseCurrency: options.baseCurrency ?? 'KRW',
  });

  return {
    email,
    password,
    token,
    request,
    call,
    put,
    async list(kind: string) {
      let page = await call('GET', `/${kind}`);
      const items = [...page.items];
      while (page.next) {
        page = await call('GET', `/${kind}?after=${encodeURIComponent(page.next)}`);
        items.push(...page.items);
      }
      return items;
    },
    addAccount: (account = {}) => put('accounts', { name: 'Brokerage', currency: 'USD', ...account }),
    addTransaction: (transaction) => put('transactions', { date: utcToday(), ...transaction }),
    /** A price, or under a symbol such as USD/KRW, a rate. */
    typePrice: (symbol: string, price: number | string, date = utcToday(), currency?: string) =>
      put('typed-prices', { id: `${symbol}@${date}`, symbol, price, date, currency }),
    importTransactions: (file: string | Uint8Array) => call('POST', '/imports/transactions', file),
    importMarket: (file: string | Uint8Array, query: Record<string, string> = {}) =>
      call('POST', `/imports/market?${new URLSearchParams(query)}`, file),
  };
}
