import { sql } from 'kysely';
import { inChunks, upsertRows } from '../db/queries.js';

// A shop that a later import dropped has no `importId`. It stays for its appointments' sake.
const COLUMNS = ['name', 'lat', 'lng', 'phone', 'email', 'address'];

export const findShops = (db, ids) =>
  inChunks(ids, (chunk) =>
    db
      .selectFrom('shops')
      .select(['id', ...COLUMNS])
      .where('id', 'in', chunk),
  );

export const saveShops = (db, shops, importId) =>
  upsertRows(
    db,
    'shops',
    shops.map((shop) => ({ ...shop, importId })),
    { key: ['id'], columns: [...COLUMNS, 'importId'] },
  );

export async function unlistOtherShops(db, importId) {
  const { numUpdatedRows } = await db
    .updateTable('shops')
    .set({ importId: null })
    .where('importId', '!=', importId)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

/** The ids of the listed shops within so many degrees of arc of a place, nearest first. */
export async function findShopIdsWithin(db, { lat, lng }, degrees, limit) {
  const radians = Math.PI / 180;
  const cosineOfArc = sql`${Math.sin(lat * radians)} * sin(radians(lat)) + ${Math.cos(lat * radians)} * cos(radians(lat)) * cos(radians(lng - ${lng}))`;
  const lngReach =
    Math.abs(lat) + degrees >= 90 ? 180 : degrees / Math.cos((Math.abs(lat) + degrees) * radians);
  const rows = await db
    .selectFrom('shops')
    .select('id')
    .where('importId', 'is not', null)
    .where((eb) => eb.between('lat', lat - degrees, lat + degrees))
    // Measured both ways round the globe.
    .where(sql`180 - abs(180 - abs(lng - ${lng}))`, '<=', lngReach)
    .$if(degrees < 180, (query) => query.where(cosineOfArc, '>=', Math.cos(degrees * radians)))
    .orderBy(cosineOfArc, 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}
