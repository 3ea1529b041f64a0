import { HOUR, MINUTE, toIso } from '@tracker/shared';
import { eventually } from '../../server/test/support/client';
import { family, familyWithHome, GATE_M, parked } from '../../server/test/support/factories';
import { phone } from './fakes/phone';
import { deliverFixes, launch, launchAs } from './support/app';
import { useWorld } from './support/world';

const world = useWorld();

async function readyToCall() {
  const { parent, teen, path } = await family(world);
  await teen.post('/contacts', { name: 'Jo', phone: '+1 (212) 555-0100' });
  const app = await launchAs(world, teen);
  const storeOf = (hook) => hook.of(app.account());
  await storeOf(require('../src/stores/contacts').useContacts).getState().load();
  const sosAlerts = async () => (await parent.list('/alerts')).filter(({ type }) => type === 'sos');
  return {
    app,
    parent,
    teen,
    path,
    sosAlerts,
    sos: storeOf(require('../src/stores/sos').useSos).getState,
  };
}

test('after five thumps it goes with the last known position, and the composer opens filled in', async () => {
  const { sos, sosAlerts } = await readyToCall();
  phone().location.lastKnown = {
    timestamp: Date.now() - HOUR,
    coords: { latitude: 41.5, longitude: -75, accuracy: 20 },
  };
  sos().begin();
  await eventually(() => expect(Object.values(sos().calls)).toMatchObject([{ alertedCount: 1 }]));

  expect(await sosAlerts()).toMatchObject([
    { lat: 41.5, body: expect.stringContaining('Last known position') },
  ]);
  expect(phone().thumps).toBe(6);
  await eventually(() =>
    expect(phone().composed).toEqual([
      { addresses: ['+12125550100'], message: expect.stringContaining('41.50000, -75.00000') },
    ]),
  );
});

test('put in a pocket during the countdown, it goes at once', async () => {
  const { app, sos, sosAlerts } = await readyToCall();
  sos().begin();
  app.setActive(false);
  expect(sos().secondsLeft).toBeNull();
  await eventually(async () => expect(await sosAlerts()).toHaveLength(1));
});

test('with no signal it outlasts a restart, and then goes', async () => {
  const { app, sosAlerts } = await readyToCall();
  world.setSignal(false);
  await app.account().outbox.add('sos', { at: toIso(Date.now()) });
  const relaunched = await launch({ isActive: false }).currentAccount();
  world.setSignal(true);
  await eventually(relaunched.outbox.tick);
  expect(await sosAlerts()).toHaveLength(1);
});

test('while it is unsent the location task keeps the app awake, and a fix that comes later goes with it', async () => {
  const user = await world.signIn('Dana');
  const { outbox, tracker } = (await launchAs(world, user)).account();
  const answers = [];
  outbox.on('sent', ({ answer }) => answers.push(answer));
  world.setSignal(false);
  await outbox.add('sos', { at: toIso(Date.now()) });
  await tracker.tick();
  await deliverFixes([{ lat: 42, lng: -75, at: Date.now() }]);

  world.setSignal(true);
  await eventually(outbox.flush);
  expect(answers).toMatchObject([{ lat: 42 }]);
  await user.post(`/sos/${answers[0].id}/end`);
  await eventually(() => expect(phone().location.task).toBeNull());
});

test('paused, with no signal and locked in the countdown, it is tried with every fix, and gives both places', async () => {
  const { app, teen, path, sos, sosAlerts } = await readyToCall();
  await teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused' });
  await eventually(() => expect(phone().location.task).toBeNull());
  world.setSignal(false);
  sos().begin();
  await eventually(() => expect(phone().location.task).not.toBeNull());
  app.setActive(false);
  await deliverFixes([{ lat: 40, lng: -75, at: Date.now() }]);
  await eventually(() => expect(app.account().outbox.hasUrgent()).toBe(true));

  await world.pass(20 * MINUTE);
  world.setSignal(true);
  await deliverFixes([{ lat: 40.03, lng: -75, at: Date.now() }]);
  expect(await sosAlerts()).toMatchObject([
    { body: expect.stringMatching(/Position at .*: 40\.03000.*Position at .*: 40\.00000/) },
  ]);
});

