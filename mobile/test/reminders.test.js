import { DAY } from '@tracker/shared';
import moment from 'moment';
import { Platform } from 'react-native';
import { eventually } from '../../server/test/support/client';
import { CAMRY } from '../../server/test/support/factories';
import { phone } from './fakes/phone';
import { launchAs, shownTitles } from './support/app';
import { useWorld } from './support/world';

const world = useWorld();
const inDays = (days) => moment(Date.now()).add(days, 'days').format('YYYY-MM-DD');
const waiting = () => [...phone().notifications.waiting.values()];

async function withReminders(dueInDays) {
  const user = await world.signIn('Dana');
  const vehicleId = (await user.post('/vehicles', CAMRY)).id;
  const ids = [];
  for (const days of dueInDays)
    ids.push(
      (
        await user.post('/reminders', {
          vehicleId,
          type: 'custom',
          title: 'Tax',
          dueDate: inDays(days),
        })
      ).id,
    );
  return { user, ids, app: await launchAs(world, user) };
}

test("the system is given each coming reminder, and the server's alert for it does not show beside it", async () => {
  const { user, app } = await withReminders([20]);
  await eventually(() =>
    expect(waiting()).toMatchObject([
      { title: 'Camry: Tax is due soon', date: moment(inDays(6)).hour(9).valueOf() },
      { title: 'Camry: Tax is overdue', date: moment(inDays(21)).hour(9).valueOf() },
    ]),
  );

  await world.pass(7 * DAY);
  await eventually(async () => expect(await user.list('/alerts')).toMatchObject([{ kind: 'due' }]));
  await eventually(app.account().notifier.check);
  // Android may have dropped its own, so there the alert takes its place in the tray.
  const [planned] = phone().notifications.waiting.keys();
  expect(phone().notifications.shown).toMatchObject(
    Platform.OS === 'ios' ? [] : [{ identifier: planned }],
  );
  expect(await user.list('/alerts/unconfirmed')).toEqual([]);
});

test('one that is overdue already shows at once', async () => {
  const { user, ids } = await withReminders([20]);
  await user.patch(`/reminders/${ids[0]}`, { dueDate: inDays(-2) });
  await eventually(() =>
    expect([shownTitles(), waiting()]).toEqual([['Camry: Tax is overdue'], []]),
  );
});

test('only the nearest fifty wait, and none once the type is off or the user signs out', async () => {
  const { app } = await withReminders(Array.from({ length: 40 }, (_, i) => 20 + 20 * i));
  const profile = require('../src/stores/profile').useProfile.of(app.account()).getState();
  await eventually(() => expect(waiting()).toHaveLength(50));
  expect(Math.max(...waiting().map(({ date }) => date))).toBe(
    moment(inDays(501)).hour(9).valueOf(),
  );

  await profile.setNotifications({ reminder: false });
  await eventually(() => expect(waiting()).toEqual([]));
  await profile.setNotifications({ reminder: true });
  await eventually(() => expect(waiting()).toHaveLength(50));
  await app.endSession(app.account());
  expect(waiting()).toEqual([]);
});
