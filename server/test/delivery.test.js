import { DAY, MINUTE, shiftBy } from '@tracker/shared';
import { eventually } from './support/client.js';
import {
  familyWithHome,
  GATE_M,
  HOME,
  pairedCar,
  parked,
  ping,
  record,
} from './support/factories.js';
import { skipTime, useServer } from './support/server.js';
import { kindsFor, travellingOn } from './support/travelling.js';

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

test('a backlog comes fifty at a time, the most urgent first, and as one mail', async () => {
  const { parent, teen } = await familyWithHome(server, GATE_M);
  await teen.post(
    '/pings',
    Array.from({ length: 60 }, () => [parked(), ping(900), ping(900)]).flat(),
  );
  await teen.post('/sos', {});
  expect((await unconfirmed(parent)).map(({ kind }) => kind)).toEqual([
    'sos',
    ...Array(49).fill('arrived'),
  ]);
  await server.settle();
  await pass(MINUTE);
  expect(await server.mailTo(parent.email)).toEqual(
    [/SOS from/, /\(and 49 more\)/].map(expect.stringMatching),
  );
  await confirmAll(parent);
  await confirmAll(parent);
  expect(await unconfirmed(parent)).toHaveLength(1);
});

test('what a phone has muted stops holding up the rest, and is still mailed', async () => {
  const { parent, teen } = await familyWithHome(server, GATE_M);
  await teen.post('/pings', parked());
  const [{ id }] = await unconfirmed(parent);
  await parent.post('/alerts/received', { ids: [], mutedIds: [id] });
  expect([
    await unconfirmed(parent),
    await parent.list('/alerts/unconfirmed?withMuted=true'),
  ]).toMatchObject([[], [{ id }]]);
  await pass(MINUTE);
  expect([
    (await parent.list('/alerts'))[0].delivery,
    (await server.mailTo(parent.email)).length,
  ]).toEqual([
    {
      outcome: 'undelivered',
      phones: 1,
      shown: 0,
      muted: 1,
      mail: { state: 'failed', problem: 'noMailServer' },
    },
    1,
  ]);
});

test.each([
  ['the Mall', 'Riley has not arrived at Home (and 1 more)', 5000],
  ['Home after all', 'All clear: Riley arrived at Home (and 1 more)', 0],
])('late to Home and then at %s, the subject is "%s"', async (_, subject, northM) => {
  const { parent, teen, path } = await travellingOn(server).onMyWay({ fromM: 3000 });
  await parent.post(`${path}/zones`, { ...HOME, ...shiftBy(HOME, 5000, 0), name: 'Mall' });
  await pass(25 * MINUTE);
  await teen.post('/pings', ping(northM, { isParked: true }));
  await pass(MINUTE);
  expect(await server.mailTo(parent.email)).toEqual([
    expect.stringContaining(`Subject: ${subject}`),
  ]);
});

describe('alerts go with what they are about, on open apps too', () => {
  test.each([
    [
      'a member is removed',
      ({ parent, teen, path }) => parent.delete(`${path}/members/${teen.id}`),
      [],
      [],
    ],
    ['a member leaves', ({ teen, path }) => teen.delete(`${path}/members/${teen.id}`), ['sos'], []],
    ['a member deletes their account', ({ teen }) => teen.delete('/account'), ['ended'], null],
    [
      'a car is unshared',
      ({ teen, car }) => teen.patch(car.path, { groupId: null }),
      ['arrived', 'sos'],
      ['sos'],
    ],
    ['a car is deleted', ({ teen, car }) => teen.delete(car.path), ['arrived', 'sos'], ['sos']],
  ])('%s', async (_, change, parentKeeps, teenKeeps) => {
    const made = await familyWithHome(server, GATE_M);
    const { parent, teen, group } = made;
    const car = await pairedCar(teen, { groupId: group.id });
    await teen.post('/pings', parked());
    await parent.post(car.readings, record({ dtc: ['P0420'] }));
    for (const user of [teen, parent]) await user.post('/sos', {});
    const [before, listener] = [await parent.list('/alerts'), await parent.listen()];

    await change({ ...made, car });
    expect(await kindsFor(parent)).toEqual(parentKeeps);
    if (teenKeeps)
      expect((await kindsFor(teen)).filter((kind) => kind !== 'code')).toEqual(teenKeeps);
    const goneIds = before.filter(({ kind }) => !parentKeeps.includes(kind)).map(({ id }) => id);
    await eventually(() =>
      expect(
        listener
          .of('alerts.withdrawn')
          .flatMap(({ ids }) => ids)
          .sort(),
      ).toEqual(goneIds.sort()),
    );
  });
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
