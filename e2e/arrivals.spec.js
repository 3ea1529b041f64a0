import { shiftBy } from '@tracker/shared';
import { ago, family, familyWithHome, HOME, ping } from '../server/test/support/factories.js';
import { expect, test } from './support/fixtures.js';

test('check 10: two pings outside a zone give the organizer one exit alert', async ({
  server,
  newPhone,
}) => {
  const { parent, teen, path } = await family(server);
  await teen.post('/pings', ping(0));
  const phone = await newPhone(server, { user: parent });
  await phone.openGroup();
  await phone.tap(/^Safe Zones/);
  await phone.tap('Add a zone');
  await phone.fill({ 'Zone name': 'Home' });
  await phone.tap('Save');
  await phone.tap('Where Riley is');
  await phone.tap('Larger radius');
  await phone.byId('zone-handle').hover();
  const { x, y } = await phone.byId('zone-handle').boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 40, y + 22, { steps: 5 });
  await phone.page.mouse.up();
  await phone.tap('Save');
  await expect
    .poll(() => parent.list(`${path}/zones`))
    .toMatchObject([
      { radiusM: 175, lat: expect.closeTo(40, 3), lng: expect.closeTo(-74.9995, 3) },
    ]);

  for (const northM of [600, 1200, 1800]) await teen.post('/pings', ping(northM));
  await expect(phone.banner).toContainText('Riley left Home');
  await phone.tap(/^Riley left Home/);
  await expect(phone.banner).toBeHidden();
  await phone.tap('Timeline');
  await phone.sees('Riley left Home');

  await phone.page.reload();
  await phone.tap('Alerts');
  await expect(phone.button(/^Riley left Home/)).toHaveCount(1);
  await expect(phone.banner).toBeHidden();
});

test('on my way, in two taps: progress, the check, the late alert and the all-clear, between two browsers', async ({
  server,
  newPhone,
}) => {
  const users = await familyWithHome(server, 3000);
  const parent = await newPhone(server, { user: users.parent });
  const teen = await newPhone(server, { user: users.teen, place: shiftBy(HOME, 3000, 0) });
  await Promise.all([parent.openGroup(), teen.openGroup()]);
  await teen.tap('On my way');
  await teen.tap(/^Home/);
  await parent.sees('Riley is on the way to Home');
  await teen.moveTo(shiftBy(HOME, 1500, 0));
  await expect(parent.page.getByRole('progressbar', { name: 'The way to Home' })).toHaveAttribute(
    'aria-valuenow',
    '52',
  );

  await users.teen.patch('/journeys', { expectBy: ago(-1000) });
  await expect(teen.banner).toContainText('Still on your way to Home?');
  await expect(parent.banner).toBeHidden();
  await server.skipTime(10 * 60_000);
  await expect(parent.banner).toContainText('Riley has not arrived at Home');
  await parent.sees('Riley is late to Home');

  await teen.moveTo(HOME);
  await expect(parent.banner).toContainText('All clear: Riley arrived at Home');
  await expect(parent.text('Riley is late to Home')).toBeHidden();
  expect((await users.parent.list('/alerts')).map(({ kind }) => kind)).toEqual(['arrived', 'late']);
});

test('an organizer sets an expected arrival and skips today, and the member sees it', async ({
  server,
  newPhone,
}) => {
  const users = await familyWithHome(server, 3000);
  const parent = await newPhone(server, { user: users.parent, timezoneId: 'America/Chicago' });
  const teen = await newPhone(server, { user: users.teen });
  for (const phone of [parent, teen]) {
    await phone.openGroup();
    await phone.tap(/^Expected arrivals/);
  }
  await parent.tap('Add an expected arrival');
  await parent.page.getByLabel('By', { exact: true }).fill('22:30');
  await parent.choose('Sat', 'checkbox');
  await parent.toggle(/Skip today/);
  await parent.tap('Save');
  await teen.sees('Riley at Home by 22:30');
  await teen.sees('Mon, Tue, Wed, Thu, Fri, Sat · America/Chicago');
  expect((await users.parent.get(users.path)).expectedArrivals).toMatchObject([
    { skip: { from: expect.any(String) } },
  ]);
});

test('a type that is switched off is silent, and the test alert shows and is marked read', async ({
  server,
  newPhone,
}) => {
  const { parent, teen } = await familyWithHome(server, 3000);
  const phone = await newPhone(server, { user: parent });
  await phone.tab('Settings');
  await phone.tap('Notifications');
  await phone.toggle(/Arrivals/);
  await expect.poll(() => parent.get('/account/notifications')).toMatchObject({ arrival: false });
  await teen.post('/pings', ping(0));
  await phone.tap('Back');
  await phone.tap('Can alerts reach me?');
  await phone.tap('Send a test alert');
  await expect(phone.banner).toContainText('Test alert');

  await phone.tab('Garage');
  await phone.tap('Alerts, 1 unread');
  await phone.tap('Mark all as read');
  await expect.poll(() => parent.list('/alerts')).toMatchObject([{ kind: 'test', isRead: true }]);
});

test('a hidden tab confirms nothing until it is looked at', async ({ server, newPhone }) => {
  const { parent, teen } = await familyWithHome(server, 3000);
  const phone = await newPhone(server, { user: parent });
  const setVisibility = (value) =>
    phone.page.evaluate((visibility) => {
      Object.defineProperty(document, 'visibilityState', { value: visibility, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await phone.sees('Add your first vehicle');
  await setVisibility('hidden');
  await teen.post('/pings', ping(0));
  await expect(phone.button('Alerts, 1 unread')).toBeVisible();
  expect(await parent.list('/alerts/unconfirmed')).toHaveLength(1);
  await setVisibility('visible');
  await expect(phone.banner).toContainText('Riley arrived');
  await expect.poll(() => parent.list('/alerts/unconfirmed')).toEqual([]);
});
