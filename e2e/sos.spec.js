import { shiftBy } from '@tracker/shared';
import { family, familyWithHome, HOME } from '../server/test/support/factories.js';
import { expect, test } from './support/fixtures.js';
import { accessProblems, picture } from './support/inspect.js';

async function holdSos(phone, ms) {
  await phone.tab('Groups');
  await phone.button('SOS').click({ delay: ms });
}

test('check 11: an SOS that is cancelled within 5 s sends nothing', async ({
  server,
  newPhone,
}) => {
  const { parent, teen } = await family(server);
  const phone = await newPhone(server, { user: teen, place: HOME });
  const sent = [];
  phone.page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/sos')) sent.push(request);
  });
  await phone.tab('Settings');
  await phone.tap('Emergency contacts');
  await phone.tap('Add a contact');
  await phone.fill({ Name: 'Jo', Phone: '212 555 0100', 'E-mail': 'jo@example.com' });
  await phone.tap('Save');
  await phone.sees('212 555 0100 · jo@example.com');

  await holdSos(phone, 2300);
  await phone.sees('Sending in');
  await phone.tap('Cancel');
  await phone.sees(/Nothing was sent/);
  await phone.page.waitForTimeout(6000);
  expect([sent, await parent.list('/alerts')]).toEqual([[], []]);
});

test('an SOS made offline and paused says so, goes later, and opens on the map for a parent', async ({
  server,
  newPhone,
}) => {
  const { parent, teen, path } = await family(server);
  await teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused' });
  const [phone, watcher] = [
    await newPhone(server, { user: teen, place: HOME }),
    await newPhone(server, { user: parent }),
  ];
  await phone.sees('Add your first vehicle');
  await phone.context.setOffline(true);
  await holdSos(phone, 2300);
  await phone.sees('Not sent yet');
  await picture(phone, 'sos-unsent');

  await phone.context.setOffline(false);
  await phone.sees('Shown on their phone.');
  await watcher.tap(/^SOS from Riley/);
  await watcher.sees(/40.00000, -75.00000/);
  await expect(watcher.page.getByRole('group', { name: 'Where the SOS was sent' })).toBeVisible();
});

test('in two browsers: an SOS, a later position, "I\'m on it" and "I\'m OK"', async ({
  server,
  newPhone,
}) => {
  const users = await familyWithHome(server, 2000);
  await users.teen.patch(`${users.path}/members/${users.teen.id}`, { sharing: 'paused' });
  const teen = await newPhone(server, { user: users.teen, place: shiftBy(HOME, 2000, 0) });
  const parent = await newPhone(server, { user: users.parent, isDark: false });
  await teen.tab('Settings');
  await teen.tap('Profile');
  await teen.fill({ Phone: '(212) 555-0142' });
  await teen.tap('Save');

  await holdSos(teen, 2300);
  await teen.sees(/even while sharing is paused/);
  await expect(parent.banner).toContainText('1.2 mi from Home');
  await picture(parent, 'sos-banner');
  await parent.tap(/^SOS from Riley/);
  await parent.sees(/^1.2 mi from Home/);
  for (const name of ['Call', 'Text', 'Open in maps'])
    await expect(parent.button(name)).toBeInViewport();

  await teen.page.waitForTimeout(6000);
  await teen.moveTo(shiftBy(HOME, 2150, 0));
  await parent.sees(/^1.3 mi from Home/, 20_000);
  await parent.tap("I'm on it");
  await teen.sees('Dana is on it');
  await parent.sees('You are on it');
  await picture(parent, 'sos-answered');
  await picture(teen, 'sos-own-answered');
  expect([await accessProblems(parent.page), await accessProblems(teen.page)]).toEqual([[], []]);

  await teen.tap("I'm OK");
  await teen.tap("Yes, I'm OK");
  await teen.sees('Your SOS is over');
  await parent.sees('Riley is OK');
  await picture(parent, 'sos-ended');
  await picture(teen, 'sos-own-ended');
  expect((await users.parent.list('/alerts'))[0]).toMatchObject({ type: 'sos', kind: 'ended' });
  expect(await users.parent.list('/sos')).toEqual([]);
});

test('a thumb on the tab bar does not stop the countdown, and an organizer can close the SOS', async ({
  server,
  newPhone,
}) => {
  const users = await family(server);
  const teen = await newPhone(server, { user: users.teen, place: HOME, isDark: false });
  const parent = await newPhone(server, { user: users.parent });
  await holdSos(teen, 2300);
  await teen.tab('Trips');
  await teen.sees(/^Sending an SOS in/);
  await teen.sees(/^Your SOS is open/);
  await picture(teen, 'sos-own-strip');

  await parent.tap('Dismiss alert');
  await parent.tap(/^Riley needs help/);
  await picture(parent, 'sos-no-number');
  await parent.tap('Close this SOS');
  await parent.tap('Close it');
  await parent.sees(/^Dana ended it/);
  await expect(teen.text(/^Your SOS is open/)).toHaveCount(0);
});

test('mail that is refused shows as not sent, to the sender and in Emergency Contacts', async ({
  server,
  startMail,
  newPhone,
}) => {
  const user = await server.signIn('Riley');
  await user.post('/contacts', { name: 'Mum', phone: '2125550100', email: 'nobody@example.com' });
  await user.post('/contacts', { name: 'Jo', phone: '2125550101', email: 'jo@example.com' });
  const smtp = await startMail();
  smtp.setFaults({ data: '550 5.4.5 Daily sending quota exceeded' });
  const phone = await newPhone(server, { user, place: HOME });

  await holdSos(phone, 2300);
  await phone.sees('The e-mail was not sent: there is no such address.');
  await phone.sees(/^The e-mail is not sent yet: the mail server refused it/);
  await picture(phone, 'sos-mail-refused');
  smtp.setFaults();
  await server.skipTime(3 * 60_000);
  await phone.sees('The e-mail was sent.');

  await phone.tab('Settings');
  await phone.tap('Emergency contacts');
  await phone.sees('The e-mail was not sent: there is no such address.');
  await picture(phone, 'contact-refused');
});

test('with no group, no position and only a keyboard, an SOS still goes and says what went', async ({
  server,
  newPhone,
}) => {
  const phone = await newPhone(server, { user: await server.signIn('Dana') });
  await phone.tab('Groups');
  await phone.button('SOS').press('Enter');
  await phone.button('Start SOS').press('Enter');
  await phone.sees('Nobody in a group could be alerted.');
  await phone.sees(/^None could be found yet/);
});

test('deleting the account warns of the group that ends, and leaves nothing in the browser', async ({
  server,
  newPhone,
}) => {
  const { parent, teen } = await family(server);
  const phone = await newPhone(server, { user: parent });
  await phone.openGroup();
  await phone.tab('Settings');
  await phone.tap('Delete account');
  await phone.sees(/last organizer of Family/);
  await phone.tap('Delete');

  await phone.sees('Send me a code');
  await expect(phone.text(/sign-in has ended/)).toHaveCount(0);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(parent.id);
  expect(await teen.list('/groups')).toEqual([]);
});
