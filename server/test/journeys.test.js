import { DAY, HOUR, MINUTE, toIso } from '@tracker/shared';
import { ago, family, familyWithHome, HOME, ping } from './support/factories.js';
import { skipTime, useServer } from './support/server.js';

const server = useServer();

async function pass(ms) {
  skipTime(ms);
  await server.settle();
}
const kindsFor = async (user) => (await user.list('/alerts')).map(({ kind }) => kind).reverse();

async function onMyWay(zoneFields) {
  const made = await familyWithHome(server, 5100, zoneFields);
  const journey = await made.teen.post('/journeys', {
    zoneId: made.zone.id,
    expectBy: ago(-15 * MINUTE),
  });
  return { ...made, journey };
}

describe('on my way', () => {
  test('is seen by the watchers, and closed by one arrival', async () => {
    const { parent, teen, path, journey } = await onMyWay();
    expect((await parent.get(path)).journeys).toMatchObject([
      { id: journey.id, startDistanceM: expect.closeTo(5000, 0) },
    ]);
    await teen.post('/pings', ping(0));
    await pass(HOUR);
    expect([await kindsFor(parent), await kindsFor(teen), await teen.list('/journeys')]).toEqual([
      ['arrived'],
      [],
      [],
    ]);
  });

  test('asks the driver, tells the watchers ten minutes later, and gives the all-clear', async () => {
    const { parent, teen } = await onMyWay();
    await teen.post('/pings', ping(3319, { battery: 0.03 }));
    await pass(15 * MINUTE);
    expect([await kindsFor(teen), await kindsFor(parent)]).toEqual([['check'], []]);
    await pass(10 * MINUTE);
    expect(await parent.list('/alerts')).toMatchObject([
      {
        type: 'arrival',
        kind: 'late',
        body: expect.stringContaining('Last seen 2.0 mi away, 25 minutes ago. Phone battery 3%.'),
      },
    ]);
    await pass(HOUR);
    await teen.post('/pings', ping(0));
    expect(await parent.list('/alerts')).toMatchObject([
      { kind: 'arrived', title: 'All clear: Riley arrived at Home' },
      { kind: 'late' },
    ]);
  });

  test('waits longer when the driver adds time, and is silent when called off', async () => {
    const { parent, teen, journey } = await onMyWay();
    await pass(15 * MINUTE);
    await teen.patch(`/journeys/${journey.id}`, { expectBy: ago(-30 * MINUTE) });
    await pass(29 * MINUTE);
    await teen.delete('/journeys');
    await pass(HOUR);
    expect([await kindsFor(teen), await kindsFor(parent)]).toEqual([['check'], []]);
  });

  test('does not leave worried watchers waiting when it is called off', async () => {
    const { parent, teen, journey } = await onMyWay({ alertUserIds: [] });
    await pass(25 * MINUTE);
    expect((await parent.try.delete(`/journeys/${journey.id}`)).status).toBe(404);
    await teen.delete(`/journeys/${journey.id}`);
    expect(await kindsFor(parent)).toEqual(['late', 'cancelled']);
  });

  test('arrives even if the phone had never been heard from', async () => {
    const { parent, teen, path } = await family(server);
    const zone = await parent.post(`${path}/zones`, HOME);
    await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-HOUR) });
    await teen.post('/pings', ping(0));
    expect(await kindsFor(parent)).toEqual(['arrived']);
  });

  test('gives queued pings two minutes to land after a restart', async () => {
    const [arrived, missing] = [await onMyWay(), await onMyWay()];
    await server.close();
    skipTime(HOUR);
    await server.start();
    await pass(MINUTE);
    expect(await kindsFor(missing.parent)).toEqual([]);
    await arrived.teen.post('/pings', ping(0, { at: ago(50 * MINUTE) }));
    await pass(MINUTE);
    expect([await kindsFor(arrived.parent), await kindsFor(missing.parent)]).toEqual([
      ['arrived'],
      ['late'],
    ]);
  });

  test.each(['one ping outside', 'a pause'])(
    'is not closed by having been inside before %s',
    async (since) => {
      const { parent, teen, path, zone } = await familyWithHome(server, 0);
      if (since === 'a pause') {
        for (const sharing of ['paused', 'on']) {
          await teen.patch(`${path}/members/${teen.id}`, { sharing });
          skipTime(MINUTE);
        }
      } else {
        await teen.post('/pings', ping(5000));
      }
      await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-MINUTE) });
      await pass(11 * MINUTE);
      expect(await kindsFor(parent)).toEqual(['late']);
    },
  );

  test('arrives when the phone clock runs fast', async () => {
    const { parent, teen } = await onMyWay();
    skipTime(MINUTE);
    await teen.post('/pings', [ping(500, { at: ago(-MINUTE) }), ping(0, { at: ago(-2 * MINUTE) })]);
    expect(await kindsFor(parent)).toEqual(['arrived']);
  });

  test('started again after being late is added time', async () => {
    const { parent, teen, zone } = await onMyWay();
    await pass(25 * MINUTE);
    await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-HOUR) });
    expect([await kindsFor(parent), (await teen.list('/journeys')).length]).toEqual([
      ['late', 'postponed'],
      1,
    ]);
  });

  test("refuses a past time and a stranger's zone", async () => {
    const { teen, zone } = await onMyWay();
    expect(
      (await teen.try.post('/journeys', { zoneId: zone.id, expectBy: ago(MINUTE) })).status,
    ).toBe(422);
    expect(
      (
        await (
          await server.signIn()
        ).try.post('/journeys', { zoneId: zone.id, expectBy: ago(-HOUR) })
      ).status,
    ).toBe(404);
  });
});

