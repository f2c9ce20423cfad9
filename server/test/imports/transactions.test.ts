import { describe, expect, test } from 'vitest';
import { addAccount, addTrade, succeeded } from '../support';
import { importWorld, lines, recordsOf } from './support';

const world = importWorld();

const file = (...rows: string[]) => lines('date,account,type,symbol,quantity,price,fee,currency,ratio', ...rows);
const BUY = '2024-01-05,Main,buy,ACME,10,100,0,USD';
const SELL = '2024-01-05,Main,sell,ACME,10,130,0,USD';
const REBUY = '2024-01-05,Main,buy,ACME,10,120,0,USD';
const causes = ({ errors }) => errors.map(({ row, code, fields }) => `${row} ${fields ? Object.keys(fields) : code}`);
const holding = async () => (await world.user.get('/portfolio')).body.holdings[0];

describe('all or nothing', () => {
  const MIXED = file(
    BUY,
    '2024-02-30,Main,buy,ACME,1,1,0,USD',
    '2024-03-01,Main,sell,ACME,11,1,0,USD',
    '2099-01-01,Main,buy,ACME,1,1,0,USD',
    '#VALUE!,Main,buy,ACME,1,1,0,USD',
    '2024-03-01,Main,buy,ACME,-1,1,0,USD',
    '2024-03-02,Main,buy,ACME,1,1,0,KRW',
    `2024-03-02,${'x'.repeat(41)},buy,ACME,1,1,0,USD`,
  );

  test('one bad row saves nothing, and every bad row is named', async () => {
    const { status, body } = await world.transactions(MIXED);
    expect([status, body.added]).toEqual([422, 0]);
    expect(causes(body)).toEqual([
      '3 date',
      '4 soldBeforeBought',
      '5 date',
      '6 date',
      '7 quantity',
      '8 symbolCurrencyDiffers',
      '9 account',
    ]);
    expect([await world.ledger(), await recordsOf(world.user, 'accounts')]).toEqual([[], []]);
  });

  test('skipping saves just what the preview showed', async () => {
    const preview = await succeeded(world.transactions(MIXED, { dryRun: true, skipErrors: true }));
    expect(await world.ledger()).toEqual([]);
    expect((await succeeded(world.transactions(MIXED, { skipErrors: true }))).errors).toEqual(preview.errors);
    expect(await world.ledger()).toEqual(preview.rows.map(({ id, row, accountId, createdAt, ...fields }) => fields));
  });

  test.each(['dryRun', 'dryRun=', 'dryRun=1', 'dryRun=true'])('?%s saves nothing', async (query) => {
    expect((await world.user.post(`/imports/transactions?${query}`, file(BUY))).body.added).toBe(1);
    expect(await world.ledger()).toEqual([]);
  });

  test('a preview that the records have outrun is not saved', async () => {
    await world.transactions(file(BUY));
    expect((await world.transactions(file(BUY, REBUY), { expectAdded: 2 })).body.code).toBe('previewOutdated');
    expect(await world.ledger()).toHaveLength(1);
  });

  test('a row cannot take the shares that a stored sell needs, nor enter an archived account', async () => {
    await world.transactions(file(BUY, '2024-06-01,Main,sell,ACME,10,1,0,USD'));
    await addAccount(world.user, 'Old', { archived: true });
    const { body } = await world.transactions(
      file(
        '2024-02-01,Main,sell,ACME,1,1,0,USD',
        '2024-03-01,,split,ACME,,,,,1-for-2',
        '2024-03-01,Old,buy,ACME,1,1,0,USD',
      ),
    );
    expect(causes(body)).toEqual(['2 laterSellNeedsShares', '3 laterSellNeedsShares', '4 accountArchived']);
  });
});

describe('repeats', () => {
  test('two identical trades both count, and a second import adds only the surplus', async () => {
    expect((await world.transactions(file(BUY, BUY))).body).toMatchObject({ added: 2, duplicates: 0 });
    expect((await world.transactions(file(BUY, BUY.replace('100', '100.00')))).body).toMatchObject({
      added: 0,
      duplicates: 2,
    });
    expect((await world.transactions(file(BUY, BUY, BUY.replace('Main', 'MAIN')))).body).toMatchObject({
      added: 1,
      duplicates: 2,
    });
  });

  test.each(['MAIN', 'Ｍａｉｎ'])('%s names the account Main', async (name) => {
    await succeeded(world.transactions(file(BUY)));
    expect((await succeeded(world.transactions(file(BUY.replace('Main', name))))).duplicates).toBe(1);
    expect(await recordsOf(world.user, 'accounts')).toHaveLength(1);
  });

  test('a retry gets the first answer', async () => {
    const first = await succeeded(world.transactions(file(BUY), { importId: 'one', expectAdded: 1 }));
    expect(await succeeded(world.transactions(file(BUY), { importId: 'one', expectAdded: 1 }))).toEqual(first);
    expect(await world.ledger()).toHaveLength(1);
  });

  test('one file sent three times at once is saved once', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => succeeded(world.transactions(file(BUY, SELL)))));
    expect(answers.map(({ added }) => added).sort()).toEqual([0, 0, 2]);
    expect(await recordsOf(world.user, 'accounts')).toHaveLength(1);
  });

  test('a split that two accounts report is one split', async () => {
    const split = (account: string) => `2024-02-01,${account},split,ACME,,,,,2:1`;
    expect((await world.transactions(file(BUY, split('Main'), split('Other')))).body).toMatchObject({
      added: 2,
      duplicates: 1,
    });
    expect((await holding()).quantity).toBe('20');
  });
});

