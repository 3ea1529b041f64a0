import fc from 'fast-check';
import { DAY, readTypedPlace, toIso } from '../src/index.js';
import { nextOccurrence } from '../src/rules/arrivals/schedule.js';

test.each([
  '40.7128, -74.006',
  ' 40.7128 −74.006 ',
  '(40.7128,-74.006)',
  '40,7128; -74,006',
  '40,7128, -74,006',
  '40.7128° N, 74.006° W',
  'N 40.7128 W 74.006',
  `40°42'46.1"N 74°00'21.6"W`,
  'https://maps.example.com/place/x/@40.1,-74.1,17z/data=!3d40.7128!4d-74.006',
  'https://maps.example.com/?ll=40.7128%2C-74.006',
  'geo:40.7128,-74.006',
])('%s is the same place', (typed) => {
  expect(readTypedPlace(typed)).toEqual({
    lat: expect.closeTo(40.7128, 4),
    lng: expect.closeTo(-74.006, 4),
  });
});

test.each(['', 'Main Street 5', '40.7128', '40,7', '0, 0', '95, 10', '74 W, 40 N'])(
  '%j is no place',
  (typed) => {
    expect(readTypedPlace(typed)).toBeNull();
  },
);

describe('an expected arrival', () => {
  const school = {
    time: '08:15',
    weekdays: [1, 2, 3, 4, 5],
    timeZone: 'America/New_York',
    skips: [],
  };
  const next = (arrival, now) => toIso(nextOccurrence(arrival, Date.parse(now))).slice(0, 16);

  test('keeps its time on the wall across both clock changes', () => {
    expect(next(school, '2026-03-06T13:15Z')).toBe('2026-03-09T12:15');
    expect(next(school, '2026-10-30T12:15Z')).toBe('2026-11-02T13:15');
  });

  test('happens once on a night that skips or repeats its time', () => {
    const nightly = { ...school, weekdays: [1, 2, 3, 4, 5, 6, 7] };
    expect(next({ ...nightly, time: '02:30' }, '2026-03-08T00:00Z')).toBe('2026-03-08T07:30');
    expect(next({ ...nightly, time: '01:30' }, '2026-11-01T05:30Z')).toBe('2026-11-02T06:30');
  });

  test('skips a range of days, both ends included', () => {
    expect(
      next(
        {
          ...school,
          skips: [
            { from: '2026-07-20', to: '2026-09-01' },
            { from: '2026-06-29', to: '2026-07-24' },
          ],
        },
        '2026-06-27T00:00Z',
      ),
    ).toBe('2026-09-02T12:15');
  });

  test('always falls on one of its weekdays at its time, within eight days', () => {
    const zones = fc.constantFrom(
      'Pacific/Auckland',
      'Pacific/Honolulu',
      'Europe/London',
      'Asia/Kathmandu',
    );
    const names = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
    fc.assert(
      fc.property(
        zones,
        fc.integer({ min: 1, max: 7 }),
        fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) }),
        (timeZone, weekday, now) => {
          const at = nextOccurrence(
            { time: '08:15', weekdays: [weekday], timeZone, skips: [] },
            now,
          );
          const wall = new Date(at).toLocaleString('en-GB', {
            timeZone,
            weekday: 'short',
            hour: '2-digit',
            minute: '2-digit',
          });
          expect([wall, at > now && at - now < 8 * DAY]).toEqual([
            `${names[weekday - 1]} 08:15`,
            true,
          ]);
        },
      ),
    );
  });
});
