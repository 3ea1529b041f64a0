import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { connect } from '../db/connect.js';
import { copyTables, tablesOf } from '../db/copyTables.js';
import { migrate, versionOf } from '../db/migrate.js';
import { describeCounts, typedPath, withDatabase } from './support.js';

/** Fills a database that has no accounts from a backup of this release or an earlier one: all of it, or nothing. */
export async function restore(file) {
  const config = readConfig(process.env);
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(path.join(config.dataDir, 'restoring-'));
  let source;
  try {
    source = await openCopy(file, path.join(scratch, 'backup'));
    const counts = await withDatabase((db) =>
      db.transaction().execute((into) => fill(into, source)),
    );
    console.log(`Restored ${describeCounts(counts)}.`);
  } finally {
    await source?.destroy();
    await rm(scratch, { recursive: true });
  }
}

// It is the copy that is migrated, so the backup stays as it was.
async function openCopy(file, sqliteFile) {
  if (existsSync(`${typedPath(file)}-wal`))
    throw new Error(
      `${file} is a database in use, and part of its data is in another file. Make a backup of it, and restore that.`,
    );
  let db;
  try {
    await copyFile(typedPath(file), sqliteFile);
    db = connect({ sqliteFile });
    if (!(await versionOf(db))) throw new Error('It holds no Family Tracker data.');
    if ((await sql`pragma quick_check`.execute(db)).rows[0].quick_check !== 'ok')
      throw new Error('It is damaged.');
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw new Error(`${file} cannot be restored. ${error.message}`, { cause: error });
  }
}

async function fill(db, source) {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst())
    throw new Error(
      'This database has accounts already, and nothing was changed. Set DATA_DIR or DATABASE_URL to an empty one.',
    );
  const tables = await tablesOf(source);
  for (const table of [...tables].reverse()) await db.deleteFrom(table).execute();
  return copyTables(source, db, tables);
}
