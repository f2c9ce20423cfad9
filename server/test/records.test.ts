import { DEFAULT_CATEGORIES, LIMITS } from '@fire/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { addAccount, addTrade, allChanges, startTestServer, succeeded, TEST_START, trade } from './support';
import type { TestServer, TestUser } from './support';

let server: TestServer;
let user: TestUser;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp();
  await addAccount(user);
});

const idsOf = async (path: string) => (await succeeded(user.get(path))).items.map(({ id }) => id);

describe('writing a record', () => {
  test('fills in what a script leaves out, and sends decimals as text', async () => {
    const saved = await user.put('/transactions/t1', trade('buy', 1.5, '500.10', { id: 'other', symbol: 'spy' }));
    expect(saved.body).toEqual({
      ...trade('buy', '1.5', '500.1', { id: 't1', symbol: 'SPY', assetClass: 'etf', currency: 'USD', fee: '0' }),
      createdAt: TEST_START,
      userId: user.userId,
      revision: expect.any(Number),
    });
    expect((await user.get('/transactions/t1')).body).toEqual(saved.body);
  });

  test('a first profile seeds the categories, and a second does not bring a deleted one back', async () => {
    expect(await idsOf('/budget-categories')).toHaveLength(DEFAULT_CATEGORIES.length);
    await succeeded(user.delete('/budget-categories/default-food'));
    await succeeded(user.put('/profile', { displayName: 'Renamed', baseCurrency: 'KRW' }));
    expect(await idsOf('/budget-categories')).not.toContain('default-food');
  });

  test('there is no profile or goal until one is put', async () => {
    const newcomer = await server.signUp({ baseCurrency: null });
    expect((await newcomer.get('/profile')).status).toBe(404);
    expect((await user.get('/goal')).status).toBe(404);
    await succeeded(user.put('/goal', { targetAmount: 1e6, monthlyContribution: 1e4, annualReturnPct: 7 }));
    expect((await user.get('/goal')).body).toMatchObject({ targetAmount: '1000000', currency: 'USD' });
  });

  test('editing keeps the time of creation', async () => {
    const { id, createdAt } = await addTrade(user, 'buy', 1, 1);
    const edited = await user.put(`/transactions/${id}`, trade('buy', 2, 1, { createdAt: '2020-01-01T00:00:00Z' }));
    expect(edited.body).toMatchObject({ quantity: '2', createdAt });
  });

  test('where the content decides the id, an address that names another row is refused', async () => {
    const price = { symbol: 'SPY', date: '2026-01-05', price: 500 };
    expect((await user.post('/typed-prices', price)).body.id).toBe('SPY@2026-01-05');
    const misplaced = await user.put('/typed-prices/SPY@2026-01-06', price);
    expect([misplaced.status, misplaced.body.fields.id.code]).toEqual([400, 'idDiffers']);
    await succeeded(user.put('/typed-prices/USD%2FKRW@2026-01-05', { ...price, symbol: 'USD/KRW' }));
    expect((await user.get('/typed-prices/USD%2FKRW@2026-01-05')).body.currency).toBe('KRW');
  });

  test.each([
    ['/accounts/a', { name: ' ' }, 'name', 'required'],
    ['/transactions/t', trade('buy', '0.123456789', 1, { symbol: 'BTC-USD' }), 'quantity', 'tooManyPlaces'],
    ['/transactions/t', trade('buy', 1, 1, { date: '2026-02-30' }), 'date', 'notADate'],
    ['/transactions/t', trade('buy', 1, 1, { date: '2027-01-02' }), 'date', 'futureDate'],
    ['/transactions/t', trade('buy', 1, 1, { note: 'x'.repeat(501) }), 'note', 'tooLong'],
    ['/transactions/t', trade('buy', 1, 1, { symbol: 'A\0' }), 'symbol', 'badCharacter'],
    ['/goal', { targetAmount: 1e13 + 1, monthlyContribution: 0, annualReturnPct: 0 }, 'targetAmount', 'tooLarge'],
    ['/feedback/f', { message: 'Hello' }, 'message', 'tooShort'],
    ['/accounts/a', [], 'body', 'wrongType'],
    ['/accounts/a', { name: 'A', baseRevision: 'old' }, 'baseRevision', 'notWholeNumber'],
  ])('%s refuses bad input by naming the field, and saves nothing (%#)', async (path, body, field, code) => {
    const before = await allChanges(user);
    const answer = await user.put(path, body);
    expect([answer.status, answer.body.fields?.[field]?.code]).toEqual([400, code]);
    expect(await allChanges(user)).toEqual(before);
  });
});

