import { HOUR, MINUTE, shiftBy } from '@tracker/shared';
import { ago, family, familyWithHome, GATE_M, HOME, parked, ping } from './support/factories.js';
import { skipTime, useServer } from './support/server.js';
import { drive, kindsFor, newestAlertOf, stand, travellingOn } from './support/travelling.js';

const server = useServer();
const { pass, onMyWay, join } = travellingOn(server);

async function runningLate(options) {
  const made = await onMyWay(options);
  await pass(25 * MINUTE);
  expect(await kindsFor(made.parent)).toEqual(['late']);
  return made;
}

describe('on my way', () => {
  test('is seen by the watchers, and closed by one arrival', async () => {
    const { parent, teen, path, journey } = await onMyWay();
    expect((await parent.get(path)).journeys).toMatchObject([
      { id: journey.id, startDistanceM: expect.closeTo(5000, 0) },
    ]);
    await drive(teen, 5100, 0);
    await stand(teen, 0, 120);
    await pass(HOUR);
    expect([await kindsFor(parent), await kindsFor(teen), await teen.list('/journeys')]).toEqual([
      ['arrived'],
      [],
      [],
    ]);
  });

  test('asks the driver, tells the watchers ten minutes later, and gives the all-clear', async () => {
    const { parent, teen } = await onMyWay({ fromM: 3319 });
    await teen.post('/pings', ping(3319, { battery: 0.3 }));
    await pass(15 * MINUTE);
    expect([await kindsFor(teen), await kindsFor(parent)]).toEqual([['check'], []]);
    await pass(10 * MINUTE);
    expect(await parent.list('/alerts')).toMatchObject([
      {
        type: 'arrival',
        kind: 'late',
        body: expect.stringContaining(
          'Last seen 2.0 mi from Home, 25 minutes ago. Phone battery 30%.',
        ),
      },
    ]);
    await pass(HOUR);
    await teen.post('/pings', parked());
    expect(await parent.list('/alerts')).toMatchObject([
      { kind: 'arrived', title: 'All clear: Riley arrived at Home' },
      { kind: 'late' },
    ]);
  });

  test('waits longer when the driver adds time, and is silent when called off', async () => {
    const { parent, teen, journeyPath } = await onMyWay();
    await pass(15 * MINUTE);
    await teen.patch(journeyPath, { expectBy: ago(-30 * MINUTE) });
    await pass(29 * MINUTE);
    await teen.delete('/journeys');
    await pass(HOUR);
    expect([await kindsFor(teen), await kindsFor(parent)]).toEqual([['check'], []]);
  });

  test('arrives even if the phone had never been heard from', async () => {
    const { parent, teen, path } = await family(server);
    const zone = await parent.post(`${path}/zones`, HOME);
    await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-HOUR) });
    await teen.post('/pings', parked());
    expect(await kindsFor(parent)).toEqual(['arrived']);
  });

  test('gives queued pings two minutes to land after a restart', async () => {
    const [arrived, missing] = [await onMyWay(), await onMyWay()];
    await server.close();
    skipTime(HOUR);
    await server.start();
    await pass(MINUTE);
    expect(await kindsFor(missing.parent)).toEqual([]);
    await arrived.teen.post('/pings', parked({ at: ago(50 * MINUTE) }));
    await pass(MINUTE);
    expect([await kindsFor(arrived.parent), await kindsFor(missing.parent)]).toEqual([
      ['arrived'],
      ['late'],
    ]);
  });

  test('arrives when the phone clock runs fast', async () => {
    const { parent, teen } = await onMyWay({ fromM: 900 });
    skipTime(5 * MINUTE);
    const ahead = (minutes) => ago(-(60 + minutes) * MINUTE);
    await teen.post(
      '/pings',
      [500, 0, 0, 0].map((northM, i) => ping(northM, { at: ahead(i) })),
    );
    expect(await kindsFor(parent)).toEqual(['arrived']);
  });

  test('refuses what it cannot watch, and says why', async () => {
    const { teen, zone, group } = await onMyWay();
    const noAddress = await teen.post('/contacts', { name: 'Jo', phone: '555-0100' });
    const refusal = async (user, terms) => {
      const { status, body } = await user.try.post('/journeys', { expectBy: ago(-HOUR), ...terms });
      return `${status} ${body.message}`;
    };
    expect([
      await refusal(teen, { zoneId: zone.id, expectBy: ago(MINUTE) }),
      await refusal(teen, { groupId: group.id, expectBy: ago(-25 * HOUR) }),
      await refusal(teen, {}),
      await refusal(teen, { groupId: group.id, lat: 40 }),
      await refusal(teen, { groupId: group.id, contactIds: [noAddress.id] }),
      await refusal(await server.signIn(), { zoneId: zone.id }),
      await refusal(await server.signIn(), { groupId: group.id }),
    ]).toEqual(
      [
        /^422 .*already passed/,
        /^422 .*24 hours/,
        /^422 .*zone.*group/,
        /^422 .*longitude/,
        /^422 Jo has no e-mail/,
        /^404 /,
        /^404 /,
      ].map(expect.stringMatching),
    );
  });
});

