import { LIMITS } from '@fire/core';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { importWorld, lines } from './support';

const world = importWorld();

const HEADER = 'date,account,type,symbol,quantity,price,fee';
const ROWS = ['2024-01-05,연금 계좌,buy,005930,10,70000,15', '2024-01-25,연금 계좌,buy,SPY,1.5,1259.59,0.25'];
const CLEAN = lines(HEADER, ...ROWS);
const EXPECTED = [
  {
    account: '연금 계좌',
    date: '2024-01-05',
    type: 'buy',
    symbol: '005930',
    assetClass: 'domestic_stock',
    quantity: '10',
    price: '70000',
    fee: '15',
    currency: 'KRW',
  },
  {
    account: '연금 계좌',
    date: '2024-01-25',
    type: 'buy',
    symbol: 'SPY',
    assetClass: 'etf',
    quantity: '1.5',
    price: '1259.59',
    fee: '0.25',
    currency: 'USD',
  },
];
const KOREAN = lines(
  '날짜\t계좌\t구분\t종목코드\t수량\t단가\t수수료',
  '2024. 1. 5.\t연금 계좌\t매수\t5930\t10\t70,000\t15',
  '2024. 1. 25.\t연금 계좌\t매수\tspy\t1.5\t$1,259.59\t$0.25',
);

const day = (text: string) => ({ value: new Date(text), format: 'yyyy-mm-dd' });
const SHEET = [
  ['My trades'],
  [],
  HEADER.split(','),
  [day('2024-01-05'), '연금 계좌', 'buy', 5930, 10, 70000, 15],
  [day('2024-01-25'), '연금 계좌', 'buy', 'SPY', 1.5, 1259.59, 0.25],
];
const workbook = (sheets: Record<string, any[]>) =>
  writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

