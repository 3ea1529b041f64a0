import { MINUTE, shiftBy } from '@tracker/shared';
import { eventually } from '../../server/test/support/client';
import { ago, family, familyWithHome, HOME, pairedCar } from '../../server/test/support/factories';
import { skipTime } from '../../server/test/support/skippableClock';
import { kindsFor } from '../../server/test/support/travelling';
import { phone } from './fakes/phone';
import { deliverFixes, kill, launch, launchAs } from './support/app';
import { openRoad } from './support/driving';
import { useWorld } from './support/world';

const world = useWorld();
const fixAt = (northM) => deliverFixes([{ ...shiftBy(HOME, northM, 0), at: Date.now() }]);

/** The teen's app in a pocket, on the way to Home, and 600 m of driving short of it. */
async function drivingHome() {
  const made = await familyWithHome(world, -600);
  await made.teen.post('/journeys', { zoneId: made.zone.id, expectBy: ago(-20 * MINUTE) });
  const account = (await launchAs(world, made.teen)).account();
  const road = Object.assign(openRoad(world), { northM: -600 });
  async function go(count, speed) {
    for (let i = 0; i < count; i++) await deliverFixes(await road.next(1, speed));
  }
  return { ...made, account, go };
}

test('a red light in the circle is no arrival, and parking there is one within two minutes', async () => {
  const { parent, go } = await drivingHome();
  await go(9, 15);
  await go(22, 0);
  await go(2, 15);
  expect(await kindsFor(parent)).toEqual([]);
  await go(30, 0);
  expect(await kindsFor(parent)).toEqual(['arrived']);
});

test('the ignition going off is an arrival at once, also on a trip that was started by hand', async () => {
  const { parent, teen, account, go } = await drivingHome();
  const car = await pairedCar(teen);
  await account.tracker.startTrip(car.id);
  await account.tracker.hearIgnition(car.id, true);
  await go(10, 15);
  await account.tracker.hearIgnition(car.id, false);
  await account.outbox.flush();
  expect([await kindsFor(parent), await teen.list('/journeys')]).toEqual([['arrived'], []]);
});

test('a stray of 40 seconds moves the pin, and is no exit', async () => {
  const { parent, teen, seenAs } = await familyWithHome(world, 0);
  await launchAs(world, teen);
  for (const northM of [0, ...Array(10).fill(3000)])
    await world.pass(4000).then(() => fixAt(northM));
  expect((await seenAs(teen)).location.lat).toBeCloseTo(40.027, 3);
  await world.pass(4000).then(() => fixAt(0));
  expect([(await seenAs(teen)).location.lat, await kindsFor(parent)]).toEqual([40, []]);
});

test('a phone whose clock is three minutes slow has a pin at once with a true age, also after a restart', async () => {
  const { teen, seenAs } = await family(world);
  const ageOfPin = async () =>
    Date.now() + 3 * MINUTE - Date.parse((await seenAs(teen)).location.at);
  skipTime(-3 * MINUTE);
  try {
    await launchAs(world, teen);
    await fixAt(0);
    expect(Math.abs(await ageOfPin())).toBeLessThan(10_000);

    world.setSignal(false);
    const app = launch({ isActive: false });
    await world.pass(20 * MINUTE);
    await fixAt(0);
    world.setSignal(true);
    await eventually(app.account().outbox.flush);
    expect(Math.abs(await ageOfPin())).toBeLessThan(10_000);
  } finally {
    skipTime(3 * MINUTE);
  }
});

test('a second phone sends no position, stays awake for alerts, and pings at once when it is picked', async () => {
  const { teen, seenAs } = await familyWithHome(world, 5000);
  const second = await world.signIn(null, teen.email);
  const account = (await launchAs(world, second)).account();
  const signIns = require('../src/stores/signIns').useSignIns.of(account);
  await signIns.getState().load();
  world.setSignal(false);
  await fixAt(0);
  expect([account.outbox.state.getState().items, Boolean(phone().location.task)]).toEqual([
    [],
    true,
  ]);

  world.setSignal(true);
  await eventually(signIns.getState().shareFromHere);
  await world.pass(1000).then(() => fixAt(0));
  await account.outbox.flush();
  expect((await seenAs(teen)).location.lat).toBe(40);
});

test('what release 0.2 kept on the phone opens, with no signal, and goes on working', async () => {
  const { parent, teen, path, zone, seenAs } = await familyWithHome(world, 5000);
  const terms = { userId: teen.id, zoneId: zone.id, time: '08:15', weekdays: [1], timeZone: 'UTC' };
  await parent.post(`${path}/expected-arrivals`, terms);
  await launchAs(world, teen);
  kill();
  function rewrite(name, change) {
    const [key, text] = [...phone().disk].find(([each]) => each.endsWith(`|${name}`));
    const stored = JSON.parse(text);
    change(stored);
    phone().disk.set(key, JSON.stringify(stored));
  }
  const skip = { from: '2190-07-01', to: '2190-07-31' };
  rewrite('tracker', (saved) => {
    saved.cadence = {
      anchor: null,
      movedAt: null,
      isMoving: false,
      sides: {},
      pingedAt: 1,
      confirmAt: null,
    };
  });
  rewrite('cache:groups', (cache) => {
    cache.version = 1;
    cache.state.groups[0].expectedArrivals = [{ ...terms, skip }];
  });

  world.setSignal(false);
  const account = await launch({ isActive: true }).currentAccount();
  await require('../src/stores/openStores').openStores(account);
  expect(require('../src/stores/groups').useGroups.of(account).getState().groups).toMatchObject([
    { expectedArrivals: [{ skips: [skip] }] },
  ]);
  await world.pass(MINUTE).then(() => fixAt(4000));
  world.setSignal(true);
  await eventually(account.outbox.flush);
  expect((await seenAs(teen)).location.lat).toBeCloseTo(40.036, 3);
});
