import { setTimeout } from 'node:timers/promises';
import { blockedBy, blockedMarketReport, decimalText, disagreementOf, isSet, latestDayOnEarth } from '@fire/core';
import { planMarket, QuestionError } from '@fire/core';
import type { Answers, MarketPlan, MarketReport, Series } from '@fire/core';
import type { User } from '../auth/sessions';
import { batchesOf } from '../db/batches';
import { isPostgres } from '../db/dialect';
import { OPERATOR, type CloseRow, type Database, type DividendRow } from '../db/schema';
import { wholeDirectory } from '../market/instruments';
import { deleteCloses, storeCloses, storedCloses, storeDividends, storeInstruments } from '../market/store';
import { ownersSeenBy } from '../market/viewer';
import { readKinds } from '../records/read';
import { withUserLock } from '../records/userLock';
import type { Services } from '../services';
import { refuseOverQuota, storedCounts } from './marketQuota';
import { timeSharing } from '../timeSharing';
import { readTable } from './readTable';
import { isRefused } from './refusal';

/** The operator's file is written in turns of whole symbols, between which the running server can write. */
const ROWS_IN_TURN = 50_000;
/** SQLite has no queue for its write lock: a writer that has waited a while looks again every 100 ms. */
const BETWEEN_TURNS_MS = 110;
const CLOSES_AT_ONCE = 4000;

/** The symbols whose stored closes the file contradicts. Throws a QuestionError unless `replace` is given. */
async function contradicted(db: Database, ownerId: string, { series }: MarketPlan, answers: Answers) {
  const owners = [...new Set(ownersSeenBy(ownerId))];
  const known = await db.selectFrom('series').selectAll().where('ownerId', 'in', owners).execute();
  const keyOf = (owner: string, { symbol, currency }: Pick<Series, 'symbol' | 'currency'>) =>
    `${owner}@${symbol}@${currency}`;
  const exists = new Set(known.map((row) => keyOf(row.ownerId, row)));
  const pause = timeSharing();
  const symbols: string[] = [];
  for (const closes of series.filter(({ kind }) => kind === 'closes')) {
    const { symbol, currency } = closes;
    const stored = new Map<string, number>();
    for (const owner of owners.filter((candidate) => exists.has(keyOf(candidate, closes)))) {
      const rows = await storedCloses(db, { ownerId: owner, symbol, currency });
      for (const { date, close } of rows) stored.set(date, Number(close));
    }
    const question = stored.size > 0 && disagreementOf(closes, stored);
    if (question && !isSet(answers.replace)) throw new QuestionError(question);
    if (question) symbols.push(symbol);
    await pause();
  }
  return symbols;
}

/** Only a number with an exponent needs the slow, exact conversion. */
const plainDigits = (value: number) => (value < 1e-6 ? decimalText(value) : String(value));

function* closeRows(ownerId: string, all: readonly Series[], adjustedThrough: string): Generator<CloseRow> {
  for (const { symbol, currency, dates, values } of all) {
    for (const [index, date] of dates.entries()) {
      yield { ownerId, symbol, currency, date, close: plainDigits(values[index]!), adjustedThrough };
    }
  }
}

function dividendRows(ownerId: string, { symbol, currency, dates, values, payDates }: Series, adjustedThrough: string) {
  return dates.map((exDate, index): DividendRow => {
    const [amountPerShare, payDate = null] = [plainDigits(values[index]!), payDates?.[index]];
    return { ownerId, symbol, currency, exDate, payDate, amountPerShare, adjustedThrough };
  });
}

async function storeSeries(trx: Database, ownerId: string, series: readonly Series[], plan: MarketPlan) {
  const { adjustedThrough, report } = plan;
  const pause = timeSharing();
  const closes = series.filter(({ kind }) => kind === 'closes');
  for (const { symbol, currency } of closes) {
    if (report.replaced.includes(symbol)) await deleteCloses(trx, { ownerId, symbol, currency });
  }

  // Two writers share the rows, so that one prepares its batch while the database stores the other's.
  const batches = batchesOf(closeRows(ownerId, closes, adjustedThrough), CLOSES_AT_ONCE);
  const write = async () => {
    for (const batch of batches) await storeCloses(trx, batch).then(pause);
  };
  // Both must have stopped before a failure rolls the transaction back.
  for (const writer of await Promise.allSettled([write(), write()])) {
    if (writer.status === 'rejected') throw writer.reason;
  }

  for (const dividends of series.filter(({ kind }) => kind === 'dividends')) {
    await storeDividends(trx, dividendRows(ownerId, dividends, adjustedThrough)).then(pause);
  }
}

function* turnsOf(all: readonly Series[]): Generator<Series[]> {
  let [turn, rows]: [Series[], number] = [[], 0];
  for (const series of all) {
    if (rows >= ROWS_IN_TURN) {
      yield turn;
      [turn, rows] = [[], 0];
    }
    turn.push(series);
    rows += series.dates.length;
  }
  yield turn;
}

async function storeForEveryone(db: Database, plan: MarketPlan) {
  const turns = isPostgres(db) ? [plan.series] : [...turnsOf(plan.series)];
  for (const [index, turn] of turns.entries()) {
    if (index > 0) await setTimeout(BETWEEN_TURNS_MS);
    await db.transaction().execute(async (trx) => {
      if (index === 0) await storeInstruments(trx, OPERATOR, plan.listings);
      await storeSeries(trx, OPERATOR, turn, plan);
    });
  }
}

function storeForUser(db: Database, user: User, plan: MarketPlan) {
  return withUserLock(db, user, async ({ trx }) => {
    await storeInstruments(trx, user.id, plan.listings);
    await storeSeries(trx, user.id, plan.series, plan);
    refuseOverQuota(await storedCounts(trx, user.id));
  });
}

/** Stores a market file for one user, or without one for everyone. Nothing is written until all of it is checked. */
export async function importMarket(
  { db, now }: Services,
  bytes: Buffer,
  answers: Answers,
  user?: User,
): Promise<MarketReport> {
  const ownerId = user?.id ?? OPERATOR;
  let report: MarketReport | undefined;
  try {
    const table = await readTable(bytes, answers);
    const plan = await planMarket(table, {
      answers,
      directory: await wholeDirectory(db, ownerId),
      records: user && (await readKinds(db, user.id, ['transactions', 'own-instruments'])),
      latestDay: latestDayOnEarth(now()),
      pause: timeSharing(),
    });
    report = Object.assign(plan.report, { encoding: table.encoding });
    if (isRefused(report, answers)) return isSet(answers.dryRun) ? report : { ...report, added: 0 };
    const listings = plan.listings.length;
    if (user) refuseOverQuota({ values: report.added - listings, series: plan.series.length, listings });
    report.replaced = await contradicted(db, ownerId, plan, answers);
    if (!isSet(answers.dryRun)) await (user ? storeForUser(db, user, plan) : storeForEveryone(db, plan));
    return report;
  } catch (error) {
    if (!(error instanceof QuestionError)) throw error;
    return report ? { ...report, ...blockedBy(error), added: 0 } : blockedMarketReport(error);
  }
}
