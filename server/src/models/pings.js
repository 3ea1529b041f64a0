import { DAY } from '@tracker/shared';
import { inChunks } from '../db/queries.js';

const KEPT_FOR = DAY;

/** Stores the pings and gives those that were new. */
export async function insertNewPings(db, pings, now) {
  const keyOf = ({ userId, id }) => `${userId} ${id}`;
  const rows = pings.map(({ userId, id, at, lat, lng, accuracy }) => ({
    userId,
    id,
    at,
    lat,
    lng,
    accuracy,
    expiresAt: Math.min(at, now) + KEPT_FOR,
  }));
  const inserted = await inChunks(rows, (chunk) =>
    db
      .insertInto('pings')
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .returning(['userId', 'id']),
  );
  const newKeys = new Set(inserted.map(keyOf));
  return pings.filter((ping) => newKeys.delete(keyOf(ping)));
}

export const deletePingsOf = (db, userId) =>
  db.deleteFrom('pings').where('userId', '=', userId).execute();

export const findPingsSince = (db, userId, since, limit) =>
  db
    .selectFrom('pings')
    .select(['lat', 'lng', 'accuracy', 'at'])
    .where('userId', '=', userId)
    .where('at', '>=', since)
    .orderBy('at', 'desc')
    .limit(limit)
    .execute();
