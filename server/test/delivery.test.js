import { DAY, MINUTE } from '@tracker/shared';
import { eventually } from './support/client.js';
import { familyWithHome, GATE_M, parked, ping } from './support/factories.js';
import { skipTime, useServer } from './support/server.js';
import { startSmtp } from './support/smtp.js';

const server = useServer();
const unconfirmed = (user) => user.list('/alerts/unconfirmed');
const confirmAll = async (user) =>
  user.post('/alerts/received', { ids: (await unconfirmed(user)).map(({ id }) => id) });

async function pass(ms) {
  skipTime(ms);
  await server.settle();
}

test('a watcher who is offline for a day gets one mail, and one alert on returning', async () => {
  const { parent, teen } = await familyWithHome(server, GATE_M);
  await teen.post('/pings', parked());
  await pass(MINUTE);
  await pass(DAY);
  expect(await server.mailTo(parent.email)).toEqual([
    expect.stringContaining('Subject: Riley arrived at Home'),
  ]);
  const listener = await parent.listen();
  await eventually(() => expect(listener.of('alert')).toMatchObject([{ kind: 'arrived' }]));
});

test('each of two phones gets the alert once, a later sign-in none, and no mail goes', async () => {
  const { parent, teen } = await familyWithHome(server, GATE_M);
  const tablet = await server.signIn(null, parent.email);
  await teen.post('/pings', parked());
  await confirmAll(parent);
  expect([await unconfirmed(parent), (await unconfirmed(tablet)).length]).toEqual([[], 1]);
  expect(await unconfirmed(await server.signIn(null, parent.email))).toEqual([]);
  await pass(5 * MINUTE);
  expect(await server.mailTo(parent.email)).toEqual([]);
});

test('a backlog comes fifty at a time, oldest first, and as one mail', async () => {
  const { parent, teen } = await familyWithHome(server, GATE_M);
  await teen.post(
    '/pings',
    Array.from({ length: 30 }, () => [parked(), ping(900), ping(900)]).flat(),
  );
  const first = await unconfirmed(parent);
  expect(first.map(({ kind }) => kind)).toEqual(Array(25).fill(['arrived', 'exit']).flat());
  await pass(MINUTE);
  expect(await server.mailTo(parent.email)).toEqual([expect.stringContaining('(and 29 more)')]);
  await confirmAll(parent);
  expect(await unconfirmed(parent)).toHaveLength(10);
});

test("the inbox keeps unread marks, and nobody can mark another's", async () => {
  const { parent, teen } = await familyWithHome(server, GATE_M);
  await parent.post('/alerts/test');
  const ids = (await parent.list('/alerts')).map(({ id }) => id);
  await teen.post('/alerts/read', { ids });
  expect(await parent.list('/alerts')).toMatchObject([{ kind: 'test', isRead: false }]);
  await parent.post('/alerts/read', { ids });
  expect(await parent.list('/alerts')).toMatchObject([{ isRead: true }]);
});

test('a mail server that is down delays the mail and loses none', async () => {
  const { parent, teen } = await familyWithHome(server, GATE_M);
  await teen.patch('/account', { displayName: 'Riley\r\nBcc: x@example.com' });
  const smtp = await startSmtp();
  await server.close();
  Object.assign(server, await server.startAnother(smtp.settings));
  smtp.isDown = true;
  await teen.post('/pings', parked());
  for (let i = 0; i < 3; i++) await pass(5 * MINUTE);
  smtp.isDown = false;
  for (let i = 0; i < 2; i++) await pass(5 * MINUTE);
  expect(smtp.mails).toMatchObject([
    { to: parent.email, source: expect.stringContaining('arrived at Home') },
  ]);
  expect(smtp.mails[0].source.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
  await server.close();
  await smtp.close();
  await server.start();
});
