import { DAY, HOUR, MINUTE, SECOND } from '@tracker/shared';
import fc from 'fast-check';
import { eventually } from './support/client.js';
import { ago, pairedCar, record } from './support/factories.js';
import { skipTime, useServer } from './support/server.js';

const EXAMPLE =
  '{"v":1,"vin":"1HGCM82633A004352","t":"2024-05-02T14:03:10Z","batt":12.4,"ign":true,"odo":81234,"dtc":["P0420"],"mon":{"catalyst":"fail"}}';

const server = useServer();
let owner, car;
beforeEach(async () => {
  owner = await server.signIn();
  car = await pairedCar(owner);
});

test("the spec's example record, sent twice, gives one reading, one issue and one alert", async () => {
  const listener = await owner.listen();
  const answer = await owner.post('/devices/readings', EXAMPLE);
  await owner.post('/devices/readings', EXAMPLE);

  expect(answer).toMatchObject({
    rejected: [],
    alerts: [{ type: 'health', kind: 'code', code: 'P0420' }],
  });
  expect(await owner.get(car.path)).toMatchObject({
    health: 'attention',
    vin: '1HGCM82633A004352',
    odometer: 81_234,
  });
  expect(await owner.list(`${car.path}/issues?status=open`)).toMatchObject([
    {
      title: expect.stringMatching(/catalytic converter efficiency/i),
      partsCostLow: expect.any(Number),
    },
  ]);
  expect(await owner.list(`${car.path}/readings`)).toMatchObject([
    { batteryVolts: 12.4, ignition: true, codes: ['P0420'] },
  ]);
  await eventually(() =>
    expect(listener.of('device.reading')).toMatchObject([
      { vehicleId: car.id, health: 'attention' },
    ]),
  );
  expect(listener.of('alert')).toEqual(answer.alerts);
});

test('a flat battery is Critical at once, alerts after a minute, and is mailed a minute later', async () => {
  await owner.post(car.readings, record({ batt: 11.5 }));
  expect([(await owner.get(car.path)).health, await owner.list('/alerts')]).toEqual([
    'critical',
    [],
  ]);
  skipTime(MINUTE);
  await server.settle();
  expect(await owner.list('/alerts')).toMatchObject([
    { kind: 'battery', body: expect.stringContaining('11.5 V') },
  ]);
  skipTime(MINUTE);
  await server.settle();
  expect(await server.mailTo(owner.email)).toEqual([
    expect.stringContaining('battery is very low'),
  ]);
});

test('a dip that recovers raises nothing', async () => {
  await owner.post(car.readings, record({ batt: 11.5, t: ago(5 * SECOND) }));
  await owner.post(car.readings, record());
  skipTime(2 * MINUTE);
  await server.settle();
  expect(await owner.list('/alerts')).toEqual([]);
});

test('a scan resolves an issue, and the code coming back opens a new one', async () => {
  await owner.post(car.readings, record({ dtc: ['P0171'], t: ago(2 * HOUR) }));
  const scan = record({ dtc: [], t: ago(HOUR) });
  await owner.post(car.readings, scan);
  await owner.post(`${car.path}/scans`, scan);
  expect(await owner.get(car.path)).toMatchObject({ health: 'ok', lastScanAt: scan.t });
  await owner.post(car.readings, record({ dtc: ['P0171'] }));
  expect((await owner.list(`${car.path}/issues`)).map(({ status }) => status)).toEqual([
    'open',
    'resolved',
  ]);
  expect(await owner.list('/alerts')).toHaveLength(1);
});

test("a bad record does not sink its batch, and another car's is refused", async () => {
  await owner.patch(car.path, { vin: '1M8GDM9AXKP042788' });
  const { rejected } = await owner.post(car.readings, [7, JSON.parse(EXAMPLE), record(), {}]);
  expect(rejected.map(({ index }) => index)).toEqual([0, 1, 3]);
  expect(await owner.list(`${car.path}/readings`)).toHaveLength(1);
  expect(await owner.try.post(car.readings, EXAMPLE)).toMatchObject({
    status: 422,
    body: { fields: { vin: expect.stringContaining('pair it again') } },
  });
  expect((await owner.try.post(car.readings, Array(1001).fill(record()))).status).toBe(413);
});

