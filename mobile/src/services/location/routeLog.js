// A trip's points are on disk as they come, in rows small enough to rewrite with every fix.
const POINTS_A_ROW = 100;

const prefixOf = (tripId) => `route:${tripId}:`;
const keyOf = (tripId, row) => prefixOf(tripId) + String(row).padStart(5, '0');

const pack = ({ lat, lng, at, accuracy, speed }) => [lat, lng, at, accuracy, speed];
const unpack = ([lat, lng, at, accuracy, speed]) => ({ lat, lng, at, accuracy, speed });

export const readRoute = async (storage, tripId, endAt = Infinity) =>
  (await storage.readAll(prefixOf(tripId)))
    .flat()
    .map(unpack)
    .filter(({ at }) => at <= endAt);

/** Stores the points from index `from` on. */
export async function writeRoute(storage, tripId, points, from) {
  for (let row = Math.floor(from / POINTS_A_ROW); row * POINTS_A_ROW < points.length; row++) {
    await storage.write(
      keyOf(tripId, row),
      points.slice(row * POINTS_A_ROW, (row + 1) * POINTS_A_ROW).map(pack),
    );
  }
}

export const eraseRoute = (storage, tripId) => storage.removeAll(prefixOf(tripId));
