import fc from 'fast-check';
import {
  applyPingToZone,
  applySilenceToZone,
  changeSharing,
  coversTime,
  HOUR,
  MINUTE,
  newCadence,
  newConsent,
  newPresence,
  paceFix,
  SECOND,
  shiftBy,
} from '../src/index.js';

const HOME = { id: 'home', lat: 40, lng: -75, radiusM: 100, isDestination: true };
const at = (seconds, northM, rest) => ({
  ...shiftBy(HOME, northM, 0),
  at: seconds * SECOND,
  accuracy: 10,
  speed: null,
  ...rest,
});

function watch(pings, { zone = HOME, known = at(-60, -5000) } = {}) {
  let presence = newPresence(zone, known);
  const events = pings.flatMap((ping) => {
    const result = applyPingToZone(presence, zone, ping, ping.at);
    presence = JSON.parse(JSON.stringify(result.presence));
    return result.events;
  });
  return { presence, events, kinds: events.map(({ kind }) => kind) };
}

describe('zones', () => {
  test('an exit takes two pings beyond radius plus accuracy, and is dated at the first', () => {
    const known = at(-60, 0);
    expect(watch([at(0, 200), at(60, 0), at(120, 200), at(180, 105)], { known }).events).toEqual(
      [],
    );
    expect(watch([at(0, 200), at(60, 300), at(120, 400)], { known }).events).toMatchObject([
      { kind: 'exit', at: 0 },
    ]);
  });

  test('driving through a destination is no arrival, though it enters a plain zone', () => {
    const through = [-800, 0, 800, 1600].map((northM, i) => at(i * 60, northM, { speed: 13 }));
    expect(watch(through).kinds).toEqual([]);
    expect(watch(through, { zone: { ...HOME, isDestination: false } }).kinds).toEqual([
      'enter',
      'exit',
    ]);
  });

  test.each([null, 0.4, 3])('a ping inside at speed %s arrives at once, and once', (speed) => {
    expect(watch([at(0, 0, { speed }), at(60, 0, { speed })]).events).toMatchObject([
      { kind: 'arrived', at: 0 },
    ]);
  });

  test("Android's speed of 0 waits 45 seconds", () => {
    expect(watch([at(0, 0, { speed: 0 }), at(44, 0, { speed: 0 })]).kinds).toEqual([]);
    expect(watch([at(0, 0, { speed: 0 }), at(45, 0, { speed: 0 })]).kinds).toEqual(['arrived']);
  });

  test('two minutes of silence inside is an arrival, live or in a backlog', () => {
    const { presence } = watch([at(0, 0, { speed: 8 })]);
    const lastSeen = { kind: 'arrived', certainty: 'lastSeen', at: 0 };
    expect(applySilenceToZone(presence, 119 * SECOND).events).toEqual([]);
    expect(applySilenceToZone(presence, 120 * SECOND).events).toMatchObject([lastSeen]);
    expect(watch([at(0, 0, { speed: 8 }), at(3600, 900), at(3660, 1800)]).events).toMatchObject([
      lastSeen,
      { kind: 'exit', after: 0 },
    ]);
  });

  test('a ping vaguer than the radius does not enter', () => {
    expect(watch([at(0, 0, { accuracy: 101 })]).kinds).toEqual([]);
  });

  test('with no position known, inside is silent and outside is said once', () => {
    expect(watch([at(0, 0)], { known: null }).kinds).toEqual([]);
    expect(watch([at(0, 900), at(60, 900), at(120, 900)], { known: null }).events).toMatchObject([
      { kind: 'exit', certainty: 'firstSeen' },
    ]);
  });

  test('arrivals and exits alternate, and repeated pings change nothing', () => {
    const step = fc.record({
      gap: fc.constantFrom(5, 60, 900),
      northM: fc.constantFrom(0, 95, 105, 900),
      accuracy: fc.constantFrom(10, 150),
      speed: fc.constantFrom(null, 0, 13),
    });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
        let seconds = 0;
        const pings = steps.map(({ gap, northM, ...rest }) => at((seconds += gap), northM, rest));
        const { kinds, events } = watch(pings);
        expect(kinds).toEqual(kinds.map((_, i) => (i % 2 ? 'exit' : 'arrived')));
        expect(watch(pings.flatMap((ping, i) => [ping, ping, pings[i >> 1]])).events).toEqual(
          events,
        );
      }),
    );
  });
});

describe('cadence', () => {
  function pingSeconds(fixes, options) {
    let cadence = newCadence();
    return fixes
      .filter((fix) => {
        const paced = paceFix(cadence, fix, { zones: [], ...options });
        cadence = paced.cadence;
        return paced.isPingDue;
      })
      .map((fix) => fix.at / SECOND);
  }
  const eachSecond = (count, fixAt) => Array.from({ length: count }, (_, i) => fixAt(i));
  const driving = eachSecond(130, (i) => at(i, 12 * i, { speed: 12 }));

  test('is every 15 minutes when still, every minute when moving, and every 5 s when followed', () => {
    expect(pingSeconds(eachSecond(1900, (i) => at(i, (i % 2) * 20)))).toEqual([0, 900, 1800]);
    expect(pingSeconds(driving)).toEqual([0, 60, 120]);
    expect(pingSeconds(driving.slice(0, 12), { isFollowed: true })).toEqual([0, 5, 10]);
  });

  test('pings at once on starting and stopping', () => {
    const fixes = eachSecond(200, (i) =>
      at(i, 12 * Math.min(30, Math.max(0, i - 100)), { speed: i >= 100 && i <= 130 ? 12 : 0 }),
    );
    expect(pingSeconds(fixes)).toEqual([0, 100, 150]);
  });

  test("pings at a zone's edge, and again soon enough to confirm it", () => {
    expect(pingSeconds(driving.slice(0, 40), { zones: [HOME] })).toEqual([0, 10, 25]);
  });

  test('pings as soon as a new group may see it, and never an unusable fix', () => {
    expect(
      pingSeconds([at(0, 0), at(10, 0, { accuracy: 0 }), at(11, 0)], { since: 5 * SECOND }),
    ).toEqual([11]);
  });
});

test('consent covers exactly the time since joining that was not paused', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 30 }), (sharingByHour) => {
      const consent = sharingByHour.reduce(
        (state, isOn, hour) => changeSharing(state, isOn ? 'on' : 'paused', hour * HOUR),
        newConsent(0),
      );
      expect(coversTime(consent, -1)).toBe(false);
      expect(sharingByHour.map((_, hour) => coversTime(consent, hour * HOUR + MINUTE))).toEqual(
        sharingByHour,
      );
    }),
  );
});
