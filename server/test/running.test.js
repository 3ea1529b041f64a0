import { createClient, eventually, signIn } from './support/client.js';
import { emptyStorage } from './support/database.js';
import {
  familyWithHome,
  GATE_M,
  pairedCar,
  parked,
  ping,
  record,
  trip,
} from './support/factories.js';
import { runCommand, samplePath, spawnServer } from './support/process.js';

let storage;
const server = { signIn: (name) => signIn(server, name) };
const start = async () => Object.assign(server, await spawnServer(storage.settings));

beforeAll(async () => {
  storage = await emptyStorage();
  storage.settings.LOG_LEVEL = 'debug';
  await start();
});
afterAll(async () => {
  expect(await server.stop()).toBe(0);
  await storage.remove();
});

const replay = (user, file) =>
  runCommand(['replay', samplePath(file), '--server', server.url, '--speed', '2000'], {
    ...storage.settings,
    TRACKER_TOKEN: user.token,
  });

test('everything is still there after a kill, undelivered alerts included', async () => {
  const { parent, teen, path } = await familyWithHome(server, GATE_M);
  const car = await pairedCar(parent);
  await parent.post(car.readings, record({ dtc: ['P0420'] }));
  await parent.post('/trips', trip(2));
  await teen.post('/pings', parked());
  const everything = () =>
    Promise.all(
      [
        '/account',
        '/vehicles',
        `${car.path}/issues`,
        `${car.path}/readings`,
        '/trips',
        path,
        `${path}/events`,
        '/alerts',
      ].map((each) => parent.get(each)),
    );
  const before = await everything();

  await server.stop('SIGKILL');
  await start();
  expect(await everything()).toEqual(before);
  const listener = await parent.listen();
  await eventually(() =>
    expect(listener.of('alert').map(({ kind }) => kind)).toEqual(['arrived', 'code']),
  );
});

test('the log holds no position and no token', async () => {
  const user = await server.signIn();
  await user.post('/pings?lat=40.123456', ping(0, { lat: 40.123456 }));
  await user.try.post('/pings', '{"lat":40.123456,');
  await user.try.get('/nowhere?lat=40.123456');
  await user.get('/alerts');
  await eventually(() => expect(server.printed.join()).toContain('"route":"/alerts"'));
  expect(server.printed.join()).not.toMatch(new RegExp(`123456|${user.token}`));
});

test('a malformed body is refused with its cause', async () => {
  const user = await server.signIn();
  expect(await user.try.post('/pings', '{')).toEqual({
    status: 422,
    body: { message: 'The request is not valid JSON.' },
  });
});

test('nothing of the stand-in is on a normal server', async () => {
  expect((await createClient(server).try.post('/stand-in/enter', { role: 'parent' })).status).toBe(
    404,
  );
});

test('bad settings stop the start, each by name', async () => {
  const { code, stderr } = await runCommand(['serve'], {
    ...storage.settings,
    PORT: 'eighty',
    TRUST_PROXY: 'maybe',
  });
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^PORT: .*\nTRUST_PROXY: /)]);
});

test.each([
  ['PORT', () => new URL(server.url).port],
  ['HOST', () => '192.0.2.1'],
  ['DATA_DIR', () => samplePath('drive.gpx/data')],
  ['DATABASE_URL', () => `postgres://nobody@127.0.0.1:${new URL(server.url).port}/none`],
  ['SIGN_UP_EMAILS', () => 'example.com'],
])('a %s that cannot be used is named', async (name, value) => {
  const { code, stderr } = await runCommand(['serve'], {
    ...storage.settings,
    DATABASE_URL: '',
    [name]: value(),
  });
  expect([code, stderr]).toEqual([1, expect.stringMatching(`^${name}: `)]);
});

test.each(['drive.jsonl', 'drive.gpx'])(
  'replaying %s moves the pin and saves the trip',
  async (file) => {
    const { teen, seenAs } = await familyWithHome(server, 5000);
    expect(await replay(teen, file)).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('100%'),
    });
    expect((await seenAs(teen)).location.lat).toBeCloseTo(41.325, 2);
    expect((await teen.list('/trips'))[0].distance).toBeCloseTo(2.1, 0);
  },
);

test('replaying device records raises their fault', async () => {
  const user = await server.signIn();
  expect(await replay(user, 'device-records.jsonl')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Add one in the app'),
  });
  await pairedCar(user);
  expect(await replay(user, 'device-records.jsonl')).toMatchObject({ code: 0 });
  expect(await user.list('/alerts')).toMatchObject([{ code: 'P0420' }]);
});