describe('the order within a day', () => {
  const EARLIER = BUY.replace('01-05', '01-02');
  const SOLD_THEN_BOUGHT = { realisedPL: '300', avgCost: '120' };

  test.each([
    ['oldest first', [EARLIER, SELL, REBUY], {}],
    ['newest first', [REBUY, SELL, EARLIER], {}],
    [
      'newest first by the times',
      [REBUY.replace('-05', '-05 15:00'), SELL.replace('-05', '-05 11:00'), BUY.replace('-05', '-05 09:00')],
      {},
    ],
    ['newest first as the user says', [REBUY, SELL, BUY], { order: 'newestFirst' }],
  ])('is kept %s', async (_, rows, answers) => {
    await succeeded(world.transactions(file(...rows), answers));
    expect(await holding()).toMatchObject(SOLD_THEN_BOUGHT);
  });

  test('is kept for a row that was skipped and is corrected later', async () => {
    await world.transactions(file(BUY, SELL.replace('130', 'oops'), REBUY), { skipErrors: true });
    world.server.clock.advance(60_000);
    expect((await world.transactions(file(BUY, SELL, REBUY))).body.added).toBe(1);
    expect(await holding()).toMatchObject(SOLD_THEN_BOUGHT);
  });
});

describe('what is ambiguous is asked, and the refusal names the option', () => {
  const short = (row: string) => lines('date,account,type,symbol,quantity,price', row);
  test.each([
    ['dateOrder', 'dmy', short('01/02/2024,A,buy,SPY,1,1'), { date: '2024-02-01' }],
    ['decimal', 'comma', short('2024-01-05,A,buy,SPY,1,1.234').replaceAll(',', ';'), { price: '1234' }],
    [
      'decimal',
      'comma',
      lines('날짜;계좌;구분;종목코드;수량;단가', '2024-01-05;A;매수;005930;1;31.990'),
      { price: '31990' },
    ],
    ['symbol.BTC', 'BTC-USD', short('2024-01-05,A,buy,btc,0.12345678,1'), { symbol: 'BTC-USD', assetClass: 'crypto' }],
    ['symbol.9999', '009999', short('2024-01-05,A,buy,9999,1,1'), { symbol: '009999', currency: 'KRW' }],
    ['currency.ACME', 'eur', short('2024-01-05,A,buy,ACME,1,1'), { currency: 'EUR' }],
    ['cash.a', 'KRW', short('2024-01-05,A,deposit,,5000,'), { currency: 'KRW', quantity: '5000', price: '1' }],
    ['account', 'ISA', short('2024-01-05,,buy,SPY,1,1'), { account: 'ISA' }],
    ['type.got', 'opening', short('2024-01-05,A,Got,SPY,1,1'), { type: 'buy', opening: true }],
    ['column.date', '1', short('2024-01-05,A,buy,SPY,1,1').replace('date', 'when'), { date: '2024-01-05' }],
    ['column.price', 'paid', short('2024-01-05,A,buy,SPY,1,7').replace('price', 'paid'), { price: '7' }],
  ])('%s', async (option, answer, text, expected) => {
    const { status, body } = await world.transactions(text);
    expect([status, body.questions.map((question) => question.option)]).toEqual([422, [option]]);
    expect(body.errors[0].message).toContain(`${option}=`);
    await succeeded(world.transactions(text, { [option]: answer }));
    expect(await world.ledger()).toMatchObject([expected]);
  });

  test('which of two accounts with one name', async () => {
    await addAccount(world.user, 'first', { name: 'Main' });
    await addAccount(world.user, 'second', { name: 'Main' });
    expect((await world.transactions(file(BUY))).body.questions).toMatchObject([{ option: 'account.main' }]);
    await world.transactions(file(BUY), { 'account.main': 'second' });
    expect(await recordsOf(world.user, 'transactions')).toMatchObject([{ accountId: 'second' }]);
  });

  test('a file with no header at all is mapped by number', async () => {
    const answers = {
      account: 'A',
      type: 'trade',
      'column.date': 1,
      'column.symbol': 2,
      'column.quantity': 3,
      'column.price': 4,
    };
    await succeeded(world.transactions(lines('2024-01-05,SPY,5,470', '2024-01-08,SPY,-2,480'), answers));
    expect((await world.ledger()).map(({ type, quantity }) => `${type} ${quantity}`)).toEqual(['buy 5', 'sell 2']);
  });
});

