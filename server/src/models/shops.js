import { sql } from 'kysely';
import { inChunks, upsertRows } from '../db/queries.js';

// A shop that a later import dropped has no `importId`. It stays for its appointments' sake.
const COLUMNS = ['name', 'lat', 'lng', 'phone', 'email', 'address'];

const RADIANS = Math.PI / 180;

// Stored beside each shop, it makes nearness three products, with no trigonometry and no date line.
function onUnitSphere({ lat, lng }) {
  const radius = Math.cos(lat * RADIANS);
  return {
    x: radius * Math.cos(lng * RADIANS),
    y: radius * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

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
    shops.map((shop) => ({ ...shop, ...onUnitSphere(shop), importId })),
    { key: ['id'], columns: [...COLUMNS, 'x', 'y', 'z', 'importId'] },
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
export async function findShopIdsWithin(db, place, degrees, limit) {
  const { x, y, z } = onUnitSphere(place);
  const cosineOfArc = sql`x * ${x} + y * ${y} + z * ${z}`;
  const heightAt = (lat) => Math.sin(Math.max(-90, Math.min(90, lat)) * RADIANS);
  const rows = await db
    .selectFrom('shops')
    .select('id')
    .where('importId', 'is not', null)
    .where((eb) => eb.between('z', heightAt(place.lat - degrees), heightAt(place.lat + degrees)))
    .$if(degrees < 180, (query) => query.where(cosineOfArc, '>=', Math.cos(degrees * RADIANS)))
    .orderBy(cosineOfArc, 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}