describe('an old position proves nothing', () => {
  test('last heard inside 8 hours ago: asked, then late, then cleared by word from there', async () => {
    const { parent, teen, zone } = await familyWithHome(server, 0);
    await pass(8 * HOUR);
    await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-15 * MINUTE) });
    await pass(15 * MINUTE);
    expect([await kindsFor(teen), await kindsFor(parent)]).toEqual([['check'], []]);
    await pass(10 * MINUTE);
    expect(await newestAlertOf(parent)).toMatchObject({
      kind: 'late',
      title: "Riley's arrival at Home cannot be confirmed",
      body: expect.stringContaining('last heard there 8 hours ago'),
    });
    await teen.post('/pings', ping(0));
    expect((await newestAlertOf(parent)).title).toBe('All clear: Riley is at Home');
  });

  test.each([
    ['heard inside 25 minutes before', 0, 20, []],
    ['heard inside 35 minutes before', 0, 30, ['late']],
    ['arrived 115 minutes before', GATE_M, 110, ['arrived']],
    ['arrived 125 minutes before', GATE_M, 120, ['arrived', 'late']],
  ])('%s the time', async (_, fromM, minutes, kinds) => {
    const { parent, teen, zone } = await familyWithHome(server, fromM);
    await teen.post('/pings', parked());
    await pass(minutes * MINUTE);
    await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-5 * MINUTE) });
    await pass(HOUR);
    expect(await kindsFor(parent)).toEqual(kinds);
  });

  test.each(['one ping outside', 'a pause'])('nor does one from before %s', async (since) => {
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
  });

  test.each([
    ['at once', () => {}],
    ['after a stray fix', (teen) => teen.post('/pings', [ping(800), ping(0)])],
    ['with a light in the circle', (teen) => drive(teen, 0, 90).then(() => stand(teen, 90, 40))],
    ['after its phone has rested', (teen) => pass(40 * MINUTE).then(() => stand(teen, 0, 400))],
  ])('nor does setting out from there on a round trip, %s', async (_, before) => {
    const { parent, teen, zone } = await familyWithHome(server, 0);
    await stand(teen, 0, 1800, { everyS: 900 });
    await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-2 * HOUR) });
    await before(teen);
    await drive(teen, 90, 900, { speed: 3 });
    await pass(3 * HOUR);
    expect(await kindsFor(parent)).toEqual(['exit', 'late']);
  });

  test.each([
    ['vague', 550, { accuracy: 480 }],
    ['doubted', 0, { isDoubtful: true }],
  ])('nor does one %s ping after hours of silence', async (_, northM, fields) => {
    const { parent, teen, zone } = await familyWithHome(server, 0);
    await pass(8 * HOUR);
    await teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-15 * MINUTE) });
    await teen.post('/pings', ping(northM, fields));
    await pass(HOUR);
    expect(await kindsFor(parent)).toEqual(['late']);
  });
});

