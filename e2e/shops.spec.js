import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { eventually } from '../server/test/support/client.js';
import { pairedCar, record } from '../server/test/support/factories.js';
import { runCommand, samplePath } from '../server/test/support/process.js';
import { expect, test } from './support/fixtures.js';

const TOWN = { lat: 41.3188, lng: -93.8947 };

async function atFindShop(server, newPhone, options) {
  const user = await server.signIn('Dana');
  const car = await pairedCar(user);
  await user.post(car.readings, record({ dtc: ['P0420'] }));
  const phone = await newPhone(server, { user, ...options });
  await phone.tap(/2019 Toyota Camry/);
  await phone.tap(/P0420 · found/);
  await phone.tap('Find Shop');
  return { user, phone };
}

const importShops = (server) =>
  runCommand(['import-shops', samplePath('shops.csv')], server.settings);

test('check 12: booking a slot lists an Appointment as Requested, and the shop confirms it on its page', async ({
  server,
  newPhone,
}) => {
  await importShops(server);
  const { user, phone } = await atFindShop(server, newPhone, { place: TOWN });
  await expect(phone.byId('shop').first()).toContainText('Millrace Auto Repair');
  await phone.byId('shop').first().click();
  await phone.choose('10:00');
  await phone.fill({ Note: 'It rattles' });
  await phone.tap('Request this time');
  await phone.sees('Requested');
  await phone.sees(/^The e-mail was not sent: your server has no mail set up/);
  expect(await user.list('/appointments')).toMatchObject([
    { state: 'requested', note: 'It rattles', issueIds: [expect.any(String)] },
  ]);

  const outbox = path.join(server.settings.DATA_DIR, 'outbox');
  const link = await eventually(async () => {
    const mails = await Promise.all(
      (await readdir(outbox)).map((name) => readFile(path.join(outbox, name), 'utf8')),
    );
    return /http\S+booking\S+/.exec(mails.join().replaceAll('=\r\n', ''))[0];
  });
  const shopPage = await phone.context.newPage();
  await shopPage.goto(link);
  await shopPage.getByRole('button', { name: 'Confirm' }).click();
  await expect(shopPage.getByRole('status')).toContainText('You confirmed');
  await shopPage.close();
  await phone.sees('Confirmed');

  await phone.tap('Cancel appointment');
  await phone.tap('Cancel it');
  await phone.sees('Cancelled');
});

test('with no shops the screen says so, with no permission it takes coordinates, and offline it cannot book', async ({
  server,
  newPhone,
}) => {
  const { phone } = await atFindShop(server, newPhone);
  const searchNear = async (place) => {
    await phone.tap('Search near coordinates');
    await phone.fill({ Coordinates: place });
    await phone.tap('Use');
  };
  await searchNear('40, -75');
  await phone.sees('No shops are loaded');

  await importShops(server);
  await searchNear('41.32, -93.9');
  await phone.byId('shop').first().click();
  await phone.context.setOffline(true);
  await phone.sees(/^Booking needs a connection/);
  await expect(phone.button('Request this time')).toBeDisabled();
});
