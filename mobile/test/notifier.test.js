import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE } from '@tracker/shared';
import { Platform } from 'react-native';
import { eventually } from '../../server/test/support/client';
import {
  ago,
  familyWithHome,
  GATE_M,
  HOME,
  pairedCar,
  parked,
  ping,
  record,
} from '../../server/test/support/factories';
import { phone } from './fakes/phone';
import {
  deliverFixes,
  kill,
  launch,
  launchAs,
  periodicCheck,
  shownTitles,
  standingTitles,
} from './support/app';
import { useWorld } from './support/world';

const world = useWorld();
const ARRIVED = 'Riley arrived at Home';
const unconfirmed = (user) => user.list('/alerts/unconfirmed');

async function watching() {
  const users = await familyWithHome(world, GATE_M);
  return { ...users, app: await launchAs(world, users.parent) };
}

test('an alert on the socket is shown on its channel, and confirmed', async () => {
  const { parent, teen } = await watching();
  await teen.post('/pings', parked());
  await eventually(async () =>
    expect([shownTitles(), await unconfirmed(parent)]).toEqual([[ARRIVED], []]),
  );
  expect(phone().notifications.shown[0].channelId).toBe(
    Platform.OS === 'android' ? 'arrival' : undefined,
  );
  expect(await phone().notifications.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test("with no socket it comes in a ping's reply, in the minute's check, and in the periodic check", async () => {
  const { teen } = await watching();
  launch({ isActive: false });
  world.setFault({ request: /^GET \/socket/, status: 500 });
  const fixHere = () => deliverFixes([{ lat: 41, lng: -75, at: Date.now() }]);
  await deliverFixes([]);

  await teen.post('/pings', parked());
  await fixHere();
  expect(shownTitles()).toEqual([ARRIVED]);

  await teen.post('/pings', [ping(900), ping(900)]);
  await fixHere();
  expect(shownTitles()).toHaveLength(1);
  await world.pass(MINUTE);
  await fixHere();
  expect(shownTitles()).toHaveLength(2);

  await teen.post('/pings', parked());
  launch({ isActive: false });
  await periodicCheck();
  expect(shownTitles()).toEqual([ARRIVED, 'Riley left Home', ARRIVED]);
});

test('an alert that was shown but could not be confirmed is not shown again after a restart', async () => {
  const { parent, teen } = await watching();
  const account = await launch({ isActive: false }).currentAccount();
  await teen.post('/pings', parked());
  const alerts = await unconfirmed(parent);
  world.setSignal(false);
  await expect(
    Promise.all([account.notifier.deliver(alerts), account.notifier.deliver(alerts)]),
  ).rejects.toThrow("Can't reach");

  world.setSignal(true);
  launch({ isActive: false });
  await periodicCheck();
  expect([shownTitles(), await unconfirmed(parent)]).toEqual([[ARRIVED], []]);
});

test('a backlog is one catch-up notification, whether the watcher was online or not', async () => {
  const { teen } = await watching();
  const backlog = async () => {
    await world.pass(HOUR);
    await teen.post(
      '/pings',
      [0, 900, 900, 0, 900, 900].map((northM, i) =>
        ping(northM, { at: ago((30 - i) * MINUTE), isParked: northM === 0 }),
      ),
    );
  };
  await backlog();
  await eventually(() =>
    expect(phone().notifications.shown).toMatchObject([
      { title: 'Riley left Home', body: expect.stringMatching(/came late.*Plus 3 other updates/) },
    ]),
  );
  await sleep(200);

  kill();
  await backlog();
  await launch({ isActive: true }).openStores();
  await eventually(() => expect(shownTitles()).toHaveLength(2));
});

test('what could not be shown is not confirmed, so it can still go by e-mail', async () => {
  const { parent, teen } = await watching();
  phone().notifications.isAllowed = false;
  const app = launch({ isActive: false });
  await teen.post('/pings', parked());
  await periodicCheck();
  expect([shownTitles(), (await unconfirmed(parent)).length]).toEqual([[], 1]);

  app.setActive(true);
  await eventually(async () => expect(await unconfirmed(parent)).toEqual([]));
  expect(app.account().notifier.state.getState().banners).toMatchObject([{ title: ARRIVED }]);
  await app.account().notifier.register();
  expect(app.account().notifier.state.getState().access).toBe('granted');
});

test("a type that is turned off is not shown, even when it is the phone's own alert", async () => {
  const user = await world.signIn('Dana');
  await user.put('/account/notifications', { health: false });
  await launchAs(world, user);
  const { notifier } = await launch({ isActive: false }).currentAccount();
  await notifier.schedule(
    { type: 'health', kind: 'battery', vehicleId: 'car', title: 'Flat', body: '' },
    { type: 'trip', title: 'Trip', body: '' },
  );
  expect(shownTitles()).toEqual(['Trip']);
});

test('in a pocket, with no screen and no check, an alert shows from its frame', async () => {
  const { teen } = await watching();
  const app = launch({ isActive: false });
  await deliverFixes([]);
  await eventually(() => expect(app.account().connection.isOpen()).toBe(true));
  world.setFault({ request: /^GET \/alerts/, status: 500 });
  await teen.post('/sos', {});
  await eventually(() => expect(shownTitles()).toEqual(['SOS from Riley']));
});

test('a socket that drops in a pocket comes back with the next fix, and brings what it missed', async () => {
  const { teen } = await watching();
  const { connection } = await launch({ isActive: false }).currentAccount();
  await deliverFixes([]);
  await eventually(() => expect(connection.isOpen()).toBe(true));
  world.setSignal(false);
  await eventually(() => expect(connection.isOpen()).toBe(false));
  await teen.post('/pings', parked());
  world.setSignal(true);
  world.setFault({ request: /^GET \/alerts/, status: 500 });
  await world.pass(30_000);
  await deliverFixes([]);
  await eventually(() => expect(shownTitles()).toEqual([ARRIVED]));
});

test('a parent who has paused can stay reachable, on rough fixes and sending none', async () => {
  const { parent, teen, path, app } = await watching();
  await parent.patch(`${path}/members/${parent.id}`, { sharing: 'paused' });
  await eventually(() => expect(phone().location.task).toBeNull());
  await app.account().tracker.configure({ staysReachable: true });
  expect(phone().location.task.options.accuracy).toBe(3);

  const { outbox } = await launch({ isActive: false }).currentAccount();
  world.setFault({ request: /^POST \/pings/, status: 500 });
  await deliverFixes([{ lat: 41, lng: -75, at: Date.now() }]);
  await teen.post('/sos', {});
  await eventually(() => expect(shownTitles()).toEqual(['SOS from Riley']));
  expect(outbox.state.getState().items).toEqual([]);
});

test('an SOS and a fault show from behind 60 zone alerts, muted or not', async () => {
  const { parent, teen, path, zone } = await watching();
  const car = await pairedCar(parent);
  await parent.patch(`${path}/zones/${zone.id}`, { isDestination: false });
  phone().notifications.channels.set('zone', { importance: 2 });
  launch({ isActive: false });
  await teen.post(
    '/pings',
    Array.from({ length: 30 }, () => [parked(), ping(900), ping(900)]).flat(),
  );
  await parent.post(car.readings, record({ dtc: ['P0456'] }));
  await teen.post('/sos', {});
  await periodicCheck();
  expect(shownTitles().filter((title) => !title.includes('Home'))).toEqual([
    'SOS from Riley',
    expect.stringMatching(/^Camry/),
  ]);
  expect([await unconfirmed(parent), shownTitles().length > 2]).toEqual([
    [],
    Platform.OS === 'ios',
  ]);
});

test('news of another place does not hide a late alert, and its own all-clear takes it away', async () => {
  const { parent, teen, path, zone } = await watching();
  await parent.post(`${path}/zones`, { ...HOME, lat: 40.02, name: 'Mall' });
  await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-MINUTE) });
  launch({ isActive: false });
  await world.pass(12 * MINUTE);
  await eventually(async () => expect(await unconfirmed(parent)).toHaveLength(1));
  await teen.post('/pings', parked({ lat: 40.02 }));
  await periodicCheck();
  expect(standingTitles()).toEqual(['Riley has not arrived at Home', 'Riley arrived at Mall']);

  await world.pass(12 * MINUTE);
  await teen.post('/pings', parked());
  await periodicCheck();
  expect(standingTitles()).toEqual(['Riley arrived at Mall', `All clear: ${ARRIVED}`]);
});

