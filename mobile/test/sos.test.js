import { HOUR, toIso } from '@tracker/shared';
import { eventually } from '../../server/test/support/client';
import { family, familyWithHome, GATE_M, parked } from '../../server/test/support/factories';
import { phone } from './fakes/phone';
import { deliverFixes, launch, launchAs } from './support/app';
import { useWorld } from './support/world';

const world = useWorld();

async function readyToCall() {
  const { parent, teen } = await family(world);
  await teen.post('/contacts', { name: 'Jo', phone: '+1 (212) 555-0100' });
  const app = await launchAs(world, teen);
  const storeOf = (hook) => hook.of(app.account());
  await storeOf(require('../src/stores/contacts').useContacts).getState().load();
  const sosAlerts = async () => (await parent.list('/alerts')).filter(({ type }) => type === 'sos');
  return { app, parent, sosAlerts, sos: storeOf(require('../src/stores/sos').useSos).getState };
}

test('after five thumps it goes with the last known position, and the composer opens filled in', async () => {
  const { sos, sosAlerts } = await readyToCall();
  phone().location.lastKnown = {
    timestamp: Date.now() - HOUR,
    coords: { latitude: 41.5, longitude: -75, accuracy: 20 },
  };
  sos().begin();
  await eventually(() => expect(sos().outcome).toMatchObject({ alertedCount: 1 }));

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
  expect(sos().call).not.toBeNull();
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
  await tracker.tick();
  expect([answers, phone().location.task]).toMatchObject([[{ call: { lat: 42 } }], null]);
});

test('it passes an upload that hangs, and goes even when the disk is full', async () => {
  launch({ isActive: false });
  const { openOutbox } = require('../src/services/outbox/outbox');
  const { phoneStorage } = require('../src/services/storage/jsonStorage');
  const send = jest.fn(async () => ({}));
  const outbox = await openOutbox(phoneStorage, {
    trip: { send: () => new Promise(() => {}) },
    sos: { isUrgent: true, send },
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
