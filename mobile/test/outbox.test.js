import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toIso } from '@tracker/shared';
import { eventually } from '../../server/test/support/client';
import { CAMRY, family, pairedCar, ping, record } from '../../server/test/support/factories';
import { phone } from './fakes/phone';
import { deliverFixes, launch, launchAs, shownTitles } from './support/app';
import { useWorld } from './support/world';

const world = useWorld();

const typedTrip = (fields) => ({
  source: 'manual',
  isTypedIn: true,
  distance: 5,
  startAt: Date.now(),
  endAt: Date.now(),
  utcOffsetMinutes: 0,
  ...fields,
});
const queued = ({ outbox }) => outbox.state.getState().items;

test('a refused record is set aside with its message, and the trip and ping round it go', async () => {
  const { teen, seenAs } = await family(world);
  const car = await pairedCar(teen, { vin: '1M8GDM9AXKP042788' });
  const account = (await launchAs(world, teen)).account();
  world.setSignal(false);
  await account.outbox.add('trip', typedTrip());
  await account.outbox.add('reading', {
    deviceId: car.deviceId,
    record: record({ vin: '1HGCM82633A004352' }),
  });
  await account.outbox.add('reading', { deviceId: car.deviceId, record: record() });
  await account.outbox.add('ping', ping(0));
  await expect(account.outbox.flush()).rejects.toThrow("Can't reach the server");

  world.setSignal(true);
  await eventually(account.outbox.flush);
  expect([
    (await teen.list('/trips')).length,
    (await teen.list(`${car.path}/readings`)).length,
    (await seenAs(teen)).location.lat,
  ]).toEqual([1, 1, 40]);
  const relaunched = await launch({ isActive: false }).currentAccount();
  expect(queued(relaunched)).toMatchObject([
    { kind: 'reading', problem: expect.stringContaining('pair it again') },
  ]);
});

test.each([429, 503])('a %i is tried again, after a wait', async (status) => {
  launch({ isActive: false });
  const { ApiProblem } = require('@tracker/shared');
  const { openOutbox } = require('../src/services/outbox/outbox');
  const { phoneStorage } = require('../src/services/storage/jsonStorage');
  const send = jest.fn().mockRejectedValueOnce(new ApiProblem('Busy', { status }));
  const outbox = await openOutbox(phoneStorage, { note: { laneOf: () => 'notes', send } });
  await outbox.add('note', 'hello');
  await new Promise(setImmediate);
  await outbox.tick();
  expect([send.mock.calls.length, queued({ outbox })]).toEqual([
    1,
    [expect.not.objectContaining({ problem: 'Busy' })],
  ]);

  await world.pass(MINUTE);
  await outbox.tick();
  expect([send.mock.calls, queued({ outbox })]).toEqual([[['hello'], ['hello']], []]);
});

test.each([200, 401, 404])(
  "a Wi-Fi sign-in page's %i is no answer from the server",
  async (status) => {
    const { teen, group } = await family(world);
    const app = await launchAs(world, teen);
    const { outbox } = app.account();
    world.setSignal(false, `HTTP/1.1 ${status} Hello\r\nConnection: close\r\n\r\n<p>Sign in</p>`);
    await outbox.add('sharing', { groupId: group.id, sharing: 'paused', at: toIso(Date.now()) });
    await eventually(() => expect(outbox.flush()).rejects.toThrow('not a Family Tracker server'));
    expect(queued(app.account())).toEqual([
      expect.not.objectContaining({ problem: expect.anything() }),
    ]);
  },
);

test('a pause made offline goes ahead of later pings, and hides them', async () => {
  const { parent, teen, group } = await family(world);
  const listener = await parent.listen();
  const { outbox } = (await launchAs(world, teen)).account();
  world.setSignal(false);
  await outbox.add('ping', ping(0));
  await outbox.add('sharing', { groupId: group.id, sharing: 'paused', at: toIso(Date.now()) });
  await outbox.add('ping', ping(5000));
  await expect(outbox.flush()).rejects.toThrow();
  await world.pass(HOUR);
  world.setSignal(true);
  await eventually(outbox.flush);
  await eventually(() => expect(listener.of('ping.update')).toMatchObject([{ lat: 40 }]));
});

