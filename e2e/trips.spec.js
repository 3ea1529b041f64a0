import { readFile } from 'node:fs/promises';
import { shiftBy } from '@tracker/shared';
import { HOME, trip } from '../server/test/support/factories.js';
import { expect, test } from './support/fixtures.js';

async function openTrips(server, newPhone, user) {
  const phone = await newPhone(server, { user, place: HOME });
  await phone.tab('Trips');
  return phone;
}

/** Moves north at 50 m a second, which is as fast as a route is believed. */
async function drive(phone, fromM, toM) {
  for (let northM = fromM + 50; northM <= toM; northM += 50) {
    await phone.page.waitForTimeout(1000);
    await phone.moveTo(shiftBy(HOME, northM, 0));
  }
  await phone.page.waitForTimeout(300);
}

async function exportedRows(phone) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export CSV'),
  ]);
  return (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
}

test('check 5: the export holds only the filtered rows, in the order shown', async ({
  server,
  newPhone,
}) => {
  const user = await server.signIn('Dana');
  await user.patch('/account', { units: 'km' });
  await user.post(
    '/trips',
    trip(5, { startAt: '2026-05-01T15:00:00Z', category: 'business', note: '=1+1' }),
  );
  await user.post('/trips', trip(2, { startAt: '2026-05-02T15:00:00Z' }));
  await user.post('/trips', trip(9, { startAt: '2026-05-03T15:00:00Z', category: 'personal' }));
  const phone = await openTrips(server, newPhone, user);
  await phone.sees('3 trips · 16.0 km');

  await phone.tap('Mark as business');
  await phone.choose('Business');
  await phone.tap('Newest first');
  await phone.sees('2 trips · 7.0 km');
  expect(await exportedRows(phone)).toEqual([
    'Date,Start,End,Distance (km),Category,Vehicle,Recorded by,Note',
    '2026-05-01,15:00,15:08,5,business,,"GPS, started by hand","\t=1+1"',
    '2026-05-02,15:00,15:03,2,business,,"GPS, started by hand",',
  ]);

  await phone.tap('All dates');
  await phone.page.getByLabel('From', { exact: true }).fill('2026-05-02');
  await phone.page.getByLabel('To', { exact: true }).fill('2026-05-02');
  await phone.tap('Apply');
  await phone.sees('1 trip · 2.0 km');
});

test('check 6: a trip of 0.1 km is not saved', async ({ server, newPhone }) => {
  const user = await server.signIn('Dana');
  const phone = await openTrips(server, newPhone, user);
  await phone.tap('Start trip');
  await drive(phone, 0, 100);
  await phone.tap('Stop trip');
  await phone.sees(/^Not saved/);
  await phone.sees('No trips yet');
  expect(await user.list('/trips')).toEqual([]);
});

test('a trip outlives a reload, shows at once offline, and syncs with its category', async ({
  server,
  newPhone,
}) => {
  const user = await server.signIn('Dana');
  const phone = await openTrips(server, newPhone, user);
  await phone.tap('Start trip');
  await drive(phone, 0, 250);
  await phone.page.reload();
  await phone.tap(/^Recording a trip/);
  await phone.sees('No trips yet');
  await phone.context.setOffline(true);
  await drive(phone, 250, 500);
  await phone.tap('Stop trip');
  await phone.tap('Mark as school');
  await expect(phone.byId('trip')).toHaveText(/School.*waiting to sync.*0\.3 mi/);
  await phone.byId('trip').click();
  await expect(phone.page.locator('.leaflet-overlay-pane path')).toBeAttached();
  await phone.tap('Back');

  await phone.context.setOffline(false);
  await expect
    .poll(() => user.list('/trips'))
    .toMatchObject([{ category: 'school', distance: 0.5 }]);
  await expect(phone.byId('trip')).not.toHaveText(/waiting/);
  await phone.sees('1 trip · 0.3 mi');
});

test('a missed trip is typed in, noted and deleted', async ({ server, newPhone }) => {
  const user = await server.signIn('Dana');
  const phone = await openTrips(server, newPhone, user);
  await phone.tap('Add a missed trip');
  await phone.page.getByLabel('Date', { exact: true }).fill('2026-05-01');
  await phone.fill({ Distance: '23,07' });
  await phone.tap('Save');
  await phone.tap(/typed in/);
  await phone.fill({ Note: 'Dentist' });
  await phone.tap('Save note');
  await expect
    .poll(() => user.list('/trips'))
    .toMatchObject([{ date: '2026-05-01', isTypedIn: true, note: 'Dentist' }]);
  expect((await exportedRows(phone))[1]).toBe('2026-05-01,,,23.07,uncategorized,,typed in,Dentist');

  await phone.byId('trip').click();
  await phone.tap('Delete trip');
  await phone.tap('Delete');
  await phone.sees('No trips yet');
  await expect.poll(() => user.list('/trips')).toEqual([]);
});

test('a long list scrolls to its end, and the export holds all of it', async ({
  server,
  newPhone,
}) => {
  const user = await server.signIn('Dana');
  for (let day = 1; day <= 180; day++)
    await user.post(
      '/trips',
      trip(1, { startAt: new Date(Date.UTC(2024, 0, day, 9)).toISOString(), category: 'school' }),
    );
  const phone = await openTrips(server, newPhone, user);
  await phone.sees(/^180 trips/);
  expect(await exportedRows(phone)).toHaveLength(181);
  await phone.page.mouse.move(200, 600);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await phone.sees(/^Jan 1, 2024/, 300);
  }).toPass();
});