describe('every late alert gets an ending', () => {
  const memberPath = ({ path, teen }) => `${path}/members/${teen.id}`;
  test.each([
    ['"Not going"', ({ teen }) => teen.delete('/journeys'), 'Riley is not going to Home'],
    [
      '"I\'m here"',
      ({ teen }) => teen.post('/journeys/arrived'),
      'All clear: Riley says they are at Home',
    ],
    [
      'setting out again',
      ({ teen, zone }) => teen.post('/journeys', { zoneId: zone.id, expectBy: ago(-HOUR) }),
      'Riley added time',
    ],
    [
      'setting out for somewhere else',
      ({ teen, group }) =>
        teen.post('/journeys', { groupId: group.id, lat: 41, lng: -75, expectBy: ago(-HOUR) }),
      'Riley is not going to Home',
    ],
    [
      'a circle enlarged round them',
      ({ parent, path, zone }) => parent.patch(`${path}/zones/${zone.id}`, { radiusM: 2000 }),
      'All clear: Riley is at Home',
    ],
    [
      'the zone being deleted',
      ({ parent, path, zone }) => parent.delete(`${path}/zones/${zone.id}`),
      "Riley's journey to Home is no longer watched",
    ],
    [
      'leaving the group',
      (made) => made.teen.delete(memberPath(made)),
      'Riley is no longer in the group',
    ],
    [
      'the group ending',
      ({ parent, path }) => parent.delete(`${path}/members/${parent.id}`),
      "Riley's journey is no longer watched",
    ],
    [
      'deleting the account',
      ({ teen }) => teen.delete('/account'),
      'Someone you were waiting for deleted their account',
    ],
    ['twelve hours with no word', () => pass(12 * HOUR), 'Still no word from Riley'],
  ])('by %s', async (_, end, title) => {
    const made = await runningLate({ fromM: 1500 });
    await made.parent.put('/account/notifications', { arrival: false });
    await end(made);
    expect((await newestAlertOf(made.parent)).title).toBe(title);
  });

  test('also when the traveller adds time, lets it pass, and calls it off', async () => {
    const { parent, teen, journeyPath } = await runningLate();
    expect((await parent.try.delete(journeyPath)).status).toBe(404);
    await teen.patch(journeyPath, { expectBy: ago(-15 * MINUTE) });
    await pass(16 * MINUTE);
    await teen.delete(journeyPath);
    expect(await kindsFor(parent)).toEqual(['late', 'postponed', 'cancelled']);
  });

  test('which a pause that reaches back does not take away', async () => {
    const { parent, teen, path } = await runningLate();
    await teen.post('/pings', parked());
    await teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused', at: ago(MINUTE) });
    expect(await kindsFor(parent)).toEqual(['late', 'arrived']);
  });

  test('also for a watcher who has since been taken off the list', async () => {
    const made = await runningLate();
    const { parent, teen, path, zone } = made;
    await parent.patch(`${path}/zones/${zone.id}`, {
      alertUserIds: [(await join(made, 'Sam')).id],
    });
    await teen.post('/pings', parked());
    expect(await kindsFor(parent)).toEqual(['late', 'arrived']);
  });
});

describe('switches', () => {
  test('the traveller is asked with everything off', async () => {
    const { teen } = await onMyWay();
    await teen.put('/account/notifications', { arrival: false, late: false });
    await pass(15 * MINUTE);
    expect(await kindsFor(teen)).toEqual(['check']);
  });

  test.each([
    [{ arrival: false }, ['late', 'arrived'], []],
    [{ late: false }, ['arrived'], ['arrived']],
  ])('late alerts are apart from the daily arrival: %j', async (off, ifLate, ifOnTime) => {
    const [late, onTime] = [await onMyWay(), await onMyWay({ fromM: GATE_M })];
    for (const { parent } of [late, onTime]) await parent.put('/account/notifications', off);
    await onTime.teen.post('/pings', parked());
    await pass(25 * MINUTE);
    await late.teen.post('/pings', parked());
    expect([await kindsFor(late.parent), await kindsFor(onTime.parent)]).toEqual([
      ifLate,
      ifOnTime,
    ]);
  });
});

