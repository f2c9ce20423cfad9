import { sql, type Kysely } from 'kysely';
import { isPostgres } from '../dialect';

/** Decimals, dates and instants are text: SQLite's numeric loses digits, and pg turns a date into a Date. */
export async function up(db: Kysely<unknown>): Promise<void> {
  // Byte order on both databases, whatever the locale of the PostgreSQL cluster.
  const text = isPostgres(db) ? sql`text collate "C"` : sql`text`;
  const clustered = isPostgres(db) ? sql`` : sql`without rowid`;
  const userId = sql`"userId" ${text} not null references users (id)`;
  const series = sql`"ownerId" ${text} not null, symbol ${text} not null, currency ${text} not null`;

  const statements = [
    sql`create table users (
      id ${text} primary key, email ${text} not null unique, "passwordHash" text not null,
      epoch integer not null, revision integer not null, "transactionCount" integer not null)`,

    sql`create table sessions ("tokenHash" ${text} primary key, ${userId}, "expiresAt" ${text} not null)`,
    sql`create index sessions_by_user on sessions ("userId")`,

    sql`create table attempts ("keyHash" ${text} primary key, count integer not null, "windowEndsAt" ${text} not null)`,

    sql`create table records (
      ${userId}, kind ${text} not null, id ${text} not null, revision integer not null, data text,
      symbol ${text}, "accountId" ${text}, "categoryId" ${text}, type ${text},
      primary key ("userId", kind, id))`,
    sql`create unique index records_by_revision on records ("userId", revision)`,
    sql`create index records_by_symbol on records ("userId", kind, symbol) where symbol is not null`,
    sql`create index records_by_account on records ("userId", kind, "accountId") where "accountId" is not null`,
    sql`create index records_by_category on records ("userId", kind, "categoryId") where "categoryId" is not null`,
    sql`create index records_by_type on records ("userId", kind, type) where type is not null`,

    sql`create table receipts (
      ${userId}, "editId" ${text} not null, outcome text not null, "createdAt" ${text} not null,
      primary key ("userId", "editId"))`,
    sql`create index receipts_by_age on receipts ("createdAt")`,

    sql`create table imports (
      ${userId}, id ${text} not null, "createdAt" ${text} not null, summary text not null, made text not null,
      primary key ("userId", id))`,

    sql`create table editions ("ownerId" ${text} primary key, edition text not null) ${clustered}`,

    sql`create table series (${series}, primary key ("ownerId", symbol, currency)) ${clustered}`,
    sql`create index series_of_rates on series ("ownerId", symbol) where symbol like '___/___'`,

    sql`create table closes (
      ${series}, date ${text} not null, close text not null, "adjustedThrough" text not null,
      primary key ("ownerId", symbol, currency, date)) ${clustered}`,

    sql`create table dividends (
      ${series}, "exDate" ${text} not null, "payDate" ${text}, "amountPerShare" text not null,
      "adjustedThrough" text not null,
      primary key ("ownerId", symbol, currency, "exDate")) ${clustered}`,

    sql`create table instruments (
      ${series}, name text not null, "nameKo" text, exchange text not null, "assetClass" text not null,
      "searchText" ${text} not null,
      primary key ("ownerId", symbol)) ${clustered}`,
  ];
  for (const statement of statements) await statement.execute(db);
}
