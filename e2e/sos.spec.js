import { family, HOME } from '../server/test/support/factories.js';
import { expect, test } from './support/fixtures.js';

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
  phone.page.on('request', (request) => request.url().endsWith('/sos') && sent.push(request));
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

  await phone.context.setOffline(false);
  await phone.sees('An alert is on its way to 1 member.');
  await watcher.tap(/^SOS from Riley/);
  await watcher.sees(/40.00000, -75.00000/);
  await expect(watcher.page.getByRole('group', { name: 'Where the SOS was sent' })).toBeVisible();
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
  await phone.sees(/^None could be found/);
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