describe('a file as people save it gives the same result as a clean one', () => {
  test.each<[string, string | Buffer]>([
    ['clean', CLEAN],
    ['a BOM and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['mixed line ends', `${HEADER}\r\n${ROWS[0]}\r${ROWS[1]}`],
    [
      'semicolons and decimal commas under a title',
      `Trades, 2024\n\n${CLEAN.replaceAll(',', ';').replaceAll('.', ',')}`,
    ],
    ['other letter case and spaces', CLEAN.toUpperCase().replaceAll(',', ' , ')],
    [
      'titles, blank rows, units and a total',
      lines('sep=,', '# Exported', HEADER, ',,,,-,$,$', ROWS[0], ',,,', ROWS[1], 'Total,,,,11.5,,15.25'),
    ],
    [
      'newest first, day first',
      lines(HEADER, ROWS[1].replace('2024-01-25', '25/01/2024'), ROWS[0].replace('2024-01-05', '05/01/2024')),
    ],
    ['no-break spaces and protected zeros', CLEAN.replace(' ', '\u00a0').replace('005930', '="005930"')],
    ['names instead of codes', CLEAN.replace('symbol', '종목명').replace('005930', '삼성전자')],
    ['pasted Korean cells', KOREAN],
    ['CP949', iconv.encode(KOREAN, 'cp949')],
    ['UTF-16', iconv.encode(KOREAN, 'utf-16le', { addBOM: true })],
    ['big-endian UTF-16', iconv.encode(KOREAN, 'utf-16be', { addBOM: true })],
  ])('%s', async (_, file) => {
    expect((await world.transactions(file)).body).toMatchObject({ added: 2, errors: [] });
    expect(await world.ledger()).toEqual(EXPECTED);
  });

  test('a workbook, whose sheet is asked for where it has several', async () => {
    const { body } = await world.transactions(await workbook({ Notes: [['a', 'b']], Trades: SHEET }));
    expect(body.questions).toMatchObject([{ option: 'sheet', choices: [{ value: 'Notes' }, { value: 'Trades' }] }]);
    await world.transactions(await workbook({ Notes: [['a', 'b']], Trades: SHEET }), { sheet: 'Trades' });
    expect(await world.ledger()).toEqual(EXPECTED);
    expect((await world.transactions(await workbook({ Trades: SHEET }))).body).toMatchObject({
      added: 0,
      duplicates: 2,
    });
  });

  test.each(['application/x-www-form-urlencoded', 'application/json', 'text/csv; charset=utf-8'])(
    'sent as %s',
    async (type) => {
      expect((await world.user.send('POST', '/imports/transactions', CLEAN, { 'content-type': type })).body.added).toBe(
        2,
      );
    },
  );

  test('quoted line breaks and wide letters survive the pieces that a long file is read in', async () => {
    const rows = Array.from(
      { length: 3000 },
      (_, index) => `2024-01-05,A,buy,SPY,1,1,0,"메모 ${index}\r\n둘째, ""줄"""`,
    );
    const { body } = await world.transactions([`${HEADER},note`, ...rows].join('\r\n'), { dryRun: true });
    expect(body.rows.map(({ row, note }) => [row, note])).toEqual(
      rows.map((_, index) => [index + 2, `메모 ${index}\n둘째, "줄"`]),
    );
  });
});

test('an encoding that shows itself only late in a file is asked for, never garbled', async () => {
  const file = iconv.encode(lines(HEADER, ...Array(8000).fill('2024-01-05,Main,buy,SPY,1,1,0'), ROWS[0]), 'cp949');
  expect((await world.transactions(file)).body).toMatchObject({ code: 'whichEncoding', errors: [{ row: 8002 }] });
  expect((await world.transactions(file, { encoding: 'cp949', dryRun: true })).body.newAccounts).toEqual([
    'Main',
    '연금 계좌',
  ]);
});

describe('a file that cannot be read is refused with its cause, and nothing is saved', () => {
  const refusal = async (file: string | Buffer, answers = {}) => {
    const { status, body } = await world.transactions(file, answers);
    expect(await world.ledger()).toEqual([]);
    return `${status} ${body.message}`;
  };

  test.each([
    ['empty', '', '422 The file has no rows to import.'],
    ['only a header', lines(HEADER), '422 The file has no rows to import.'],
    ['a PDF', '%PDF-1.4\n', /^422 This is not a CSV/],
    ['a broken workbook', 'PK\x03\x04 and then nothing', /^422 This workbook cannot be read/],
    [
      'an open quote',
      lines(`${HEADER},note`, ROWS[0], `${ROWS[1]},"oops`, ROWS[0]),
      /^422 Row 3 has a cell that begins with a quotation mark/,
    ],
    [
      'a quote that would swallow rows',
      lines(`${HEADER},note`, `${ROWS[0]},"Big" day`, `${ROWS[1]},"x"`),
      /^422 Row 2 has a cell/,
    ],
    ['an endless row', `${HEADER}\n"${'x'.repeat(1e6)}`, /^422 Row 2 is too long/],
    [
      'an unquoted thousands comma',
      lines(HEADER, '2024-01-05,A,buy,SPY,1,1,259.59,0.25'),
      /Row 2: This row has more cells/,
    ],
  ])('%s', async (_, file, message) => expect(await refusal(file)).toMatch(message));

  test('an unknown answer', async () =>
    expect(await refusal(CLEAN, { encoding: 'klingon' })).toMatch(/^400 encoding: /));

  test('past a limit', async () => {
    expect(await refusal(Buffer.alloc(LIMITS.uploadBytes + 1, 'a'))).toMatch(/^413 .* 20 MB/);
    expect(await refusal(`${HEADER}\n${`${ROWS[0]}\n`.repeat(100_001)}`)).toMatch(/^422 .* 100,000 transactions/);
    const parts = {
      ...unzipSync(await workbook({ Trades: SHEET })),
      'xl/padding.xml': strToU8(' '.repeat(LIMITS.unpackedBytes)),
    };
    expect(await refusal(Buffer.from(zipSync(parts, { level: 1 })))).toMatch(/^422 .* 100 MB/);
  });
});