describe('a check-in', () => {
  const checkIn = async (terms) => {
    const made = await family(server);
    const body = { groupId: made.group.id, expectBy: ago(-30 * MINUTE), ...terms };
    return { ...made, start: (more) => made.teen.post('/journeys', { ...body, ...more }) };
  };

  test('by time alone works while paused: asked, late, and ended by their word', async () => {
    const { parent, teen, path, start } = await checkIn();
    await teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused' });
    expect(await start()).toMatchObject({ zoneId: null, place: null, state: 'underWay' });
    await pass(30 * MINUTE);
    expect((await newestAlertOf(teen)).title).toBe('Time to check in');
    await pass(10 * MINUTE);
    await teen.post('/journeys/arrived');
    expect(await parent.list('/alerts')).toMatchObject([
      { kind: 'arrived', title: 'All clear: Riley checked in' },
      { kind: 'late', title: 'Riley has not checked in' },
    ]);
  });

  test('outlasts a journey that begins and ends before it', async () => {
    const { parent, teen, start } = await checkIn();
    await start();
    await start({ lat: 41, lng: -75 });
    await teen.post('/journeys/arrived');
    await pass(HOUR);
    expect(await kindsFor(parent)).toEqual(['arrived', 'late']);
  });

  test('is refused if nobody would be told', async () => {
    const loner = await server.signIn('Dana');
    const { id: groupId } = await loner.post('/groups', { name: 'Me' });
    const { body } = await loner.try.post('/journeys', { groupId, expectBy: ago(-HOUR) });
    expect(body.message).toMatch(/^Nobody would be told/);
  });

  test('at the same point again, when late, is added time', async () => {
    const { parent, start } = await checkIn({ lat: 41, lng: -75 });
    await start();
    await pass(40 * MINUTE);
    await start({ expectBy: ago(-HOUR) });
    expect(await kindsFor(parent)).toEqual(['late', 'postponed']);
  });

  test('at a point on the map arrives there, and leaves no zone behind', async () => {
    const { parent, teen, path, start } = await checkIn(shiftBy(HOME, 3000, 0));
    await start({ placeName: "Sam's" });
    await drive(teen, 0, 3000);
    await stand(teen, 3000, 320, { everyS: 40 });
    await drive(teen, 3000, 5000);
    await pass(HOUR);
    expect(await parent.list('/alerts')).toMatchObject([{ title: "Riley arrived at Sam's" }]);
    expect(await parent.list(`${path}/events`)).toEqual([]);
  });

  test('mails the ticked contacts, and only them, that it is late and how it ends', async () => {
    const { teen, start } = await checkIn();
    const contact = (name) =>
      teen.post('/contacts', { name, phone: '555-0100', email: `${name}-${teen.email}` });
    const [ticked, other] = [await contact('jo'), await contact('sam')];
    await start({ contactIds: [ticked.id] });
    await pass(40 * MINUTE);
    await teen.post('/journeys/arrived');
    await server.settle();
    expect([await server.mailTo(ticked.email), await server.mailTo(other.email)]).toEqual([
      [/Subject: Riley has not checked in/, /Subject: All clear: Riley checked in/].map(
        expect.stringMatching,
      ),
      [],
    ]);
  });

  test('cannot be used to flood a mailbox', async () => {
    const { teen, start } = await checkIn();
    const email = `jo-${teen.email}`;
    const { id } = await teen.post('/contacts', { name: 'Jo', phone: '555-0100', email });
    for (let i = 0; i < 15; i++)
      await teen.delete(`/journeys/${(await start({ contactIds: [id] })).id}`);
    await server.settle();
    expect(await server.mailTo(email)).toHaveLength(10);
  });
});

describe('on the way, the watchers hear once', () => {
  test.each([
    [
      'of a pause',
      ({ teen, path }) => teen.patch(`${path}/members/${teen.id}`, { sharing: 'paused' }),
      /sharing stopped They paused it/,
    ],
    [
      'of a lost permission',
      ({ teen }) => teen.patch('/account', { locationAccess: 'off' }),
      /sharing stopped Location is off/,
    ],
    [
      'of a sign-out',
      ({ teen }) => teen.try.post('/auth/sign-out'),
      /sharing stopped They signed out/,
    ],
    [
      'of a low battery',
      ({ teen }) => teen.post('/pings', ping(5100, { battery: 0.08 })),
      /battery is low It is at 8%/,
    ],
  ])('%s, and still that they are late', async (_, happen, words) => {
    const made = await onMyWay();
    await happen(made);
    await happen(made);
    await pass(HOUR);
    const alerts = await made.parent.list('/alerts');
    expect(alerts.map(({ title, body }) => `${title} ${body}`)).toEqual(
      [/has not arrived/, words].map(expect.stringMatching),
    );
  });
});

test('a low battery in a ping that came late is no news', async () => {
  const { parent, teen } = await onMyWay();
  skipTime(2 * MINUTE);
  await teen.post('/pings', ping(5100, { battery: 0.9 }));
  await teen.post('/pings', ping(5100, { battery: 0.08, at: ago(MINUTE) }));
  expect(await kindsFor(parent)).toEqual([]);
});

test('a late alert names the place where they were last seen', async () => {
  const { parent, teen, path } = await onMyWay({ fromM: 2031 });
  await parent.post(`${path}/zones`, { ...HOME, ...shiftBy(HOME, 2300, 0), name: 'School' });
  await teen.post('/pings', ping(2031));
  await pass(25 * MINUTE);
  expect((await newestAlertOf(parent)).body).toContain('Last seen near School, 1.2 mi from Home,');
});
