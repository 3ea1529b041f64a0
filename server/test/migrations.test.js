import { Migrator } from 'kysely';
import { readConfig } from '../src/config.js';
import { connect, openDatabase } from '../src/db/connect.js';
import * as initial from '../src/db/migrations/001-initial.js';
import { emptyStorage } from './support/database.js';

const user = (id) => ({
  id,
  email: `${id}@example.com`,
  displayName: id,
  units: 'mi',
  notifications: '{}',
  createdAt: 1,
});
const alert = (id, about) => ({
  id,
  userId: 'dana',
  type: 'zone',
  kind: 'exit',
  title: 'Left',
  body: '',
  about: JSON.stringify(about),
  at: 1,
  raisedAt: 1,
  expiresAt: 2,
});

const FIRST_RELEASE = {
  users: [user('dana'), user('riley')],
  vehicles: [
    {
      id: 'car',
      ownerId: 'riley',
      year: 2019,
      make: 'Toyota',
      model: 'Camry',
      engine: '',
      nickname: '',
      odometer: '{}',
      healthState: '{}',
      createdAt: 1,
    },
  ],
  alerts: [
    alert('a', { userId: 'riley' }),
    alert('b', { vehicleId: 'car' }),
    alert('c', { vehicleId: 'deleted since' }),
  ],
  pings: [{ userId: 'dana', id: 'p', at: 1, lat: 40, lng: -75, accuracy: 10, expiresAt: 2 }],
  jobs: [
    {
      key: 'checkJourney:1',
      kind: 'checkJourney',
      payload: '{"userId":"riley"}',
      runAt: 1,
      failures: 0,
    },
  ],
};

test("the first release's data opens whole, and is then deleted with the account it is about", async () => {
  const storage = await emptyStorage();
  const config = readConfig(storage.settings);
  const old = connect(config);
  await new Migrator({
    db: old,
    provider: { getMigrations: async () => ({ '001-initial': initial }) },
  }).migrateToLatest();
  for (const [table, rows] of Object.entries(FIRST_RELEASE))
    await old.insertInto(table).values(rows).execute();
  await old.destroy();

  const db = await openDatabase(config);
  const rowsOf = (table) =>
    db
      .selectFrom(table)
      .selectAll()
      .orderBy(table === 'jobs' ? 'key' : 'id')
      .execute();
  for (const [table, rows] of Object.entries(FIRST_RELEASE))
    expect(await rowsOf(table)).toMatchObject(rows);
  await db.deleteFrom('users').where('id', '=', 'riley').execute();
  expect([await rowsOf('alerts'), await rowsOf('jobs')]).toMatchObject([[{ id: 'c' }], []]);

  await db.destroy();
  await storage.remove();
});
