import { sql, type QueryExecutorProvider } from 'kysely';

import { MIGRATIONS } from '../migrations';

/**
 * Runs the migrations that the connection's schema lacks. Kysely's migrator
 * inspects every schema of the database, and fails if another is being dropped.
 */
export async function migrate(tx: QueryExecutorProvider): Promise<void> {
  await sql`
    create table if not exists migrations (
      version integer primary key,
      applied_at timestamptz not null default now()
    )`.execute(tx);
  const { rows: applied } = await sql`select from migrations`.execute(tx);
  if (applied.length > MIGRATIONS.length) {
    throw new Error(
      'A newer release of Stepoff has used this database. Run that release, or restore a backup from before it.',
    );
  }
  for (let index = applied.length; index < MIGRATIONS.length; index++) {
    await sql.raw(MIGRATIONS[index]).execute(tx);
    await sql`insert into migrations values (${index + 1})`.execute(tx);
  }
}
