import { CAMRY, dayFromNow, family } from '../server/test/support/factories.js';
import { expect, test } from './support/fixtures.js';

test("the browser's Back goes back one screen, asks about a half-filled form, and stops no SOS", async ({
  server,
  newPhone,
}) => {
  const { parent, teen } = await family(server);
  const phone = await newPhone(server, { user: teen });
  await phone.tap('Add vehicle');
  await phone.fill({ Make: 'Toyota' });
  await phone.page.goBack();
  await phone.tap('Keep editing');
  await expect(phone.field('Make')).toHaveValue('Toyota');

  await phone.tab('Groups');
  await phone.button('SOS').click({ delay: 2300 });
  await phone.sees('Sending in');
  await phone.page.goBack();
  await phone.sees(/^Sending an SOS in/);
  await phone.sees(/^Your SOS is open/);
  expect(await parent.list('/alerts')).toMatchObject([{ kind: 'sos' }]);
});

test('an SOS stays in sight from another tab, until it is ended', async ({ server, newPhone }) => {
  const phone = await newPhone(server, { user: await server.signIn('Dana') });
  await phone.tab('Groups');
  await phone.button('SOS').click({ delay: 2300 });
  await phone.tab('Garage');
  await phone.sees(/^Sending an SOS in/);
  await phone.tap(/^Your SOS is open/);
  await phone.tap("I'm OK");
  await phone.tap("Yes, I'm OK");
  await phone.sees('Your SOS is over');
  await phone.tab('Garage');
  await expect(phone.text(/^Your SOS/)).toHaveCount(0);
});

test('a date with a two-digit year is not saved as another day', async ({ server, newPhone }) => {
  const user = await server.signIn('Dana');
  const phone = await newPhone(server, { user });
  await phone.tab('Trips');
  await phone.tap('Add a missed trip');
  await phone.page.getByLabel('Date', { exact: true }).fill('0026-01-02');
  await phone.fill({ Distance: '12' });
  await phone.tap('Save');
  await phone.sees(/four-digit year/);

  await phone.page.getByLabel('Date', { exact: true }).fill('2026-01-02');
  await phone.tap('Save');
  await expect.poll(() => user.list('/trips')).toMatchObject([{ date: '2026-01-02' }]);
});

test('a second tap on Mark done does not skip the next period', async ({ server, newPhone }) => {
  const user = await server.signIn('Dana');
  const vehicleId = (await user.post('/vehicles', CAMRY)).id;
  await user.post('/reminders', {
    vehicleId,
    type: 'registration',
    title: 'Tags',
    dueDate: dayFromNow(3),
    intervalMonths: 12,
  });
  const phone = await newPhone(server, { user });
  await phone.tap(/^Reminders/);
  await phone.tap('Mark Tags done');
  await phone.sees('Upcoming');
  await phone.tap('Mark Tags done');
  await phone.sees('Done already?');
  expect(await user.list('/reminders')).toHaveLength(2);
});

test('an invite outlasts a reload before signing in', async ({ server, newPhone }) => {
  const { group } = await family(server);
  const phone = await newPhone(server, { path: `/?invite=${group.inviteCode}` });
  await phone.sees(/^You have an invite/);
  await phone.page.reload();
  await phone.signIn('sam@example.com', 'Sam');
  await expect(phone.field('Invite code')).toHaveValue(group.inviteCode);
  expect(phone.page.url()).not.toContain('invite');
});
