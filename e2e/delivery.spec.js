import { DAY, MINUTE } from '@tracker/shared';
import {
  ago,
  family,
  familyWithHome,
  GATE_M,
  parked,
  ping,
} from '../server/test/support/factories.js';
import { expect, test } from './support/fixtures.js';
import { picture } from './support/inspect.js';

const unreadOf = async (user) => (await user.list('/alerts')).filter(({ isRead }) => !isRead);

test('"Can alerts reach me?" shows a type that is off and mail that is down, and its test tries mail', async ({
  server,
  startMail,
  newPhone,
}) => {
  const user = await server.signIn('Dana');
  const smtp = await startMail();
  smtp.setFaults({ connect: '421 Down' });
  const phone = await newPhone(server, { user, isDark: false });
  await phone.tab('Settings');
  await phone.tap('Notifications');
  await phone.toggle(/^SOS/);
  await phone.tap('Back');
  await phone.tap('Can alerts reach me?');
  await phone.sees(/^Switched off: SOS/);
  await phone.sees(/^Mail cannot reach you/);

  await phone.tap('Send a test alert');
  await phone.sees(/^The e-mail is not sent yet/);
  await picture(phone, 'paths-failing');
  smtp.setFaults();
  await server.skipTime(15 * MINUTE);
  await phone.sees('The e-mail was sent.');
  await phone.sees(/^Arrivals, late alerts and critical faults go to/);
  expect(smtp.textsTo(user.email)).toHaveLength(1);

  await phone.context.setOffline(true);
  await phone.tap('Back');
  await phone.tap('Can alerts reach me?');
  await phone.sees('This could not be checked.');
  await picture(phone, 'paths-offline');
});

for (const isOffline of [false, true]) {
  test(`Mark all as read clears the banners, and the server learns of it: ${isOffline ? 'offline' : 'online'}`, async ({
    server,
    newPhone,
  }) => {
    const user = await server.signIn('Dana');
    const phone = await newPhone(server, { user });
    await phone.tap('Alerts');
    for (let count = 1; count <= 3; count++) {
      await user.post('/alerts/test', {});
      await expect(phone.page.getByRole('img', { name: 'Unread' })).toHaveCount(count);
    }
    await expect(phone.banner).toBeVisible();

    await phone.context.setOffline(isOffline);
    await phone.tap('Mark all as read');
    await expect(phone.banner).toBeHidden();
    await phone.context.setOffline(false);
    await expect.poll(() => unreadOf(user), { timeout: 15_000 }).toEqual([]);
  });
}

test("a removed member's banner, alerts and unread count go from an open app", async ({
  server,
  newPhone,
}) => {
  const { parent, teen, path } = await familyWithHome(server, GATE_M);
  const phone = await newPhone(server, { user: parent });
  await phone.sees('Add your first vehicle');
  await teen.post('/pings', parked());
  await expect(phone.banner).toContainText('Riley arrived at Home');
  await expect(phone.button(/^Alerts.*1/)).toBeVisible();

  await parent.delete(`${path}/members/${teen.id}`);
  await expect(phone.banner).toBeHidden();
  await phone.tap('Alerts');
  await phone.sees('No alerts');
});

test('the timeline reaches all of 400 events', async ({ server, newPhone }) => {
  const { parent, teen, path } = await family(server);
  await teen.post('/pings', ping(500));
  await parent.post(`${path}/zones`, {
    name: 'Gym',
    lat: 40,
    lng: -75,
    radiusM: 100,
    alertUserIds: [teen.id],
  });

  await server.skipTime(20 * DAY);
  const pings = Array.from({ length: 200 }, (_, visit) =>
    [0, 0, 500, 500].map((northM, i) =>
      ping(northM, { at: ago(-(visit * 140 + i * 5 + 5) * MINUTE) }),
    ),
  ).flat();
  await teen.post('/pings', pings);

  const phone = await newPhone(server, { user: parent });
  await phone.openGroup();
  await phone.tap('Timeline');
  const events = phone.text(/^Riley (entered|left) Gym/);
  for (const count of [150, 300]) {
    await expect(events).toHaveCount(count);
    await phone.tap('Show earlier');
  }
  await expect(events).toHaveCount(400);
});
