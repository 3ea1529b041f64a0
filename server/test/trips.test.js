import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '@tracker/shared';
import { family, trip } from './support/factories.js';
import { useServer } from './support/server.js';

const server = useServer();
let driver;
beforeEach(async () => (driver = await server.signIn()));

test('the server measures a trip, stores it once, and lists it without its points', async () => {
  const sent = trip(2, { id: randomUUID(), distance: 99 });
  const saved = await driver.post('/trips', sent);
  expect(saved).toMatchObject({ distance: 2, category: 'uncategorized', isTypedIn: false });
  expect(await driver.post('/trips', sent)).toEqual(saved);
  const { points, ...summary } = saved;
  expect([points.length, await driver.list('/trips')]).toEqual([21, [summary]]);
});

test('a trip under 0.3 km is too short, and one of too many points too large', async () => {
  expect(await driver.try.post('/trips', trip(0.1))).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('too short') },
  });
  expect((await driver.try.post('/trips', trip(5001))).status).toBe(413);
  expect(await driver.list('/trips')).toEqual([]);
});

test('filters use the local date where the trip started, both ends included', async () => {
  const evening = await driver.post(
    '/trips',
    trip(1, { startAt: '2026-05-02T02:00:00Z', utcOffsetMinutes: -300, category: 'business' }),
  );
  await driver.post('/trips', trip(1, { startAt: '2026-05-02T15:00:00Z', utcOffsetMinutes: -300 }));
  expect(await driver.list('/trips?from=2026-05-01&to=2026-05-01')).toMatchObject([
    { id: evening.id, date: '2026-05-01' },
  ]);
  expect(await driver.list('/trips?category=business')).toMatchObject([{ id: evening.id }]);
});

test.each(['date', 'distance'])('pages sorted by %s hold every trip once', async (sort) => {
  for (let i = 0; i < 130; i++) {
    const at = toIso(Date.UTC(2026, 0, 1) + (i % 7) * HOUR);
    await driver.post('/trips', {
      startAt: at,
      endAt: at,
      source: 'manual',
      distance: 1.5 + (i % 5),
    });
  }
  const first = await driver.get(`/trips?sort=${sort}`);
  const second = await driver.get(`/trips?sort=${sort}&cursor=${first.next}`);
  const all = [...first.items, ...second.items];
  const keys = all.map((item) => (sort === 'date' ? Date.parse(item.startAt) : item.distance));
  expect([new Set(all.map(({ id }) => id)).size, second.next]).toEqual([130, null]);
  expect(keys).toEqual([...keys].sort((a, b) => b - a));
  expect((await driver.try.get('/trips?cursor=nonsense')).status).toBe(422);
});

test('a trip belongs to its driver alone', async () => {
  const { parent, teen } = await family(server);
  const { id } = await teen.post('/trips', trip(1));
  expect([(await parent.try.get(`/trips/${id}`)).status, await parent.list('/trips')]).toEqual([
    404,
    [],
  ]);
  expect(await teen.patch(`/trips/${id}`, { category: 'school', note: 'Band' })).toMatchObject({
    category: 'school',
    note: 'Band',
  });
  await teen.delete(`/trips/${id}`);
  expect(await teen.list('/trips')).toEqual([]);
});
