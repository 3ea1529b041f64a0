import { mapPage, pageOf } from '../db/paging.js';
import { rowCodec, rowsById } from '../db/queries.js';
import { addToTotals, matchingTrips, matchingTripsByTime, totalTrips } from './tripTotals.js';

const FEW_TO_SORT = 1500;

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

/** Gives the page with the `totals` of all that match. */
export async function pageTrips(db, userId, filter) {
  const totals = await totalTrips(db, userId, filter);
  const isByDistance = filter.sort === 'distance';
  // With many matches, walking down from the longest fills a page sooner than sorting them all.
  const find = isByDistance && totals.count > FEW_TO_SORT ? matchingTrips : matchingTripsByTime;
  const page = await pageOf(
    find(db, userId, filter).selectAll(),
    isByDistance ? 'distance' : 'startAt',
    filter,
  );
  return { ...mapPage(page, codec.fromRow), totals };
}
