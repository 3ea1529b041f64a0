import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@tracker/shared';
import { eventually } from './support/client.js';
import { ago, family } from './support/factories.js';
import { useServer } from './support/server.js';
import { skipTime } from './support/skippableClock.js';
import { startSmtp } from './support/smtp.js';

let smtp;
beforeAll(async () => (smtp = await startSmtp()));
const server = useServer(() => smtp.settings);
afterAll(() => smtp.close());

async function caller() {
  const made = await family({ signIn: server.enter });
  const contact = await made.teen.post('/contacts', {
    name: 'Jo',
    phone: '(212) 555‑0100',
    email: ` Jo-${randomUUID()}@Example.com`,
  });
  await made.teen.post('/contacts', { name: 'Sam', phone: '555 0101', email: '' });
  return { ...made, contact };
}

test('an SOS reaches the group and the contacts once and at once, even while paused', async () => {
  const { parent, teen, path, contact } = await caller();
  const second = await parent.post('/groups', { name: 'Club' });
  await teen.post('/groups/join', { code: second.inviteCode, consent: true });
  await teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused' });

  const sos = { id: randomUUID(), lat: 40.12345, lng: -75 };
  const first = await teen.post('/sos', sos);
  expect(await teen.post('/sos', sos)).toEqual(first);
  expect(first).toMatchObject({ alertedCount: 1, mailedContactIds: [contact.id] });
  expect(await parent.list('/alerts')).toMatchObject([
    { type: 'sos', kind: 'sos', title: 'SOS from Riley', lat: 40.12345, userId: teen.id },
  ]);

  await server.settle();
  skipTime(2 * MINUTE);
  await server.settle();
  for (const { email } of [parent, contact])
    expect(smtp.textsTo(email)).toEqual([expect.stringContaining('40.12345, -75.00000')]);
  expect(await teen.list('/alerts')).toEqual([]);
});

test.each([{}, { lat: 0, lng: 0 }, { lat: 'north', lng: 500 }, undefined])(
  'it goes with no usable position: %j',
  async (body) => {
    const { parent, teen } = await caller();
    await teen.post('/sos', body);
    expect(await parent.list('/alerts')).toMatchObject([
      { body: expect.stringContaining('no position') },
    ]);
  },
);

test('one that was held up says so, and an old position says its time', async () => {
  const { parent, teen } = await caller();
  await teen.post('/sos', { lat: 40, lng: -75, at: ago(HOUR), locatedAt: ago(2 * HOUR) });
  expect((await parent.list('/alerts'))[0].body).toMatch(
    /Last known position, at .* could not send this until/,
  );
});

test('a mail server that is down delays its mail and loses none', async () => {
  const { teen, contact } = await caller();
  smtp.isDown = true;
  await teen.post('/sos', {});
  await server.settle();
  smtp.isDown = false;
  skipTime(5 * MINUTE);
  await eventually(() => expect(smtp.textsTo(contact.email)).toHaveLength(1));
});

test('it is never refused, but mails at most ten times an hour', async () => {
  const { parent, teen, contact } = await caller();
  for (let i = 0; i < 10; i++) await teen.post('/sos', {});
  expect(await teen.post('/sos', {})).toMatchObject({ alertedCount: 1, mailedContactIds: [] });
  await server.settle();
  expect([(await parent.list('/alerts')).length, smtp.textsTo(contact.email).length]).toEqual([
    11, 10,
  ]);
});
