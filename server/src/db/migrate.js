import { Migrator, sql } from 'kysely';
import * as initial from './migrations/001-initial.js';
import * as upkeepAndSos from './migrations/002-upkeep-and-sos.js';
import * as pingsByUser from './migrations/003-pings-by-user.js';
import { isPostgres } from './queries.js';

const migrations = {
  '001-initial': initial,
  '002-upkeep-and-sos': upkeepAndSos,
  '003-pings-by-user': pingsByUser,
};

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  // Kysely wraps only PostgreSQL's migrations in a transaction, though SQLite can roll back too.
  const needsTransaction = !isPostgres(db);
  if (needsTransaction) await sql`begin immediate`.execute(db);
  const { error } = await migrator.migrateToLatest();
  if (needsTransaction) await sql.raw(error ? 'rollback' : 'commit').execute(db);
  if (error) throw error;
}
