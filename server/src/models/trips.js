import { mapPage, pageOf } from '../db/paging.js';
import { rowCodec } from '../db/queries.js';

const { toRow, fromRow } = rowCodec({ flags: ['isTypedIn'] });

export const findTrip = async (db, id) =>
  fromRow(await db.selectFrom('trips').selectAll().where('id', '=', id).executeTakeFirst());

export async function findTripPoints(db, tripId) {
  const route = await db
    .selectFrom('tripRoutes')
    .select('points')
    .where('tripId', '=', tripId)
    .executeTakeFirst();
  return route ? JSON.parse(route.points).map(([lat, lng, at]) => ({ lat, lng, at })) : [];
}

export async function insertTrip(db, trip, points) {
  await db.insertInto('trips').values(toRow(trip)).execute();
  const packed = JSON.stringify(points.map(({ lat, lng, at }) => [lat, lng, at]));
  await db.insertInto('tripRoutes').values({ tripId: trip.id, points: packed }).execute();
}

export const saveTrip = (db, { id, ...trip }) =>
  db.updateTable('trips').set(toRow(trip)).where('id', '=', id).execute();

export const deleteTrip = (db, id) => db.deleteFrom('trips').where('id', '=', id).execute();

export const deleteTripsIn = (db, userId, vehicleId) =>
  db.deleteFrom('trips').where('userId', '=', userId).where('vehicleId', '=', vehicleId).execute();

function filtered(db, userId, { from, to, category }) {
  let trips = db.selectFrom('trips').where('userId', '=', userId);
  if (from) trips = trips.where('date', '>=', from);
  if (to) trips = trips.where('date', '<=', to);
  return category ? trips.where('category', '=', category) : trips;
}

export const pageTrips = async (db, userId, filter) =>
  mapPage(
    await pageOf(
      filtered(db, userId, filter).selectAll(),
      filter.sort === 'distance' ? 'distance' : 'startAt',
      filter,
    ),
    fromRow,
  );

export const totalTrips = (db, userId, filter) =>
  filtered(db, userId, filter)
    .select(({ fn, lit }) => [
      fn.countAll().as('count'),
      fn.coalesce(fn.sum('distance'), lit(0)).as('distance'),
    ])
    .executeTakeFirstOrThrow();
