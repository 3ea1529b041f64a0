const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Haversine distance in metres. */
export function distanceM(a, b) {
  const northSouth = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const eastWest = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const chord = northSouth + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastWest;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function pathLengthM(points) {
  let total = 0;
  for (let i = 1; i < points.length; i++) total += distanceM(points[i - 1], points[i]);
  return total;
}

/** The place so many metres north and east of another. Good over a town, not a continent. */
export function shiftBy({ lat, lng }, northM, eastM) {
  return {
    lat: lat + northM / EARTH_RADIUS_M / RADIANS,
    lng: lng + eastM / (EARTH_RADIUS_M * Math.cos(lat * RADIANS)) / RADIANS,
  };
}

/** Receivers with no fix report 0, 0. */
export const isRealPlace = ({ lat, lng }) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !(lat === 0 && lng === 0);

export const formatPlace = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
