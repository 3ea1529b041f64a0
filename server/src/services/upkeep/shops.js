import { setImmediate as yieldTurn } from 'node:timers/promises';
import { byId, distanceM, LIMITS } from '@tracker/shared';
import { findShopIdsWithin, findShops } from '../../models/shops.js';
import { shopView } from '../../views/appointments.js';

// Degrees of arc, from a neighbourhood to the whole globe. The first that holds enough shops is used.
const REACHES = [0.03, 0.12, 0.5, 2, 8, 30, 180];

export async function listNearbyShops(db, { cursor, limit = 50, ...place }) {
  const end = Math.min(cursor + limit, LIMITS.nearbyShops);
  let ids;
  for (const degrees of REACHES) {
    ids = await findShopIdsWithin(db, place, degrees, end + 1);
    if (ids.length > end) break;
    await yieldTurn();
  }
  const wanted = ids.slice(cursor, end);
  const shops = byId(await findShops(db, wanted));
  return {
    items: wanted.map((id) => ({
      ...shopView(shops.get(id)),
      distance: Math.round(distanceM(place, shops.get(id))) / 1000,
    })),
    next: ids.length > end && end < LIMITS.nearbyShops ? String(end) : null,
  };
}