test('a device gone wild opens a hundred issues at most, and an unknown field of any depth is ignored', async () => {
  const codes = (page) => Array.from({ length: 100 }, (_, i) => `P${1000 + page * 100 + i}`);
  await owner.post(
    car.readings,
    Array.from({ length: 20 }, (_, page) => record({ dtc: codes(page) })),
  );
  expect(await owner.list(`${car.path}/issues?limit=1000`)).toHaveLength(100);
  const deep = `[{"batt":12.5,"x":${'['.repeat(20_000)}${']'.repeat(20_000)}}]`;
  expect((await owner.post(car.readings, deep)).rejected).toEqual([]);
});

test('health alerts that are turned off are not raised', async () => {
  await owner.put('/account/notifications', { health: false });
  await owner.post(car.readings, record({ dtc: ['P0420'] }));
  expect([(await owner.get(car.path)).health, await owner.list('/alerts')]).toEqual([
    'attention',
    [],
  ]);
});

test('duplicates and batching never change the issues or alerts', async () => {
  const step = fc.record({
    gap: fc.constantFrom(SECOND, 61 * SECOND, 6 * MINUTE, DAY),
    batt: fc.constantFrom(11.2, 11.9, 12.6, 14.2),
    ign: fc.boolean(),
    dtc: fc.subarray(['P0300', 'P0420']),
    endsBatch: fc.boolean(),
  });
  async function outcome(batches) {
    const user = await server.signIn();
    const { readings, path } = await pairedCar(user);
    for (const batch of batches) await user.post(readings, batch);
    const issues = (await user.list(`${path}/issues`)).map(
      ({ code, status, detectedAt }) => `${code} ${status} ${detectedAt}`,
    );
    return [
      ...issues,
      ...(await user.list('/alerts')).map(({ title, at }) => `${title} ${at}`),
    ].sort();
  }
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 25, size: 'max' }),
      async (steps) => {
        let age = 30 * DAY;
        const records = steps.map(({ gap, batt, ign, dtc }) =>
          record({ t: ago((age -= gap)), batt, ign, dtc }),
        );
        // Each batch sends everything so far again.
        const overlapping = records.flatMap((_, i) =>
          steps[i].endsBatch ? [records.slice(0, i + 1)] : [],
        );
        expect(await outcome([...overlapping, records])).toEqual(await outcome(records));
      },
    ),
    { numRuns: 12 },
  );
});

test('the chart tells resting from charging, and stays small', async () => {
  const readings = Array.from({ length: 6000 }, (_, i) => {
    const ign = i % 40 < 5;
    return record({ t: ago((6000 - i) * 7 * MINUTE), ign, batt: ign ? 14.2 : 12.55 });
  });
  for (let i = 0; i < readings.length; i += 1000)
    await owner.post(car.readings, readings.slice(i, i + 1000));
  const chart = await owner.get(`${car.path}/battery?range=month`);
  expect(JSON.stringify(chart).length).toBeLessThan(50_000);
  expect(new Set(chart.points.map(({ activity, volts }) => `${activity} ${volts}`))).toEqual(
    new Set(['running 14.2', 'parked 12.55', 'resting 12.55']),
  );
  const day = await owner.get(`${car.path}/battery?range=day`);
  expect(Date.parse(day.to) - Date.parse(day.from)).toBeLessThanOrEqual(DAY);
});

test('steady readings are thinned with age, and changes never', async () => {
  const dtcAt = (i) => (i === 500 ? ['P0420'] : []);
  await owner.post(
    car.readings,
    Array.from({ length: 1000 }, (_, i) =>
      record({ t: ago((1000 - i) * 5 * SECOND), dtc: dtcAt(i) }),
    ),
  );
  const keptAfter = async (days) => {
    skipTime(days * DAY);
    await server.settle();
    return owner.list(`${car.path}/readings`);
  };
  expect(await keptAfter(2)).toHaveLength(7);
  const kept = await keptAfter(30);
  expect(kept.length).toBeLessThanOrEqual(4);
  expect(kept.filter(({ codes }) => codes.length > 0)).toHaveLength(1);
});
