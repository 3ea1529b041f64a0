import { existsSync } from 'node:fs';
import { chmod, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { connect } from '../db/connect.js';
import { copyTables, tablesOf } from '../db/copyTables.js';
import { migrate, versionOf } from '../db/migrate.js';
import { isPostgres } from '../db/queries.js';
import { describeCounts, typedPath } from './support.js';

/** A backup is one SQLite file, whichever the database is. The database is only read, and not migrated. */
export async function backup(file) {
  const target = typedPath(file);
  const config = readConfig(process.env);
  if (existsSync(target)) throw new Error(`${file} exists already. Give a new name.`);
  if (!existsSync(path.dirname(target)))
    throw new Error(`There is no folder ${path.dirname(target)}.`);
  if (!config.databaseUrl && !existsSync(config.sqliteFile))
    throw new Error(`DATA_DIR: there is no database in ${config.dataDir}.`);

  // Made beside its place, so that half a backup never has a whole one's name.
  const scratch = await mkdtemp(`${target}.partial-`);
  const sqliteFile = path.join(scratch, 'backup');
  const [source, copy] = [connect(config), connect({ sqliteFile })];
  try {
    const counts = await inSnapshot(source, async (snapshot) => {
      const version = await versionOf(snapshot);
      if (!version) throw new Error('That database holds no Family Tracker data.');
      await migrate(copy, version);
      const tables = await tablesOf(copy);
      return copy.transaction().execute((into) => copyTables(snapshot, into, tables));
    });
    await sql`pragma journal_mode = delete`.execute(copy);
    await chmod(sqliteFile, 0o600);
    await rename(sqliteFile, target);
    console.log(`Backed up ${describeCounts(counts)} to ${file}.`);
  } finally {
    await Promise.all([source.destroy(), copy.destroy()]);
    await rm(scratch, { recursive: true });
  }
}

/** Reads the database as of one moment, while a server goes on writing to it. */
const inSnapshot = (db, work) =>
  db.connection().execute(async (connection) => {
    await sql
      .raw(isPostgres(db) ? 'begin isolation level repeatable read read only' : 'begin deferred')
      .execute(connection);
    return work(connection).finally(() => sql`rollback`.execute(connection));
  });
