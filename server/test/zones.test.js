import { DAY, HOUR, MINUTE } from '@tracker/shared';
import { eventually } from './support/client.js';
import { ago, family, familyWithHome, GATE_M, HOME, parked, ping } from './support/factories.js';
import { skipTime, useServer } from './support/server.js';
import { drive, kindsFor, travellingOn } from './support/travelling.js';

const server = useServer();
const { until, join } = travellingOn(server);

test('two pings outside give the watcher one exit, and the member none', async () => {
  const { parent, teen, path, zone } = await familyWithHome(server, 0);
  const listener = await parent.listen();
  const pings = [ping(400), ping(900), ping(1500)];
  for (const next of pings) await teen.post('/pings', next);

  expect(await parent.list('/alerts')).toMatchObject([
    { type: 'zone', kind: 'exit', title: 'Riley left Home', at: pings[0].at, zoneId: zone.id },
  ]);
  expect(await teen.list('/alerts')).toEqual([]);
  const events = await teen.list(`${path}/events`);
  await eventually(() => expect(listener.of('zone.event')).toEqual(events));
  expect(events).toHaveLength(1);
});

test('the arriving ping sent twice at once, and a watcher who reconnects, make one alert', async () => {
  const { parent, teen, path } = await familyWithHome(server, GATE_M);
  const arriving = parked();
  await Promise.all([teen.post('/pings', arriving), teen.post('/pings', arriving)]);
  expect(await parent.list(`${path}/events`)).toMatchObject([{ kind: 'arrived' }]);

  const listener = await parent.listen();
  await eventually(() =>
    expect(listener.of('alert')).toMatchObject([{ type: 'arrival', kind: 'arrived' }]),
  );
  await parent.post('/alerts/received', { ids: [listener.of('alert')[0].id] });
  expect((await parent.post('/pings', ping(0))).alerts).toEqual([]);
});

test('driving through, or staying far away all day, raises nothing', async () => {
  const { parent, teen } = await familyWithHome(server, -5000);
  for (const northM of [-5000, -5000, -800, 0, 800, 5000, 5000]) {
    skipTime(MINUTE);
    await teen.post('/pings', ping(northM, { speed: 13 }));
  }
  skipTime(HOUR);
  await server.settle();
  expect(await parent.list('/alerts')).toEqual([]);
});

test('a phone that falls silent inside was last seen there, unless it was paused', async () => {
  const [silent, paused] = [await familyWithHome(server, 5000), await familyWithHome(server, 5000)];
  skipTime(30 * MINUTE);
  for (const { teen } of [silent, paused]) await teen.post('/pings', ping(0, { speed: 9 }));
  await paused.teen.patch(`${paused.path}/members/${paused.teen.id}`, { sharing: 'paused' });
  skipTime(2 * MINUTE);
  await server.settle();
  expect(await silent.parent.list('/alerts')).toMatchObject([
    { kind: 'arrived', title: 'Riley was last seen at Home' },
  ]);
  expect(await paused.parent.list('/alerts')).toEqual([]);
});

test("an arrival at 17:45 uploaded at 22:13 says 17:45, in the watcher's time, and that it came late", async () => {
  // Phoenix is seven hours behind UTC all year.
  skipTime(DAY - (Date.now() % DAY) + 44 * MINUTE);
  const { parent, teen } = await familyWithHome(server, GATE_M);
  await parent.patch('/account', { timeZone: 'America/Phoenix' });
  skipTime(4 * HOUR + 29 * MINUTE);
  await teen.post('/pings', parked({ at: ago(4 * HOUR + 28 * MINUTE) }));
  expect((await parent.list('/alerts'))[0].body).toBe(
    'At 17:45. This came late: the phone reported it at 22:13.',
  );
});

test('after a gap the alert gives the span', async () => {
  const { parent, teen } = await familyWithHome(server, 5000);
  skipTime(HOUR);
  await teen.post('/pings', parked());
  expect((await parent.list('/alerts'))[0].body).toMatch(/^Between .+ and .+\.$/);
});