describe('rules across records', () => {
  test('a sell of more than is held saves nothing', async () => {
    await addTrade(user, 'buy', 20, 100);
    const answer = await user.put('/transactions/sell', trade('sell', 25, 100));
    expect(answer).toMatchObject({ status: 422, body: { code: 'notEnoughShares', message: 'Not enough shares' } });
    expect((await user.get('/transactions/sell')).status).toBe(404);
  });

  test('a buy that a later sell needs can be neither deleted nor moved to another symbol', async () => {
    const buy = await addTrade(user, 'buy', 10, 100);
    const sell = await addTrade(user, 'sell', 10, 130);
    const refusal = { status: 422, body: { code: 'laterSellNeedsShares', params: { id: sell.id } } };
    expect(await user.delete(`/transactions/${buy.id}`)).toMatchObject(refusal);
    expect(await user.put(`/transactions/${buy.id}`, trade('buy', 10, 100, { symbol: 'B' }))).toMatchObject(refusal);
  });

  test('deleting an account takes its transactions and unlinks its budget entries', async () => {
    await addTrade(user, 'buy', 1, 1);
    const entry = { type: 'expense', amount: 5, categoryId: 'default-food', date: '2026-01-05', accountId: 'main' };
    await succeeded(user.put('/budget-entries/lunch', entry));
    expect((await user.delete('/accounts/main?transactionCount=0')).status).toBe(409);
    expect((await user.delete('/accounts/main')).status).toBe(204);
    expect(await idsOf('/transactions')).toEqual([]);
    expect((await user.get('/budget-entries/lunch')).body).not.toHaveProperty('accountId');
  });

  test('a category in use is deleted only with another to take its entries', async () => {
    const entry = { type: 'expense', amount: 5, categoryId: 'default-food', date: '2026-01-05' };
    await succeeded(user.put('/budget-entries/lunch', entry));
    expect((await user.delete('/budget-categories/default-food')).body.code).toBe('categoryInUse');
    await succeeded(user.delete('/budget-categories/default-food?reassignTo=default-leisure'));
    expect((await user.get('/budget-entries/lunch')).body.categoryId).toBe('default-leisure');
  });

  test('the limit on transactions refuses one more, but not an edit, and a deletion makes room', async () => {
    const { id } = await addTrade(user, 'buy', 1, 1);
    const transactionCount = LIMITS.transactionsPerUser;
    await server.db.updateTable('users').set({ transactionCount }).where('id', '=', user.userId).execute();
    const refused = await user.put('/transactions/more', trade('buy', 1, 1));
    expect(refused).toMatchObject({ status: 422, body: { code: 'tooManyTransactions', params: { max: '100,000' } } });
    await succeeded(user.put(`/transactions/${id}`, trade('buy', 2, 1)));
    await succeeded(user.delete(`/transactions/${id}`));
    await succeeded(user.put('/transactions/more', trade('buy', 1, 1)));
    expect((await user.put(`/transactions/${id}`, trade('buy', 2, 1))).status).toBe(422);
  });
});

describe('lists', () => {
  const snapshot = (date: string, fields = {}) =>
    succeeded(user.put(`/snapshots/${date}`, { date, totalValue: 1, invested: 1, ...fields }));

  test('come in pages', async () => {
    await Promise.all(['a', 'b', 'c'].map((id) => addAccount(user, id)));
    expect((await user.get('/accounts?limit=2')).body).toMatchObject({ items: [{ id: 'a' }, { id: 'b' }], next: 'b' });
    expect((await user.get('/accounts?limit=2&after=b')).body).not.toHaveProperty('next');
    expect(await idsOf('/accounts?limit=2&after=b')).toEqual(['c', 'main']);
  });

  test('snapshots narrow to a range, to the last of each month, and with the one before', async () => {
    for (const day of ['01-10', '01-20', '02-03', '02-27', '03-01', '03-09']) await snapshot(`2026-${day}`);
    const range = '/snapshots?from=2026-02-01&to=2026-03-05';
    expect(await idsOf(range)).toEqual(['2026-02-03', '2026-02-27', '2026-03-01']);
    expect(await idsOf(`${range}&lastOf=month&lead=true`)).toEqual(['2026-01-20', '2026-02-27', '2026-03-01']);
    expect(await idsOf(`${range}&lastOf=month&lead=true&after=2026-02-27`)).toEqual(['2026-03-01']);
  });

  test("of one day's snapshots the latest valuation stands, not the latest upload", async () => {
    await snapshot('2026-01-10', { totalValue: 200, valuedAt: '2026-01-10T09:00:00Z' });
    const late = await snapshot('2026-01-10', { totalValue: 100, valuedAt: '2026-01-10T08:00:00Z', baseRevision: 0 });
    expect(late.totalValue).toBe('200');
    expect((await user.get('/snapshots/2026-01-10')).body.totalValue).toBe('200');
  });
});
