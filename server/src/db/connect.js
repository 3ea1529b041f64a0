import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';
import { sqliteDialect } from './sqlite.js';

export const connect = ({ databaseUrl, sqliteFile }) =>
  new Kysely({ dialect: databaseUrl ? postgres(databaseUrl) : sqliteDialect(sqliteFile) });

/** Opens the database that the settings name, and brings it up to date. */
export async function openDatabase(config) {
  const db = connect(config);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

function postgres(connectionString) {
  // Instants are stored as epoch milliseconds, which a JavaScript number holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000 });
  // A dropped connection fails the query that meets it; unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