test.each([500, null])(
  'a trip upload that keeps getting %s holds up nothing but its own edit',
  async (status) => {
    const { teen, seenAs } = await family(world);
    const car = await pairedCar(teen);
    const account = (await launchAs(world, teen)).account();
    const { outbox } = account;
    const id = randomUUID();
    world.setFault({ request: /^POST \/trips/, status });
    await outbox.add('trip', typedTrip({ id }));
    await outbox.add('tripChange', { id, changes: { note: 'Edited' } });
    await outbox.add('reading', { deviceId: car.deviceId, record: record() });
    await outbox.add('ping', ping(0));
    await eventually(() =>
      expect(queued(account).map(({ kind }) => kind)).toEqual(['trip', 'tripChange']),
    );
    expect((await seenAs(teen)).location.lat).toBe(40);

    world.setFault(null);
    for (const isUp of [false, true]) world.setSignal(isUp);
    await eventually(outbox.flush);
    expect(await teen.list('/trips')).toMatchObject([{ note: 'Edited' }]);
  },
);

test('pings that keep failing do not hold up a pause, and no ping passes a pause that is failing', async () => {
  const { teen, group, seenAs } = await family(world);
  const account = (await launchAs(world, teen)).account();
  const share = (sharing) =>
    account.outbox.add('sharing', { groupId: group.id, sharing, at: toIso(Date.now()) });
  world.setFault({ request: /^POST \/pings/, status: 503 });
  await account.outbox.add('ping', ping(0));
  await share('paused');
  await eventually(async () => expect((await seenAs(teen)).sharing).toBe('paused'));

  world.setFault(null);
  await share('on');
  await eventually(account.outbox.flush);
  world.setFault({ request: /^PATCH \/groups/, status: 500 });
  await share('paused');
  await account.outbox.add('ping', ping(5000));
  await expect(account.outbox.flush()).rejects.toThrow();
  expect(queued(account).map(({ kind }) => kind)).toEqual(['sharing', 'ping']);
});

test('a batch that the server keeps failing on steps aside for newer ones, and is not dropped', async () => {
  launch({ isActive: false });
  const { ApiProblem } = require('@tracker/shared');
  const { openOutbox } = require('../src/services/outbox/outbox');
  const { phoneStorage } = require('../src/services/storage/jsonStorage');
  const send = async (batch) =>
    batch.includes('bad') && Promise.reject(new ApiProblem('Fault', { status: 500 }));
  const outbox = await openOutbox(phoneStorage, {
    ping: { laneOf: () => 'pings', isBatched: true, send },
  });
  await outbox.add('ping', 'bad');
  for (let i = 0; i < 3; i++) await expect(outbox.flush()).rejects.toThrow('Fault');
  await outbox.add('ping', 'good');
  await expect(outbox.flush()).rejects.toThrow('Fault');
  expect(queued({ outbox })).toMatchObject([{ payload: 'bad' }]);
});

test('a trip whose car was deleted meanwhile is kept', async () => {
  const user = await world.signIn('Dana');
  const { id } = await user.post('/vehicles', CAMRY);
  const { outbox } = (await launchAs(world, user)).account();
  await user.delete(`/vehicles/${id}`);
  await outbox.add('trip', typedTrip({ vehicleId: id }));
  await outbox.flush();
  expect(await user.list('/trips')).toMatchObject([{ vehicleId: null }]);
});

test("signing out leaves none of the first person's pins, cache or queue for the next", async () => {
  const { parent, teen } = await family(world);
  await parent.post('/pings', ping(0, { lat: 41.23456 }));
  const app = await launchAs(world, teen);
  expect([...phone().disk.values()].join()).toContain('41.23456');
  world.setSignal(false);
  await app.account().outbox.add('trip', typedTrip());
  await app.endSession(app.account());
  expect([[...phone().disk.keys()], phone().keychain.size, phone().location.task]).toEqual([
    ['phone:session'],
    0,
    null,
  ]);

  world.setSignal(true);
  const next = await world.signIn('Morgan');
  expect(queued((await launchAs(world, next)).account())).toEqual([]);
  expect([await next.list('/trips'), await teen.list('/trips')]).toEqual([[], []]);
});

test('a 401 in the background signs out and stops the task, and keeps the queue for that account', async () => {
  const { teen } = await family(world);
  await launchAs(world, teen);
  const app = launch({ isActive: false });
  await teen.post('/auth/sign-out');
  await deliverFixes([{ lat: 40, lng: -75, at: Date.now() }]);
  await eventually(() =>
    expect([app.account(), phone().location.task, shownTitles()]).toEqual([
      null,
      null,
      ['You were signed out'],
    ]),
  );

  const again = await world.signIn(null, teen.email);
  await launchAs(world, again);
  await eventually(async () =>
    expect((await again.list('/groups'))[0].members[1].location.lat).toBe(40),
  );
});

test('a token left in the keychain by an earlier install is cleared', async () => {
  phone().keychain.set('token', { value: 'old' });
  expect([await launch({ isActive: true }).currentAccount(), phone().keychain.size]).toEqual([
    null,
    0,
  ]);
});
