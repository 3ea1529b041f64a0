import { insertRows } from './queries.js';

// A table comes after those that it refers to. Any other refers to none but these.
const PARENTS = [
  'users',
  'sessions',
  'groups',
  'memberships',
  'zones',
  'expectedArrivals',
  'vehicles',
  'trips',
  'alerts',
  'shops',
  'contacts',
  'sosCalls',
];
// A route can be megabytes.
const rowsAtATime = (table) => (table === 'tripRoutes' ? 10 : 1000);

export async function tablesOf(db) {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  return [
    ...PARENTS.filter((name) => names.includes(name)),
    ...names.filter((name) => !PARENTS.includes(name)),
  ];
}

/** Copies every row between two databases of one version and either kind. Gives the count for each table. */
export async function copyTables(from, to, tables) {
  const counts = {};
  for (const table of tables) {
    const rows = [];
    counts[table] = 0;
    for await (const row of from.selectFrom(table).selectAll().stream(rowsAtATime(table))) {
      counts[table]++;
      if (rows.push(row) === rowsAtATime(table)) await insertRows(to, table, rows.splice(0));
    }
    await insertRows(to, table, rows);
  }
  return counts;
}
