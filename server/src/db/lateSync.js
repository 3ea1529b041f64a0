import { open } from 'node:fs/promises';
import { sql } from 'kysely';
import { inTransactionOf } from './transactions.js';

/**
 * Splits a commit in two for batches: `transaction(work)` writes SQLite's log, and `synced()` puts it
 * on disk from another thread, while the next batch is worked on. Nothing may be answered before that.
 */
export async function openLateSync({ databaseUrl, sqliteFile }, db) {
  if (databaseUrl || sqliteFile === ':memory:')
    return { transaction: inTransactionOf(db), synced: async () => {}, close: async () => {} };

  const log = await open(`${sqliteFile}-wal`, 'r+');
  return {
    transaction: (work) =>
      db.connection().execute(async (connection) => {
        await sql`pragma synchronous = NORMAL`.execute(connection);
        return inTransactionOf(connection)(work).finally(() =>
          sql`pragma synchronous = FULL`.execute(connection),
        );
      }),
    synced: () => log.datasync(),
    close: () => log.close(),
  };
}
