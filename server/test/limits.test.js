import { once } from 'node:events';
import { LIMITS } from '@tracker/shared';
import { eventually, signIn } from './support/client.js';
import { emptyStorage } from './support/database.js';
import { pairedCar, trip } from './support/factories.js';
import { spawnServer } from './support/process.js';

// Every test here runs against one server with a small heap, which must outlive them all.
const server = { signIn: (name) => signIn(server, name) };
let storage;
beforeAll(async () => {
  storage = await emptyStorage();
  Object.assign(
    server,
    await spawnServer({ ...storage.settings, NODE_OPTIONS: '--max-old-space-size=160' }),
  );
});
afterAll(async () => {
  expect(await server.stop()).toBe(0);
  await storage.remove();
});

const repeated = (item, count) => `[${Array(count).fill(item)}]`;
const longTrip = (points) => JSON.stringify(trip((points - 1) / 10));

test.each([
  ['a body past 1 MB', '/vehicles', () => `"${'x'.repeat(LIMITS.bodyBytes)}"`, /limit is 1 MB/],
  ['a trip past 8 MB', '/trips', () => `"${'x'.repeat(LIMITS.tripBytes)}"`, /limit is 8 MB/],
  ['a trip of 50,001 points', '/trips', () => longTrip(50_001), /at most 50000 points/],
  [
    'a trip of millions of empty points',
    '/trips',
    () => `{"points":${repeated('{}', 2_500_000)}}`,
    /at most 50000 points/,
  ],
  [
    'a trip of millions of numbers',
    '/trips',
    () => `{"points":${repeated(0, 4_000_000)}}`,
    /at most 50000 points/,
  ],
  ['1,001 pings', '/pings', () => repeated('{}', 1001), /at most 1000 items/],
  ['1,001 readings', '/devices/readings', () => repeated('{}', 1001), /at most 1000 items/],
  [
    'half a million ids',
    '/alerts/received',
    () => `{"ids":${repeated(0, 500_000)}}`,
    /at most 1000 items/,
  ],
])('%s is refused', async (_, path, body, message) => {
  expect(await (await server.signIn()).try.post(path, body())).toEqual({
    status: 413,
    body: { message: expect.stringMatching(message) },
  });
});

test('a trip of 50,000 bad points, and a record of junk codes, get their reasons', async () => {
  const user = await server.signIn();
  const car = await pairedCar(user);
  expect((await user.try.post('/trips', `{"points":${repeated('{}', 50_000)}}`)).status).toBe(422);
  expect(
    (await user.try.post(car.readings, `{"dtc":${repeated(0, 500_000)}}`)).body.message,
  ).toMatch(/holds no reading/);
});

test('twenty of the longest trips at once are each saved or told to wait', async () => {
  const user = await server.signIn();
  const body = longTrip(LIMITS.tripPoints);
  const upload = async () => {
    const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/trips`, { method: 'POST', headers, body });
    await response.body.cancel();
    return response.status;
  };
  const statuses = await Promise.all(Array.from({ length: 20 }, upload));
  const saved = await user.list('/trips');
  expect(statuses.filter((status) => status !== 429)).toEqual(saved.map(() => 200));
  expect((await user.get(`/trips/${saved[0].id}`)).points).toHaveLength(LIMITS.tripPoints);
  expect(await upload()).toBe(200);
}, 90_000);

test('an account that goes too fast is refused, and nobody else is', async () => {
  const [hasty, other] = [await server.signIn(), await server.signIn()];
  const statuses = [];
  for (let burst = 0; burst < 21; burst++)
    statuses.push(
      ...(await Promise.all(
        Array.from({ length: 20 }, async () => (await hasty.try.get('/account')).status),
      )),
    );
  expect(statuses.filter((status) => status === 429)).toHaveLength(20);
  expect((await other.try.get('/account')).status).toBe(200);
});

test.each([
  ['a frame past 16 KB', (socket) => socket.send('x'.repeat(LIMITS.socketFrameBytes + 1))],
  ['a flood of frames', (socket) => Array.from({ length: 101 }, () => socket.send('{}'))],
  ['a flood of pings', (socket) => Array.from({ length: 101 }, () => socket.ping())],
])('%s closes its socket', async (_, send) => {
  const { socket } = await (await server.signIn()).listen();
  send(socket);
  await eventually(() => expect(socket.readyState).toBe(socket.CLOSED));
});

test("an account's 21st socket closes its oldest", async () => {
  const user = await server.signIn();
  const sockets = [];
  for (let i = 0; i < LIMITS.socketsPerUser; i++) sockets.push((await user.listen()).socket);
  await Promise.all([once(sockets[0], 'close'), user.listen()]);
  expect(sockets.filter(({ readyState }) => readyState === 1)).toHaveLength(19);
});

test('an address that cannot be read is simply not there', async () => {
  const user = await server.signIn();
  for (const id of ['%zz', 'x'.repeat(200)])
    expect((await user.try.get(`/vehicles/${id}`)).status).toBe(404);
});