test('a member first seen far from several zones is one alert, which says how far', async () => {
  const { parent, teen, path } = await family(server);
  for (const name of ['Home', 'School']) await parent.post(`${path}/zones`, { ...HOME, name });
  for (const northM of [3319, 3319, 3319]) await teen.post('/pings', ping(northM));
  expect(await parent.list('/alerts')).toMatchObject([
    {
      kind: 'exit',
      title: expect.stringMatching(/^Riley is away from \w+ and \w+$/),
      body: expect.stringContaining('2.0 mi from School'),
    },
  ]);
});

test('moving a zone off a member, or onto one, is silent', async () => {
  const { parent, teen, path, zone } = await familyWithHome(server, 0);
  for (const lat of [41, 40]) {
    await parent.patch(`${path}/zones/${zone.id}`, { lat });
    await teen.post('/pings', [ping(0), ping(0)]);
  }
  expect(await parent.list('/alerts')).toEqual([]);
});

test('only organizers edit zones, within the limits', async () => {
  const { parent, teen, path, zone } = await familyWithHome(server, 0);
  expect(await teen.list(`${path}/zones`)).toEqual([zone]);
  expect((await teen.try.delete(`${path}/zones/${zone.id}`)).status).toBe(403);
  for (const fields of [
    { radiusM: 99 },
    { radiusM: 5001 },
    { alertUserIds: [(await server.signIn()).id] },
  ]) {
    expect((await parent.try.post(`${path}/zones`, { ...HOME, ...fields })).status).toBe(422);
  }
  await parent.delete(`${path}/zones/${zone.id}`);
  expect(await teen.list(`${path}/zones`)).toEqual([]);
});

test('a zone for chosen members says nothing of the others, unless they are on their way there', async () => {
  const made = await familyWithHome(server, 0);
  const { parent, teen, path, zone } = made;
  const aunt = await join(made, 'Jo');
  await parent.patch(`${path}/zones/${zone.id}`, { memberIds: [teen.id] });
  for (const user of [teen, aunt]) await user.post('/pings', [ping(0), ping(GATE_M), ping(GATE_M)]);
  expect(await parent.list(`${path}/events`)).toMatchObject([{ userId: teen.id }]);

  await aunt.post('/journeys', { zoneId: zone.id, expectBy: ago(-HOUR) });
  skipTime(MINUTE);
  await aunt.post('/pings', parked());
  expect(await parent.list('/alerts')).toMatchObject([
    { title: 'Jo arrived at Home' },
    { userId: teen.id },
  ]);
});

test.each([
  ['04:30', 'Riley left Home at night', 1],
  ['09:30', 'Riley left Home at night', 1],
  ['10:30', 'Riley left Home', 0],
])(
  'leaving at %s UTC, with night hours of 23:00 to 05:00 in Bogotá',
  async (time, title, mailCount) => {
    await until(time);
    const night = { from: '23:00', to: '05:00', timeZone: 'America/Bogota' };
    const { parent, teen } = await familyWithHome(server, 0, { night });
    await drive(teen, 0, 2000);
    await server.settle();
    skipTime(MINUTE);
    await server.settle();
    expect([
      (await parent.list('/alerts'))[0].title,
      (await server.mailTo(parent.email)).length,
    ]).toEqual([title, mailCount]);
  },
);

test.each([[[]], [['teen']]])(
  'when the only one who is told, beside %j, leaves, the organizers are told from then on',
  async (alsoTold) => {
    const made = await familyWithHome(server, 0);
    const { parent, teen, path, zone } = made;
    const aunt = await join(made, 'Jo');
    await parent.patch(`${path}/zones/${zone.id}`, {
      alertUserIds: [aunt.id, ...alsoTold.map((role) => made[role].id)],
    });
    const terms = {
      userId: teen.id,
      zoneId: zone.id,
      time: '08:15',
      weekdays: [1],
      timeZone: 'UTC',
    };
    await parent.post(`${path}/expected-arrivals`, { ...terms, alertUserIds: [aunt.id] });
    await aunt.delete(`${path}/members/${aunt.id}`);
    await teen.post('/pings', [ping(900), ping(900)]);
    expect(await kindsFor(parent)).toEqual(['exit']);
    expect((await teen.get(path)).expectedArrivals).toMatchObject([{ alertUserIds: [parent.id] }]);
  },
);
