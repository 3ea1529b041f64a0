import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHttp, getAll } from '../../../shared/src/services/http.js';
import { createClient, eventually } from './client.js';
import { familyWithHome, pairedCar, parked, ping, record, trip } from './factories.js';

/**
 * Families whose phones keep writing until stopped, and as the app does send again only what was not
 * answered. So the counts afterwards show both a lost write and a doubled one.
 */
export async function startLoad(server, urlsOf) {
  let isRunning = true;

  async function send(user, path, body) {
    for (; ; await sleep(20)) {
      const urls = urlsOf();
      const client = createClient(
        { url: urls[Math.floor(Math.random() * urls.length)] },
        user.token,
      );
      const { status, body: answer } = await client.try
        .post(path, body)
        .catch(() => ({ status: 503 }));
      if (status === 200) return;
      if (status !== 503 && status !== 429)
        throw new Error(`${path} gave ${status}: ${answer.message}`);
    }
  }

  async function live({ parent, teen, car }) {
    let rounds = 0;
    for (; isRunning || rounds < 5; rounds++) {
      await send(teen, '/pings', ping(5000));
      await send(teen, '/pings', ping(5000));
      await send(teen, '/pings', parked());
      await send(
        parent,
        car.readings,
        record({ dtc: [`P10${String(rounds % 100).padStart(2, '0')}`] }),
      );
      await send(teen, '/trips', trip(1, { id: randomUUID() }));
    }
    return { parent, teen, car, rounds };
  }

  const families = [];
  for (let i = 0; i < 4; i++) {
    const made = await familyWithHome(server, 90);
    families.push({ ...made, car: await pairedCar(made.parent) });
  }
  const lives = families.map(live);

  return async function stopAndCheck() {
    isRunning = false;
    for (const { parent, teen, car, rounds } of await Promise.all(lives)) {
      const all = ({ token }, path) =>
        eventually(
          () => getAll(createHttp({ serverUrl: urlsOf()[0], token }), path, { limit: 1000 }),
          15_000,
        );
      const alerts = await all(parent, '/alerts');
      const countOf = (kind) => alerts.filter((alert) => alert.kind === kind).length;

      expect({
        exits: countOf('exit'),
        arrivals: countOf('arrived'),
        codes: countOf('code'),
        readings: (await all(parent, `${car.path}/readings`)).length,
        trips: (await all(teen, '/trips')).length,
      }).toEqual({
        exits: rounds,
        arrivals: rounds,
        codes: Math.min(rounds, 100),
        readings: rounds,
        trips: rounds,
      });
    }
  };
}
