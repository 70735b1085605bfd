import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { PRIMARY_KEYS, type Rows, type Table } from '../store/rows';
import type {
  Condition,
  Reader,
  Store,
  Transaction,
  Where,
} from '../store/store';

import { migrate } from './migrate';

/** `Store` gives rows their types, so the queries here can serve every table. */
type Database = Kysely<Record<string, Record<string, unknown>>>;

const CONNECTIONS = 10;
const CONNECT_WITHIN_MS = 30_000;
/** A server that vanishes in mid-transaction must not hold its locks for good. */
const IDLE_TRANSACTION_MS = 60_000;
/** Keeps a statement small enough that building it holds up no other request. */
const ROWS_PER_INSERT = 200;

function meets(column: string, condition: Condition) {
  const value = sql.ref(column);
  if (Array.isArray(condition)) {
    return sql`${value} = any(${condition})`;
  }
  if (typeof condition !== 'object') {
    return sql`${value} = ${condition}`;
  }
  return 'above' in condition
    ? sql`${value} > ${condition.above}`
    : sql`${value} < ${condition.below}`;
}

const matching = (where: object) =>
  sql<boolean>`${sql.join(
    [
      sql`true`,
      ...Object.entries(where).map(([column, condition]) =>
        meets(column, condition as Condition),
      ),
    ],
    sql` and `,
  )}`;

/** Lists and objects go into `json` columns. */
const columnsOf = (row: object) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]: [string, unknown]) => [
      column,
      typeof value === 'object' && value ? JSON.stringify(value) : value,
    ]),
  );

const readerOn = (db: Database): Reader => ({
  find: <T extends Table>(table: T, where: Where<T>) =>
    db
      .selectFrom<string>(table)
      .selectAll()
      .where(matching(where))
      .execute() as Promise<Rows[T][]>,
});

const transactionOn = (db: Database): Transaction => ({
  ...readerOn(db),
  async lock(...names) {
    for (const name of names.sort()) {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
        db,
      );
    }
  },
  async put(table, rows) {
    for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
      const replacement = Object.fromEntries(
        Object.keys(rows[0]).map(name => [name, sql.ref(`excluded.${name}`)]),
      );
      await db
        .insertInto<string>(table)
        .values(rows.slice(from, from + ROWS_PER_INSERT).map(columnsOf))
        .onConflict(conflict =>
          conflict.columns(PRIMARY_KEYS[table]).doUpdateSet(replacement),
        )
        .execute();
    }
  },
  async update(table: string, where, changes) {
    await db
      .updateTable(table)
      .set(columnsOf(changes))
      .where(matching(where))
      .execute();
  },
  async remove(table: string, where) {
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where(matching(where))
      .executeTakeFirstOrThrow();
    return Number(numDeletedRows);
  },
});

function openPool(connectionString: string): Pool {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, text =>
    new Date(text).toISOString(),
  );
  const pool = new Pool({
    connectionString,
    types: parsers,
    max: CONNECTIONS,
    min: CONNECTIONS,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
  });
  // A dropped connection fails its own query and is replaced. Unheard, its event would end the process.
  const ignore = () => {};
  return pool
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
}

/** Connects, and brings the database up to this release. */
export async function openPostgresStore(url: string): Promise<Store> {
  const db: Database = new Kysely({
    dialect: new PostgresDialect({ pool: openPool(url) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await db.transaction().execute(async tx => {
      await transactionOn(tx).lock('migrations');
      await migrate(tx);
    });
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return {
    ...readerOn(db),
    transaction: work =>
      db.transaction().execute(tx => work(transactionOn(tx))),
    close: () => db.destroy(),
  };
}
