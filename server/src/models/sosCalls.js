import { DAY } from '@tracker/shared';
import { inChunks, insertRows, rowCodec, rowsById } from '../db/queries.js';

const KEPT_FOR = 30 * DAY;
const codec = rowCodec({ json: ['places'] });
const calls = rowsById('sosCalls', codec);

export const { find: findSosCall, update: updateSosCall } = calls;

export async function insertSosCall(db, call, watcherIds, now) {
  await calls.insert(db, { ...call, expiresAt: now + KEPT_FOR });
  await insertRows(
    db,
    'sosWatchers',
    watcherIds.map((userId) => ({ sosId: call.id, userId })),
  );
}

const open = (db) =>
  db.selectFrom('sosCalls').selectAll().where('state', '=', 'open').orderBy('at');

export const findOpenCallsBy = async (db, userId) =>
  (await open(db).where('userId', '=', userId).execute()).map(codec.fromRow);

export const findOpenCallsTo = async (db, userId) =>
  (
    await open(db)
      .where('id', 'in', db.selectFrom('sosWatchers').select('sosId').where('userId', '=', userId))
      .execute()
  ).map(codec.fromRow);

/** Those who were told of these calls, with their names. */
export const findSosWatchers = (db, sosIds) =>
  inChunks(sosIds, (chunk) =>
    db
      .selectFrom('sosWatchers')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'answeredAt', 'displayName'])
      .where('sosId', 'in', chunk)
      .orderBy('displayName'),
  );

export const noteSosAnswer = (db, sosIds, userId, answeredAt) =>
  db
    .updateTable('sosWatchers')
    .set({ answeredAt })
    .where('sosId', 'in', sosIds)
    .where('userId', '=', userId)
    .execute();
