import fc from 'fast-check';
import { LIMITS, measureRoute, pathLengthM, SECOND, shiftBy, tripForApi } from '../src/index.js';

const north = (count, { from = 40, step = 0.001, startAt = 0, everyS = 10, ...rest } = {}) =>
  Array.from({ length: count }, (_, i) => ({
    lat: from + i * step,
    lng: -75,
    at: startAt + i * everyS * SECOND,
    accuracy: 10,
    ...rest,
  }));
const km = (points) => measureRoute(points).distanceKm;

test('strays in the middle are neither counted nor drawn', () => {
  const points = north(11).map((point, i) =>
    i === 4 || i === 5 ? { ...point, lat: 35, lng: 139 } : point,
  );
  const route = measureRoute(points);
  expect(route.distanceKm).toBeCloseTo(1.11, 2);
  expect(route.points.every(({ lng }) => lng === -75)).toBe(true);
});

test.each([
  ['0, 0', { lat: 0, lng: 0 }],
  ['a stale first fix', { lat: 40.1, lng: -75 }],
])('%s in front adds nothing', (_, place) => {
  expect(km([{ ...place, at: -10 * SECOND, accuracy: 10 }, ...north(11)])).toBeCloseTo(1.11, 2);
});

test('drift while standing is no distance', () => {
  expect(
    km(north(60, { accuracy: 25 }).map((point, i) => ({ ...point, lat: 40 + (i % 2) * 0.0002 }))),
  ).toBe(0);
});

test('a tunnel is bridged by a straight line', () => {
  const step = 0.0008993;
  expect(
    km([
      ...north(11, { step }),
      ...north(11, { step, from: 40 + 60 * step, startAt: 340 * SECOND }),
    ]),
  ).toBeCloseTo(7, 2);
});

test('slow traffic still counts', () => {
  const crawl = north(1800, { step: 0.0000045, everyS: 1, speed: 0 });
  expect(km(crawl)).toBeCloseTo(pathLengthM(crawl) / 1000, 2);
});

test.each([51, 0, -1])('a fix with accuracy %i is left out', (accuracy) => {
  expect(
    km([...north(11), ...north(3, { from: 40.011, startAt: 110 * SECOND, accuracy })]),
  ).toBeCloseTo(1.11, 2);
});

test('a clean track gives the plain sum, in whatever order its points come', () => {
  const legs = fc.array(
    fc.record({
      turn: fc.double({ min: -0.3, max: 0.3, noNaN: true }),
      speed: fc.integer({ min: 5, max: 40 }),
    }),
    { minLength: 10, maxLength: 200, size: 'max' },
  );
  fc.assert(
    fc.property(legs, (steps) => {
      let [here, heading] = [{ lat: 40, lng: -75 }, 0];
      const points = steps.map(({ turn, speed }, i) => {
        heading += turn;
        here = shiftBy(here, 5 * speed * Math.cos(heading), 5 * speed * Math.sin(heading));
        return { ...here, at: i * 5 * SECOND, accuracy: 10 };
      });
      expect(km([...points].reverse())).toBeCloseTo(pathLengthM(points) / 1000, 6);
    }),
  );
});

test('a recording past the limit of points is thinned and keeps its end', () => {
  const fixes = north(LIMITS.tripPoints + 10, { step: 0.0001, everyS: 1 });
  const { points } = tripForApi({ startAt: 0, endAt: fixes.at(-1).at }, fixes);
  expect(points.length).toBeLessThanOrEqual(LIMITS.tripPoints);
  expect(points.at(-1).lat).toBe(fixes.at(-1).lat);
});

test('a phone that flickers to the next building all night makes no trip', () => {
  const night = north(600, { step: 0, everyS: 30 }).map((point, i) =>
    i % 20 === 10 ? { ...point, lat: 40.0015 } : point,
  );
  expect(km(night)).toBe(0);
});

test('a drive out and back keeps its far end', () => {
  expect(
    km([...north(11), ...north(10, { from: 40.009, step: -0.001, startAt: 110 * SECOND })]),
  ).toBeCloseTo(2.22, 2);
});
