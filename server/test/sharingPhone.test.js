import { DAY, MINUTE } from '@tracker/shared';
import { createClient, eventually, signIn } from './support/client.js';
import { ago, family, familyWithHome, ping } from './support/factories.js';
import { skipTime, useServer } from './support/server.js';
import { drive, kindsFor, travellingOn } from './support/travelling.js';

const server = useServer();
const { pass } = travellingOn(server);
const FIREFOX = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';

const again = ({ email }, device) => signIn(server, null, email, device);
const counts = async (user) => (await user.post('/pings', ping(0))).isSharingPhone;

test('a tablet left at Home changes nothing: one exit, then the late alert', async () => {
  const { parent, teen, zone } = await familyWithHome(server, 0);
  const tablet = await again(teen);
  await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-30 * MINUTE) });
  for (let leg = 0; leg < 4; leg++) {
    await drive(teen, leg * 9000, (leg + 1) * 9000, { speed: 10, everyS: 180 });
    expect(await tablet.post('/pings', ping(0))).toMatchObject({
      rejected: [],
      isSharingPhone: false,
    });
  }
  await server.settle();
  expect(await kindsFor(parent)).toEqual(['exit', 'late']);
});

test("the location status is the sharing phone's, whatever others say", async () => {
  const { teen, seenAs } = await family(server);
  const status = async () => (await seenAs(teen)).locationAccess;
  const [before, tablet] = [await again(teen), await again(teen)];
  await teen.patch('/account', { locationAccess: 'always' });
  await before.patch('/account', { locationAccess: 'off' });
  await counts(teen);
  expect(await status()).toBe('always');

  const after = await again(teen);
  await after.patch('/account', { locationAccess: 'off' });
  await after.post('/auth/sign-out');
  await tablet.patch('/account', { locationAccess: 'whileUsing' });
  expect(await status()).toBe('always');
  await tablet.put('/account/sharing-phone');
  expect(await status()).toBe('whileUsing');
});

test('the user can pick another phone, and every sign-in is told', async () => {
  const { teen, seenAs } = await family(server);
  const newPhone = await again(teen, { deviceName: 'Pixel 9' });
  await counts(teen);
  const listener = await teen.listen();
  await newPhone.put('/account/sharing-phone');
  await newPhone.post('/pings', ping(700));
  expect([await counts(teen), (await seenAs(teen)).location.lat]).toEqual([false, ping(700).lat]);
  expect(
    (await teen.list('/account/sign-ins')).filter((each) => each.isSharingPhone),
  ).toMatchObject([{ name: 'Pixel 9', isCurrent: false }]);
  await eventually(() => expect(listener.of('signIns.changed')).not.toEqual([]));
});

test('silence never hands the role on, not even when the sign-in runs out', async () => {
  const { teen } = await family(server);
  const tablet = await again(teen);
  await counts(teen);
  for (let i = 0; i < 2; i++) {
    await pass(50 * DAY);
    expect(await counts(tablet)).toBe(false);
  }
  expect(await tablet.list('/account/sign-ins')).toHaveLength(1);
});

test('a sign-out frees it only for a later sign-in, and the group sees why the pin stopped', async () => {
  const { teen, seenAs } = await family(server);
  const tablet = await again(teen);
  await counts(teen);
  await teen.post('/auth/sign-out');
  await tablet.patch('/account', { locationAccess: 'always' });
  expect([await counts(tablet), (await seenAs(teen)).locationAccess]).toEqual([false, 'signedOut']);
  expect([await counts(await again(teen)), (await seenAs(teen)).locationAccess]).toEqual([
    true,
    null,
  ]);
});

test('a browser gives way to a phone, unless it was picked', async () => {
  const browser = await signIn(server, 'Riley', undefined, { userAgent: FIREFOX });
  expect(await counts(browser)).toBe(true);
  expect(await counts(await again(browser, { userAgent: FIREFOX }))).toBe(false);
  const phone = await again(browser, { userAgent: 'okhttp/4.12.0' });
  expect([await counts(phone), await counts(browser)]).toEqual([true, false]);

  await browser.put('/account/sharing-phone');
  expect([await counts(phone), await counts(await again(browser)), await counts(browser)]).toEqual([
    false,
    false,
    true,
  ]);
  expect((await browser.list('/account/sign-ins')).map(({ name }) => name).sort()).toEqual([
    'A program',
    'Android phone',
    'Firefox on Linux',
    'Firefox on Linux',
  ]);
});

test('of several sign-ins that ping at once, one gets it', async () => {
  const first = await server.signIn('Riley');
  const all = [first, await again(first), await again(first), await again(first)];
  expect((await Promise.all(all.map(counts))).filter(Boolean)).toHaveLength(1);
});

test("a lost phone's sign-in can be ended from another, and by nobody else", async () => {
  const { parent, teen: lost } = await family(server);
  const listener = await lost.listen();
  const [{ id }] = await lost.list('/account/sign-ins');
  expect((await parent.try.delete(`/account/sign-ins/${id}`)).status).toBe(404);
  await (await again(lost)).delete(`/account/sign-ins/${id}`);
  expect((await createClient(server, lost.token).try.post('/pings', ping(0))).status).toBe(401);
  await eventually(() => expect(listener.socket.readyState).toBe(listener.socket.CLOSED));
});

test.each([
  ['is returned', (replay) => replay.delete('/account/sharing-phone/loan')],
  ['signs out', (replay) => replay.post('/auth/sign-out')],
  ['dies', () => skipTime(2 * MINUTE)],
])('a loan goes back to the phone when its borrower %s', async (_, end) => {
  const { teen, seenAs } = await family(server);
  await counts(teen);
  const replay = await again(teen);
  await replay.put('/account/sharing-phone/loan');
  expect([await counts(replay), await counts(teen)]).toEqual([true, false]);
  await end(replay);
  expect([await counts(teen), (await seenAs(teen)).locationAccess]).toEqual([true, null]);
});