describe("a broker's statement", () => {
  const STATEMENT = lines(
    '"Activity for account 1"',
    'Date,Action,Symbol,Description,Quantity,Price,Fees & Comm,Amount',
    '03/20/2024,Margin Interest,,,,,,-$2.00',
    '03/18/2024,Stock Merger,ACME,,5,,,',
    '03/15/2024,Buy,SPY 240321C00400000,,1,$2.00,,-$200.00',
    '03/14/2024 as of 03/13/2024,Stock Split,ACME,,30,,,',
    '02/20/2024,Cash Dividend,ACME,,,,,$12.50',
    '02/13/2024,Buy,ACME,,10,"$1,000.00",$1.00,"-$10,001.00"',
    '02/01/2024,Wire Received,,,,,,"$20,000.00"',
    'Transactions Total,,,,,,,"$9,809.50"',
  );

  test('lists what it cannot take, and offers the ratio that the added shares imply', async () => {
    const { body } = await world.transactions(STATEMENT, { account: 'Broker' });
    expect(causes(body)).toEqual([
      '3 whichType',
      '4 corporateActionNotSupported',
      '5 optionsNotSupported',
      '6 whichRatio',
    ]);
    expect(body.ignored).toMatchObject([{ row: 10, code: 'rowIsTotal' }]);
    expect(body.questions.at(-1)).toMatchObject({ option: 'ratio.ACME@2024-03-14', choices: [{ value: '4-for-1' }] });
  });

  test('is saved with the answers, a dividend as 1 × its amount', async () => {
    const answers = { account: 'Broker', 'type.margininterest': 'transfer', 'ratio.ACME@2024-03-14': '4:1' };
    await succeeded(world.transactions(STATEMENT, { ...answers, settlesCash: true, skipErrors: true }));
    const { holdings, cash } = await succeeded(world.user.get('/portfolio'));
    expect(holdings).toMatchObject([{ quantity: '40', avgCost: '250.025', dividends: '12.5' }]);
    expect(cash).toEqual([{ account: 'Broker', currency: 'USD', balance: '10009.5' }]);
    expect((await world.ledger()).at(-1)).toMatchObject({ type: 'withdraw', note: 'Margin Interest' });
  });

  test('does not repeat a split that is recorded a few days apart', async () => {
    await world.transactions(file('2024-03-11,,split,ACME,,,,,4-for-1'));
    expect(causes((await world.transactions(STATEMENT, { account: 'Broker' })).body)).toContain('6 splitNearby');
  });

  test('adds tax to the fee, and takes a net dividend as net', async () => {
    const text = lines(
      '거래일자,거래구분,종목코드,수량,단가,수수료,제세금,정산금액',
      '2024-01-05,매수,A005930,2,"70,000",20,5,',
      '2024-04-19,배당금입금,A005930,,,,110,612',
    );
    await succeeded(world.transactions(text, { account: '증권' }));
    expect(await world.ledger()).toMatchObject([{ fee: '25' }, { quantity: '1', price: '722', fee: '110' }]);
  });

  test('never takes a dollar price for a won one', async () => {
    const { body } = await world.transactions(lines('date,type,symbol,quantity,price', '2024-01-05,buy,005930,1,$55'), {
      account: 'A',
    });
    expect(causes(body)).toEqual(['2 currencyContradicted']);
  });
});

describe('undo', () => {
  const undo = (id: string) => world.user.delete(`/imports/${id}`);

  test('removes the rows and the accounts that hold nothing else, and the file can come in again', async () => {
    const text = file(BUY, BUY.replace('Main', 'Kept'));
    const { importId } = await succeeded(world.transactions(text, { fileName: 'a.csv' }));
    expect((await world.user.get('/imports')).body.items).toMatchObject([
      { id: importId, fileName: 'a.csv', added: 2 },
    ]);
    const kept = (await recordsOf(world.user, 'accounts')).find(({ name }) => name === 'Kept');
    await addTrade(world.user, 'buy', 1, 1, { accountId: kept.id });

    expect((await undo(importId)).body).toEqual({ removed: 2 });
    expect(await recordsOf(world.user, 'accounts')).toEqual([kept]);
    expect(await world.ledger()).toMatchObject([{ quantity: '1' }]);
    expect((await undo(importId)).body.code).toBe('importMissing');
    expect((await world.transactions(text)).body.added).toBe(2);
  });

  test('is refused, naming the sell, where a later one needs the shares', async () => {
    const { importId } = await succeeded(world.transactions(file(BUY)));
    await world.transactions(file(SELL.replace('01-05', '06-03')));
    expect((await undo(importId)).body.message).toContain('the sell of 10 ACME on 2024-06-03');
    expect(await world.ledger()).toHaveLength(2);
  });

  test("cannot see or reach another user's import", async () => {
    const { importId } = await succeeded(world.transactions(file(BUY)));
    const other = await world.server.signUp();
    expect((await other.get('/imports')).body.items).toEqual([]);
    expect((await other.delete(`/imports/${importId}`)).body.code).toBe('importMissing');
    expect(await world.ledger()).toHaveLength(1);
  });
});
