import { inChunks, isPostgres, rowsById } from '../db/queries.js';

export const { insert: insertSession, remove: deleteSession } = rowsById('sessions');

export const findSessions = (db, tokenHashes, now) =>
  inChunks(tokenHashes, (chunk) =>
    db
      .selectFrom('sessions')
      .selectAll()
      .where('tokenHash', 'in', chunk)
      .where('expiresAt', '>', now),
  );

/** They cannot be ended before the transaction is, so rows may refer to them. */
export const findSessionsOf = (db, userIds) =>
  inChunks(userIds, (chunk) =>
    db
      .selectFrom('sessions')
      .select(['id', 'userId'])
      .where('userId', 'in', chunk)
      .$if(isPostgres(db), (query) => query.forKeyShare()),
  );

export const extendSession = (db, id, expiresAt) =>
  db.updateTable('sessions').set({ expiresAt }).where('id', '=', id).execute();
