import { mapPage, pageOf } from '../db/paging.js';
import { rowCodec, rowsById } from '../db/queries.js';
import { addToTotals, matchingTrips } from './tripTotals.js';

const codec = rowCodec({ flags: ['isTypedIn'] });
const trips = rowsById('trips', codec);

// Write a user's trips only while holding that user's lock, which also guards their totals.

export const findTrip = trips.find;

export const findPackedRoute = async (db, tripId) =>
  (
    await db
      .selectFrom('tripRoutes')
      .select('points')
      .where('tripId', '=', tripId)
      .executeTakeFirst()
  )?.points ?? '[]';

export async function insertTrip(db, trip, packedRoute) {
  await trips.insert(db, trip);
  await db.insertInto('tripRoutes').values({ tripId: trip.id, points: packedRoute }).execute();
  await addToTotals(db, [trip], +1);
}

export async function updateTrip(db, trip, changes) {
  await trips.update(db, trip.id, changes);
  await addToTotals(db, [trip], -1);
  await addToTotals(db, [{ ...trip, ...changes }], +1);
}

/** Deletes at most `limit` of the trips whose columns `match`, and gives how many that was. */
export async function deleteTrips(db, match, limit = Number.MAX_SAFE_INTEGER) {
  const chosen = db
    .selectFrom('trips')
    .select('id')
    .where((eb) => eb.and(match))
    .limit(limit);
  const deleted = await db.deleteFrom('trips').where('id', 'in', chosen).returningAll().execute();
  await addToTotals(db, deleted, -1);
  return deleted.length;
}

export const pageTrips = async (db, userId, filter) =>
  mapPage(
    await pageOf(
      matchingTrips(db, userId, filter).selectAll(),
      filter.sort === 'distance' ? 'distance' : 'startAt',
      filter,
    ),
    codec.fromRow,
  );
