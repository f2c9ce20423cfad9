import { expect, test } from 'vitest';
import { succeeded } from '../support';
import { importWorld, lines } from './support';

const world = importWorld();
const DAY = { date: '2026-01-05' };
const HEADER = 'Account,Ticker,Shares,Avg cost,Current price,Market value';
const SHEET = lines(HEADER, 'Main,VTI,120,210.50,290.10,34812', 'Main,Cash,,,,5000', 'Total,,,,,39812');

const portfolio = async () => (await world.user.get('/portfolio')).body;
const codes = ({ body }) => body.errors.map(({ code }) => code);

test('a list of holdings asks for its day, and becomes opening positions, prices and cash', async () => {
  expect(codes(await world.transactions(SHEET))).toEqual(['whichDayOfHoldings']);
  await succeeded(world.transactions(SHEET, DAY));
  expect(await world.ledger()).toMatchObject([
    { type: 'buy', opening: true, ...DAY },
    { type: 'deposit', quantity: '5000', currency: 'USD' },
  ]);
  expect((await portfolio()).holdings).toMatchObject([{ avgCost: '210.5', value: '34812', priceDate: DAY.date }]);
});

test.each([
  ['계좌,종목명,종목코드,보유수량,평균단가,현재가,평가금액', 'Main,삼성전자,005930,100,"70,000","80,000","8,000,000"'],
  ['계좌,구분,종목명,수량,매입금액,현재가', 'Main,국내주식,삼성전자,100,7000000,80000'],
  ['Account,Symbol,Quantity,Price,Cost basis', 'Main,005930,100,80000,7000000'],
])('%s tells the cost from the price of the day', async (header, row) => {
  await succeeded(world.transactions(lines(header, row), DAY));
  expect((await portfolio()).holdings).toMatchObject([{ symbol: '005930', avgCost: '70000', price: '80000' }]);
});

test('with no cost, it asks which column has it', async () => {
  const { body } = await world.transactions(lines('Account,Symbol,Quantity,Price', 'Main,SPY,1,470'), DAY);
  expect(body.questions).toMatchObject([{ option: 'column.price' }]);
});

test('a list of balances becomes cash, and a debt negative cash', async () => {
  await succeeded(world.transactions(lines('계좌,잔액(만원)', '은행,3000', '대출,-1000'), DAY));
  expect((await portfolio()).netWorth).toBe('20000000');
});

test('dollars whose value is given in won stay dollars', async () => {
  const file = lines('계좌,종목명,수량,평균단가,평가금액', '은행,예수금(USD),1000,1300,1400000');
  await succeeded(world.transactions(file, DAY));
  expect(await world.ledger()).toMatchObject([{ quantity: '1000', currency: 'USD' }]);
});

test.each([
  [',,,,,34812', []],
  ['Net worth,,,,,34812', []],
  ['총자산,,,,,34812', []],
  ['Main,Cash,1,5000,5000,5000', ['5000']],
  ['Main,Cash & Cash Investments,--,--,--,$5000', ['5000']],
])('below the shares, %s is cash of %j', async (row, cash) => {
  await succeeded(world.transactions(lines(HEADER, 'Main,VTI,120,210.50,290.10,34812', row), DAY));
  expect((await world.ledger()).slice(1).map(({ quantity }) => quantity)).toEqual(cash);
});

test.each([
  [HEADER, 'Everything,,,,,34812', 'holdingNotNamed'],
  ['계좌,종목코드,수량,평균단가($),현재가(원)', 'Main,AAPL,10,150,280000', 'rowMixesCurrencies'],
  ['Account,Ticker,Shares,Cost basis,Price', 'Main,VTI,120,210.50,290.10', 'whichCost'],
])('%s / %s is not guessed at', async (header, row, code) => {
  expect(codes(await world.transactions(lines(header, row), DAY))).toEqual([code]);
});

test.each([
  ['Cost basis (per share),Type', '210.50,Cash', {}],
  ['Cost basis', '210.50', { cost: 'perShare' }],
])('under %s, %s is the cost of one share', async (names, cells, answers) => {
  const file = lines(`Account,Ticker,Shares,${names}`, `Main,VTI,120,${cells}`);
  await succeeded(world.transactions(file, { ...DAY, ...answers }));
  expect((await portfolio()).holdings).toMatchObject([{ quantity: '120', avgCost: '210.5' }]);
});

test('the same list adds nothing, and a later one is not added on top', async () => {
  await succeeded(world.transactions(SHEET, DAY));
  expect(await succeeded(world.transactions(SHEET, DAY))).toMatchObject({ added: 0, duplicates: 2 });
  expect(codes(await world.transactions(SHEET, { date: '2026-02-05' }))).toEqual(['alreadyHeld', 'alreadyHeld']);
});

test.each([
  ['When,What,Symbol,Quantity,Price', '5 Jan 2024,got,SPY,1,470'],
  ['Type,Symbol,Quantity,Price', 'sell,SPY,1,470'],
])('trades under %s are not taken for holdings', async (header, row) => {
  expect((await world.transactions(lines(header, row), DAY)).body.questions).toMatchObject([{ option: 'column.date' }]);
});