describe('an expected arrival', () => {
  // Each test starts at 06:00 UTC, and the teen is expected by 08:15 every day.
  async function expected(northM) {
    skipTime(DAY - (Date.now() % DAY) + 6 * HOUR);
    const made = await familyWithHome(server, northM);
    const terms = {
      userId: made.teen.id,
      zoneId: made.zone.id,
      time: '08:15',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      timeZone: 'UTC',
    };
    const arrival = await made.parent.post(`${made.path}/expected-arrivals`, terms);
    return { ...made, terms, arrival, arrivalPath: `${made.path}/expected-arrivals/${arrival.id}` };
  }
  const untilLate = () => pass(2 * HOUR + 26 * MINUTE);

  test('is shown to the member, and raises a late alert each day', async () => {
    const { parent, teen, path, terms, arrival } = await expected(5000);
    expect((await teen.get(path)).expectedArrivals).toEqual([arrival]);
    expect((await teen.try.post(`${path}/expected-arrivals`, terms)).status).toBe(403);
    await untilLate();
    await pass(DAY);
    expect(await kindsFor(parent)).toEqual(['late', 'late']);
  });

  test('counts being inside already, but not on the word of a phone silent since yesterday', async () => {
    const { parent } = await expected(0);
    await untilLate();
    expect(await kindsFor(parent)).toEqual([]);
    await pass(DAY);
    expect(await kindsFor(parent)).toEqual(['late']);
  });

  test('says when sharing is paused, whatever was known before', async () => {
    const { parent, teen, path } = await expected(0);
    await teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused' });
    await untilLate();
    expect((await parent.list('/alerts'))[0].body).toContain('Sharing is paused');
  });

  test('can be skipped today even after its journey has begun', async () => {
    const { parent, teen, arrivalPath } = await expected(5000);
    await pass(2 * HOUR);
    expect(await teen.list('/journeys')).toHaveLength(1);
    const today = toIso(Date.now()).slice(0, 10);
    const { nextAt } = await parent.patch(arrivalPath, { skip: { from: today, to: today } });
    expect(nextAt).toBe(toIso(Date.parse(`${today}T08:15Z`) + DAY));
    await pass(HOUR);
    expect(await kindsFor(parent)).toEqual([]);
  });

  test('is neither dropped nor restarted by an edit that is about other days', async () => {
    const skip = { from: '2190-07-01', to: '2190-07-31' };
    const postponed = await expected(5000);
    await pass(2 * HOUR);
    await postponed.teen.patch('/journeys', { expectBy: ago(-20 * MINUTE) });
    await postponed.parent.patch(postponed.arrivalPath, { skip });
    await pass(HOUR);
    expect(await kindsFor(postponed.parent)).toEqual(['postponed', 'late']);

    const { parent, teen, arrivalPath } = await expected(5000);
    await pass(2 * HOUR);
    await teen.post('/pings', [ping(0), ping(900), ping(900)]);
    await parent.patch(arrivalPath, { skip });
    await pass(HOUR);
    expect((await kindsFor(parent)).sort()).toEqual(['arrived', 'exit']);
    expect(
      (await parent.try.patch(arrivalPath, { skip: { ...skip, to: '9999-12-31' } })).status,
    ).toBe(422);
  });

  test('that fell due during an outage waits for queued pings', async () => {
    const { parent, teen } = await expected(5000);
    await server.close();
    skipTime(2 * HOUR + 30 * MINUTE);
    await server.start();
    await pass(MINUTE);
    await teen.post('/pings', ping(0, { at: ago(20 * MINUTE) }));
    await pass(HOUR);
    expect(await kindsFor(parent)).toEqual(['arrived']);
  });

  test('cannot be called off by the member in secret', async () => {
    const { parent, teen } = await expected(5000);
    await pass(2 * HOUR);
    await teen.delete('/journeys');
    expect(await kindsFor(parent)).toEqual(['cancelled']);
  });
});

test('leaving the group on the way tells the watchers that they will hear no more', async () => {
  const { parent, teen, zone, path } = await familyWithHome(server, 5000);
  await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-10 * MINUTE) });
  await teen.delete(`${path}/members/${teen.id}`);
  expect(await parent.list('/alerts')).toMatchObject([
    { kind: 'cancelled', title: 'Riley left the group' },
  ]);
});
