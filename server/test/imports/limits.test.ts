import { LIMITS } from '@fire/core';
import { afterEach, expect, test } from 'vitest';
import { uploadLine } from '../../src/imports/uploadLine';
import { addAccount, addTrade } from '../support';
import { importWorld, lines } from './support';

const world = importWorld();

const STATED = { ...LIMITS };
afterEach(() => void Object.assign(LIMITS, STATED));

const TRADES = lines('date,account,type,symbol,quantity,price,currency', '2024-01-05,Main,buy,ACME,10,100,USD');
const closes = (symbol: string, ...days: number[]) =>
  lines('date,symbol,close', ...days.map((day) => `2024-01-0${day},${symbol},100`));

test.each([
  [{ dryrun: 'true' }, 'dryrun'],
  [{ dry_run: '' }, 'dry_run'],
  [{ skipErrors: 'off' }, 'skipErrors'],
  [{ replace: 'never' }, 'replace'],
  [{ expectAdded: 'one' }, 'expectAdded'],
])('the mistaken option %o saves nothing', async (answers, field) => {
  for (const { status, body } of [
    await world.transactions(TRADES, answers),
    await world.market(closes('SPY', 2), answers),
  ]) {
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  expect([await world.ledger(), await world.closes('SPY')]).toEqual([[], {}]);
});

test('a switch is read in any letter case', async () => {
  await world.transactions(TRADES, { dryRun: 'TRUE' });
  expect(await world.ledger()).toEqual([]);
  await world.transactions(TRADES, { dryRun: 'False' });
  expect(await world.ledger()).toHaveLength(1);
});

test('an id that no import can have is refused as such', async () => {
  expect((await world.user.delete('/imports/%00')).status).toBe(400);
});

test('transactions above the header are listed, and titles are not', async () => {
  const file = lines('Period,2024-01-01,2024-12-31', 'when,what,type', '2023-05-01,OLD,buy', TRADES);
  const { status, body } = await world.transactions(file);
  expect([status, body.errors]).toMatchObject([422, [{ row: 3, code: 'rowAboveHeader', params: { header: 4 } }]]);
});

test("a user's closes and dividends are limited, and the same file again takes no more room", async () => {
  Object.assign(LIMITS, { marketValuesPerUser: 3 });
  const tooMany = { status: 422, body: { code: 'tooManyMarketValues', params: { max: '3' } } };
  expect(await world.market(closes('SPY', 2, 3, 4, 5), { dryRun: 'true' })).toMatchObject(tooMany);
  for (let times = 0; times < 2; times++) expect((await world.market(closes('SPY', 2, 3, 4))).status).toBe(200);
  expect(await world.market(closes('QQQ', 2))).toMatchObject(tooMany);
  expect(await world.market(lines('date,symbol,dividend', '2024-01-02,SPY,1'))).toMatchObject(tooMany);
  expect(await world.closes('QQQ')).toEqual({});
  expect((await (await world.server.signUp()).post('/imports/market', closes('QQQ', 2))).status).toBe(200);
});

test("a user's symbols are limited, priced or listed", async () => {
  Object.assign(LIMITS, { marketSymbolsPerUser: 1 });
  const listing = (symbol: string) => lines('symbol,name,currency', `${symbol},Acme,USD`);
  for (const fileOf of [listing, (symbol: string) => closes(symbol, 2)]) {
    expect((await world.market(fileOf('AAA'))).status).toBe(200);
    expect((await world.market(fileOf('BBB'))).body.code).toBe('tooManyMarketSymbols');
  }
});

test("a user's uploads are read in turn, few may wait, and another user's do not wait for them", async () => {
  const inTurn = uploadLine(10);
  const started: string[] = [];
  let fail!: (error: Error) => void;
  const first = inTurn('me', 6, () => new Promise((_, reject) => (fail = reject)));
  const second = inTurn('me', 4, async () => started.push('second'));
  await expect(inTurn('me', 1, async () => 0)).rejects.toMatchObject({ problem: { code: 'tooManyUploads' } });
  await inTurn('you', 10, async () => started.push('yours'));
  expect(started).toEqual(['yours']);

  fail(new Error('unreadable'));
  await Promise.allSettled([first, second]);
  await inTurn('me', 10, async () => started.push('third'));
  expect(started).toEqual(['yours', 'second', 'third']);
});

test('an import that edits keep overtaking is still checked against all of them', async () => {
  await addAccount(world.user, 'main', { name: 'Main' });
  await addTrade(world.user, 'buy', 3000, 1, { date: '2024-01-02' });
  const sells = Array(3000).fill('2024-01-05,Main,sell,ACME,1,1,USD');
  let isImporting = true;
  const importing = world
    .transactions(lines('date,account,type,symbol,quantity,price,currency', ...sells), { skipErrors: 'true' })
    .finally(() => (isImporting = false));
  let sold = 0;
  while (isImporting)
    sold += Number(Boolean(await addTrade(world.user, 'sell', 1, 1, { date: '2024-01-03' }).catch(() => false)));
  expect((await importing).body.added).toBe(3000 - sold);
  expect((await world.ledger()).length).toBe(3001);
});