test('cancelled while paused, it leaves no task running', async () => {
  const { teen, path, sos } = await readyToCall();
  await teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused' });
  sos().begin();
  sos().cancel();
  await eventually(() => expect(phone().location.task).toBeNull());
});

test('while paused and after a restart the phone keeps its position up to date, for two hours', async () => {
  const { app, parent, teen, path, sos } = await readyToCall();
  await teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused' });
  await eventually(() => expect(phone().location.task).toBeNull());
  sos().begin();
  await eventually(() => expect(phone().location.task).not.toBeNull());
  app.setActive(false);
  await eventually(() => expect(Object.keys(sos().calls)).toHaveLength(1));

  launch({ isActive: false });
  async function moveAfter(ms, lat) {
    await world.pass(ms);
    await deliverFixes([{ lat, lng: -75, at: Date.now() }]);
    return (await parent.list('/sos'))[0].lat;
  }
  expect([
    await moveAfter(MINUTE, 40.01),
    await moveAfter(HOUR, 40.02),
    await moveAfter(HOUR, 40.03),
  ]).toEqual([40.01, 40.02, 40.02]);
  expect(phone().location.task).toBeNull();
});

test('"I\'m OK" with no signal waits in the outbox, and then ends it', async () => {
  const { app, parent, sos } = await readyToCall();
  sos().begin();
  app.setActive(false);
  await eventually(() => expect(Object.keys(sos().calls)).toHaveLength(1));
  world.setSignal(false);
  await sos().endOwn();
  world.setSignal(true);
  await eventually(app.account().outbox.flush);
  expect(await parent.list('/alerts')).toMatchObject([{ title: 'Riley is OK' }, { kind: 'sos' }]);
});

test('it passes an upload that hangs, and goes even when the disk is full', async () => {
  launch({ isActive: false });
  const { openOutbox } = require('../src/services/outbox/outbox');
  const { phoneStorage } = require('../src/services/storage/jsonStorage');
  const send = jest.fn(async () => ({}));
  const outbox = await openOutbox(phoneStorage, {
    trip: { laneOf: () => 'trips', send: () => new Promise(() => {}) },
    sos: { laneOf: () => 'sos', isUrgent: true, send },
  });
  await outbox.add('trip', {});
  phone().diskLimit = 0;
  await outbox.add('sos', 'help');

  await eventually(() => expect(send.mock.calls).toEqual([['help']]));
  expect(phone().crashes.splice(0)).toHaveLength(1);
});

test("a watcher's SOS is urgent, and is not folded into that person's other news", async () => {
  const { parent, teen } = await familyWithHome(world, GATE_M);
  await launchAs(world, parent);
  const app = launch({ isActive: false });
  await teen.post('/sos', {});
  await teen.post('/pings', parked());
  await (await app.currentAccount()).notifier.check();
  expect(phone().notifications.shown).toMatchObject([
    { title: 'SOS from Riley', interruptionLevel: 'timeSensitive' },
    { title: 'Riley arrived at Home' },
  ]);
});

test('opened after a start with no screen, the app knows of the SOS that came meanwhile', async () => {
  const { parent, teen } = await family(world);
  await launchAs(world, parent);
  const app = launch({ isActive: false });
  await deliverFixes([{ lat: 40, lng: -75, at: Date.now() }]);
  await eventually(() => expect(app.account().connection.isOpen()).toBe(true));
  const { id } = await teen.post('/sos', {});
  await eventually(() => expect(phone().notifications.shown).toHaveLength(1));

  app.setActive(true);
  await require('../src/stores/openStores').openStores(app.account());
  const sos = require('../src/stores/sos').useSos.of(app.account());
  await eventually(() => expect(Object.keys(sos.getState().calls)).toEqual([id]));
});

test('an SOS shows on a phone that has yet to hear that the type was switched back on', async () => {
  const { parent, teen } = await family(world);
  await parent.put('/account/notifications', { sos: false });
  const app = await launchAs(world, parent);
  const profile = require('../src/stores/profile').useProfile.of(app.account());
  await eventually(() => expect(profile.getState().notifications.sos).toBe(false));
  await parent.put('/account/notifications', { sos: true });
  await teen.post('/sos', {});
  await eventually(() => expect(phone().notifications.shown).toHaveLength(1));
});
