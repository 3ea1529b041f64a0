import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { LruMap } from 'toad-cache';
import { migrate } from './migrate.js';

// Long statements are big batches, which seldom repeat and would hold a lot of memory.
const STATEMENTS_KEPT = { count: 500, length: 5000 };

export const connect = ({ databaseUrl, sqliteFile }) =>
  new Kysely({ dialect: databaseUrl ? postgres(databaseUrl) : sqlite(sqliteFile) });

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

function sqlite(file) {
  if (file !== ':memory:') mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Kysely prepares every statement anew, which costs more than running most of them.
  const statements = new LruMap(STATEMENTS_KEPT.count);
  function prepare(sql) {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (sql.length <= STATEMENTS_KEPT.length) statements.set(sql, statement);
    return statement;
  }
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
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