test("a removed member's notification goes, and so does one that is read on another phone", async () => {
  const { parent, teen, path } = await watching();
  await teen.post('/pings', parked());
  await parent.post('/alerts/test');
  await eventually(() => expect(standingTitles()).toHaveLength(2));
  await parent.delete(`${path}/members/${teen.id}`);
  await eventually(() => expect(standingTitles()).toEqual(['Test alert']));
  await parent.post('/alerts/read', { ids: (await parent.list('/alerts')).map(({ id }) => id) });
  await eventually(() => expect(standingTitles()).toEqual([]));
});

test('crash reports are off with no DSN, and carry no message, request or breadcrumb', () => {
  function startWith(dsn) {
    process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
    jest.resetModules();
    const reports = require('../src/services/platform/crashReports');
    reports.startCrashReports();
    return reports;
  }
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  startWith('').reportCrash(new TypeError('At 40.12345'));
  expect(log.mock.calls.join()).toMatch(/^TypeError(?![^]*40\.12345)/);
  log.mockRestore();
  expect([phone().sentry, phone().crashes]).toEqual([undefined, []]);

  startWith(dsn);
  expect(phone().sentry).toMatchObject({
    dsn,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    sendDefaultPii: false,
  });
  const secret = 'lat=40.7128';
  const exception = {
    values: [
      {
        type: 'TypeError',
        value: secret,
        stacktrace: { frames: [{ function: 'ping', vars: { secret } }] },
      },
    ],
  };
  const report = JSON.stringify(
    phone().sentry.beforeSend({
      message: secret,
      request: { url: secret },
      breadcrumbs: [{ secret }],
      extra: { secret },
      exception,
    }),
  );
  expect([report.includes(secret), /TypeError.*ping/.test(report)]).toEqual([false, true]);
});
