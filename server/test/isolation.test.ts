import { unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAccount, fillEverything, MARK, MARKS, oneOfEachKind, PASSWORD, rowsThatMention } from './support';
import { startTestServer, succeeded, trade, wholeDatabase } from './support';
import type { Answer, Client, TestServer, TestUser } from './support';

const PUBLIC = /^(GET|HEAD) \/(health|app|app\/\*)?$|^POST \/auth\/sign-(up|in)$|^OPTIONS \*$/;

/** One query that asks every reading route for the owner's data. */
const QUERY = `symbols=${MARK.text},USD/KRW&symbol=${MARK.text}&q=${MARK.text}&base=USD&quote=KRW&since=0`;

let server: TestServer;
let owner: TestUser;
let importId: string;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp({ baseCurrency: null });
  await fillEverything(server, owner);
  ({ id: importId } = await server.db.selectFrom('imports').select('id').executeTakeFirstOrThrow());
});
afterAll(() => server.close());

/** Taken from the server's own route table, so that a new route is private, and tested, unless it is listed above. */
const privateRoutes = () => server.routes.filter(({ method, url }) => !PUBLIC.test(`${method} ${url}`));

/** Calls a route with the ids of the owner's rows, and with a body that the route accepts. */
function callAtOwner(caller: Client, { method, url }: { method: string; url: string }) {
  const [id, record] = oneOfEachKind[url.split('/')[1]] ?? [importId, undefined];
  const bodies = {
    '/edits': { kind: 'accounts', id: 'account-1', record: null, editId: 'first-accounts' },
    '/auth/password': { currentPassword: PASSWORD, newPassword: 'another password' },
    '/imports/transactions': 'date,account,type,quantity,currency\n2026-01-05,Bank,deposit,5,USD\n',
    '/imports/market': 'date,close\n2026-01-02,5\n',
  };
  const body = ['PUT', 'POST'].includes(method) ? (bodies[url] ?? { ...record, id, userId: owner.userId }) : undefined;
  return caller.send(method, `${url.replace(/:\w+/, encodeURIComponent(id))}?${QUERY}&currency=USD`, body);
}

function textOf({ bytes }: Answer): string {
  if (!bytes.toString().startsWith('PK')) return bytes.toString();
  return Buffer.concat(Object.values(unzipSync(bytes))).toString();
}

test('each private route refuses no token, a made-up one, a signed-out one and an expired one', async () => {
  const expired = await server.signIn(owner.email);
  const signedOut = await server.signIn(owner.email);
  await succeeded(signedOut.post('/auth/sign-out'));
  for (let month = 0; month < 3; month += 1) {
    server.clock.advance(31 * 86_400_000);
    await succeeded(owner.get('/profile'));
  }
  const before = await wholeDatabase(server.db);

  expect(privateRoutes().length).toBeGreaterThan(80);
  for (const route of privateRoutes()) {
    for (const caller of [server.anonymous, server.withToken('made-up'), signedOut, expired]) {
      expect((await callAtOwner(caller, route)).status, `${route.method} ${route.url}`).toBe(401);
    }
  }
  expect(await wholeDatabase(server.db)).toEqual(before);
});

test("each reading route shows the owner their data, and shows a second user none of the owner's", async () => {
  const stranger = await server.signUp();
  for (const route of privateRoutes().filter(({ method }) => method === 'GET')) {
    const own = await callAtOwner(owner, route);
    const isOwners = (answer: Answer) => MARKS.test(textOf(answer)) || textOf(answer).includes(importId);
    expect(isOwners(own), `${route.url} for its owner`).toBe(true);
    const other = await callAtOwner(stranger, route);
    expect([200, 404], route.url).toContain(other.status);
    expect(isOwners(other), `${route.url} for a stranger`).toBe(false);
  }
});

test("each writing route, called by a second user with the owner's ids, changes nothing of the owner's", async () => {
  const ownersRows = () => rowsThatMention(server.db, new RegExp(owner.userId));
  const before = await ownersRows();
  for (const route of privateRoutes().filter(({ method }) => !['GET', 'HEAD'].includes(method))) {
    const answer = await callAtOwner(await server.signUp(), route);
    const name = `${route.method} ${route.url}`;
    expect(answer.status, name).toBeLessThan(500);
    expect(textOf(answer), name).not.toContain(owner.userId);
    if (route.url === '/edits') expect(answer.body).toEqual({ changes: [] });
    expect(await ownersRows(), name).toEqual(before);
  }
});

test("the owner's rows cannot be reached by a foreign key", async () => {
  const stranger = await server.signUp();
  const entry = { type: 'expense', amount: 1, date: '2026-01-05', categoryId: 'default-food' };
  await succeeded(stranger.put('/budget-entries/own', entry));
  await addAccount(stranger);
  const answers = [
    await stranger.post('/transactions', trade('buy', 1, 1, { accountId: 'account-1', currency: 'USD' })),
    await stranger.post('/transactions', trade('sell', '0.1', 1, { symbol: MARK.text })),
    await stranger.post('/budget-entries', { ...entry, accountId: 'account-1' }),
    await stranger.post('/budget-entries', { ...entry, categoryId: 'category-1' }),
    await stranger.delete('/budget-categories/default-food?reassignTo=category-1'),
  ];
  expect(answers.map(({ body }) => body.code)).toEqual([
    'accountMissing',
    'notEnoughShares',
    'accountMissing',
    'categoryMissing',
    'categoryMissing',
  ]);
});

test("the owner's private prices, rates and symbols do not value or describe a second user's holding", async () => {
  const stranger = await server.signUp({ baseCurrency: 'KRW' });
  await addAccount(stranger);
  const saved = await succeeded(stranger.post('/transactions', trade('buy', 2, 5, { symbol: MARK.text })));
  expect(saved.assetClass).toBe('overseas_stock');
  expect((await stranger.get('/portfolio')).body).toMatchObject({
    netWorth: '0',
    holdings: [{ price: '5', priceDate: null }],
    notIncluded: [{ currency: 'USD', amount: '10' }],
  });
});
