import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@tracker/shared';
import { createClient, eventually, signIn } from './support/client.js';
import { emptyStorage, isOnPostgres } from './support/database.js';
import { ago, CAMRY, family, familyWithHome, ping } from './support/factories.js';
import { startLoad } from './support/load.js';
import { spawnServer } from './support/process.js';
import { skipTime } from './support/skippableClock.js';

(isOnPostgres ? describe : describe.skip)('two servers on one PostgreSQL', () => {
  let storage, one, other;
  const start = async () => {
    const server = await spawnServer(storage.settings);
    return Object.assign(server, { signIn: (name) => signIn(server, name) });
  };
  const there = ({ token }) => createClient(other, token);
  const pass = (ms) => Promise.all([one.skipTime(ms), other.skipTime(ms), skipTime(ms)]);

  beforeAll(async () => {
    storage = await emptyStorage();
    [one, other] = await Promise.all([start(), start()]);
  });
  afterAll(async () => {
    await Promise.all([one.stop(), other.stop()]);
    await storage.remove();
  });

  test('a ping to one reaches a socket on the other, and an exit sent to both is raised once', async () => {
    const { parent, teen } = await familyWithHome(one, 0);
    const listener = await there(parent).listen();
    await teen.post('/pings', ping(10));
    await eventually(() => expect(listener.of('ping.update')).toHaveLength(1));

    const pings = [ping(900), ping(900)];
    await Promise.all([teen.post('/pings', pings), there(teen).post('/pings', pings)]);
    await eventually(() => expect(listener.of('alert')).toMatchObject([{ kind: 'exit' }]));
    expect(await parent.list('/alerts')).toHaveLength(1);
  });

  test('jobs run once: each late journey gives one question and one alert, each mailed once', async () => {
    const families = await Promise.all(Array.from({ length: 8 }, () => familyWithHome(one, 5000)));
    for (const { teen, zone } of families)
      await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-5 * MINUTE) });
    const mailCount = async () =>
      (await readdir(path.join(storage.settings.DATA_DIR, 'outbox'))).length;
    const before = await mailCount();
    const allHave = (role, kind) =>
      eventually(async () => {
        for (const each of families)
          expect(await each[role].list('/alerts')).toMatchObject([{ kind }]);
      });

    await pass(5 * MINUTE);
    await allHave('teen', 'check');
    await pass(11 * MINUTE);
    await allHave('parent', 'late');
    await pass(2 * MINUTE);
    await eventually(async () => expect(await mailCount()).toBeGreaterThanOrEqual(before + 16));
    await sleep(1200);
    expect(await mailCount()).toBe(before + 16);
    await allHave('parent', 'late');
  });

  test('a removal and a sign-out on one take effect on the other', async () => {
    const { parent, teen, path: group } = await family(one);
    const listener = await there(teen).listen();
    await parent.delete(`${group}/members/${teen.id}`);
    await there(parent).post('/pings', ping(0));
    expect((await there(teen).try.get(group)).status).toBe(404);

    await Promise.all([once(listener.socket, 'close'), teen.post('/auth/sign-out')]);
    expect([listener.of('ping.update'), (await there(teen).try.get('/account')).status]).toEqual([
      [],
      401,
    ]);
  });

  test('the limits of 10 vehicles and 12 members hold in a race', async () => {
    const users = await Promise.all(Array.from({ length: 18 }, () => one.signIn()));
    const [owner, ...joiners] = users;
    const { id, inviteCode } = await owner.post('/groups', { name: 'Club' });
    const either = (user, i) => (i % 2 ? there(user) : user).try;
    await Promise.all([
      ...users.map((_, i) => either(owner, i).post('/vehicles', CAMRY)),
      ...joiners.map((user, i) =>
        either(user, i).post('/groups/join', { code: inviteCode, consent: true }),
      ),
    ]);
    expect([
      (await owner.list('/vehicles')).length,
      (await owner.get(`/groups/${id}`)).members.length,
    ]).toEqual([10, 12]);
  });

  test('killing one under load loses nothing', async () => {
    const stopAndCheck = await startLoad(one, () => [one.url, other.url]);
    await sleep(1500);
    await other.stop('SIGKILL');
    await sleep(1500);
    await stopAndCheck();
  });
});
