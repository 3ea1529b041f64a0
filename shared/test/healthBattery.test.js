import { applyWaiting, DAY, HOUR, lowBatteryDueAt, MINUTE, SECOND } from '../src/index.js';
import { reading, run, START } from './healthRuns.js';

const off = (at, batteryVolts) => reading(at, { ignition: false, batteryVolts });
const on = (at, batteryVolts) => reading(at, { ignition: true, batteryVolts });
const minutesOn = (from, count, volts) =>
  Array.from({ length: count + 1 }, (_, i) => on(from + i * MINUTE, volts));

test.each([
  [11.79, 'critical'],
  [11.8, 'attention'],
  [12.2, 'attention'],
  [12.21, 'ok'],
])('%f V with the ignition off is %s', (volts, badge) => {
  expect(run([off(0, volts)]).badges).toEqual([badge]);
});

describe('a flat battery', () => {
  test('that dips five times moves the badge each time and never alerts', () => {
    const volts = Array(5).fill([12.6, 11.5, 12.6]).flat();
    const { badges, alerts, state } = run(volts.map((value, i) => off(i * 5 * SECOND, value)));
    expect(badges).toEqual(volts.map((value) => (value < 12 ? 'critical' : 'ok')));
    expect([alerts, lowBatteryDueAt(state)]).toEqual([[], null]);
  });

  test('is not the starter motor', () => {
    const { badges, alerts, state } = run([off(0, 12.6), on(SECOND, 9.4), on(2 * MINUTE, 14.2)]);
    expect([badges, alerts, lowBatteryDueAt(state)]).toEqual([['ok', 'ok', 'ok'], [], null]);
  });

  test('alerts after a minute, and then once a day', () => {
    const { alerts } = run(
      [0, 59 * SECOND, MINUTE, HOUR, 23 * HOUR, 25 * HOUR].map((at) => off(at, 11.5)),
    );
    expect(alerts.map(({ kind, at }) => [kind, at - START])).toEqual([
      ['battery', 0],
      ['battery', 25 * HOUR],
    ]);
  });

  test('alerts a minute after receipt when nothing follows', () => {
    const { state } = run([off(0, 11.5)]);
    expect(applyWaiting(state, START + 59 * SECOND).events).toEqual([]);
    const waited = applyWaiting(state, START + MINUTE);
    expect(waited.events).toMatchObject([{ kind: 'battery', volts: 11.5 }]);
    expect(run([off(2 * MINUTE, 11.5)], waited.state).alerts).toEqual([]);
  });
});

describe('charging', () => {
  test.each([11.6, 11.9, 15.8])('%f V for five minutes of driving is a high issue', (volts) => {
    expect(run(minutesOn(0, 4, volts)).open).toEqual([]);
    const { alerts, badges } = run(minutesOn(0, 30, volts));
    expect(alerts).toMatchObject([{ kind: 'charging', severity: 'high', at: START + 5 * MINUTE }]);
    expect(badges.at(-1)).toBe('critical');
  });

  test('an alternator idling at 12.3 V is no fault', () => {
    expect(run(minutesOn(0, 60, 12.3)).events).toEqual([]);
  });

  test('two starts an hour apart are not five minutes of low voltage', () => {
    expect(run([on(0, 10.5), on(HOUR, 10.5)]).events).toEqual([]);
  });

  test('the fault ends with real charging, not with a rested battery or a scan', () => {
    const faulty = [...minutesOn(0, 6, 11.9), off(7 * MINUTE, 12.3)];
    const scan = reading(HOUR, { codes: [], isScan: true });
    expect(run([...faulty, scan, ...minutesOn(2 * HOUR, 10, 12.4)]).open).toEqual(['CHARGING']);
    expect(run([...faulty, ...minutesOn(2 * HOUR, 5, 14.1)]).open).toEqual([]);
  });
});

describe('a weakening battery', () => {
  // The morning's last reading before the drive, then the drive.
  const days = (restingVolts) =>
    restingVolts.flatMap((volts, day) => [
      off(day * DAY, volts),
      on(day * DAY + MINUTE, 14.2),
      off(day * DAY + HOUR, 12.9),
    ]);
  const falling = (from, count) => Array.from({ length: count }, (_, day) => from - 0.05 * day);

  test('is named once, well before it is flat', () => {
    const { alerts, open } = run(days(falling(12.7, 16)));
    expect(alerts).toMatchObject([{ kind: 'battery', code: 'WEAK_BATTERY', severity: 'low' }]);
    expect(alerts[0].daysUntilFlat).toBeGreaterThanOrEqual(10);
    expect(open).toEqual(['WEAK_BATTERY']);
  });

  test('needs five days', () => {
    expect(run(days([12.6, 12.5, 12.4, 12.3, 12.25].slice(0, 4))).alerts).toEqual([]);
  });

  test('is cleared by a new battery', () => {
    expect(run(days([...falling(12.6, 10), 12.7])).open).toEqual([]);
  });

  test('is not the charge fading in the hour after a drive', () => {
    const readings = Array.from({ length: 10 }, (_, day) => [
      on(day * DAY, 14.2),
      off(day * DAY + 30 * MINUTE, 12.9 - day * 0.08),
    ]);
    expect(run(readings.flat()).alerts).toEqual([]);
  });
});
