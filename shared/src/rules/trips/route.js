import { distanceM, isRealPlace, pathLengthM } from '../geo.js';
import { errorM, isReachable, WORST_ACCURACY_M } from '../location/fixes.js';
import { byTime, SECOND } from '../time.js';

export const SHORTEST_TRIP_KM = 0.3;
export const TRIP_CATEGORIES = ['business', 'personal', 'school', 'uncategorized'];

// A receiver measures speed apart from position, and seldom claims this much while standing.
const ROLLING_FROM_MPS = 1.5;
// Drift wanders and comes back; travel gets clear of where it was within this time.
const TRAVEL_WINDOW = 20 * SECOND;
const LEAST_DRIFT_M = 30;
const FARTHEST_DRIFT_M = 100;

/** A fix with no accuracy at all, as from a logger, is trusted. Zero or less means unknown. */
export const isAccurate = (fix) =>
  isRealPlace(fix) &&
  (fix.accuracy == null || (fix.accuracy > 0 && fix.accuracy <= WORST_ACCURACY_M));

/** Leaves out vague fixes, impossible jumps and drift, and sums the rest. */
export function measureRoute(fixes) {
  const sound = withoutJumps(fixes.filter(isAccurate).sort(byTime));
  const points = neverLeft(sound)
    ? sound.slice(0, 1)
    : withoutDrift(sound.filter((_, i) => !isFlicker(sound, i)));
  return { points, distanceKm: pathLengthM(points) / 1000 };
}

// The first fix may itself be the stray, so the route grows both ways from its longest sound run.
function withoutJumps(points) {
  if (points.length === 0) return points;
  const start = startOfLongestRun(points);
  const before = reachableChain(points.slice(0, start + 1).reverse()).reverse();
  return before.slice(0, -1).concat(reachableChain(points.slice(start)));
}

function startOfLongestRun(points) {
  let best = { start: 0, length: 1 };
  for (let i = 1, start = 0; i < points.length; i++) {
    if (!isReachable(points[i - 1], points[i])) start = i;
    if (i - start + 1 > best.length) best = { start, length: i - start + 1 };
  }
  return best.start;
}

function reachableChain(points) {
  const chain = [];
  for (const point of points) {
    if (chain.length === 0 || isReachable(chain.at(-1), point)) chain.push(point);
  }
  return chain;
}

const isClearOf = (a, b) => distanceM(a, b) > Math.max(LEAST_DRIFT_M, errorM(a, b));

// However much a phone indoors wanders, it stays near the building and shows no steady speed.
const neverLeft = (points) =>
  points.every((point) => distanceM(points[0], point) <= FARTHEST_DRIFT_M) &&
  points.filter(({ speed }) => speed >= ROLLING_FROM_MPS).length < points.length / 10;

// One fix that leaps away from where the phone was standing, when the next is back there.
function isFlicker(points, i) {
  const [earlier, before, point, after] = [-2, -1, 0, 1].map((step) => points[i + step]);
  return (
    Boolean(earlier && after) &&
    isClearOf(before, point) &&
    !isClearOf(earlier, before) &&
    !isClearOf(before, after)
  );
}

function withoutDrift(points) {
  const kept = [];
  let [behind, ahead] = [0, 0];
  for (const point of points) {
    while (point.at - points[behind].at > TRAVEL_WINDOW) behind++;
    while (ahead + 1 < points.length && points[ahead + 1].at - point.at <= TRAVEL_WINDOW) ahead++;
    const isTravelling =
      point.speed >= ROLLING_FROM_MPS || isClearOf(points[behind], points[ahead]);
    // Slow traffic never looks like travel, but it does get clear of the last point kept.
    if (kept.length === 0 || isTravelling || isClearOf(kept.at(-1), point)) kept.push(point);
  }
  // A route that went anywhere ends where the phone did.
  if (kept.length > 1 && kept.at(-1) !== points.at(-1)) kept.push(points.at(-1));
  return kept;
}
