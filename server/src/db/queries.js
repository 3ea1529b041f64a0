import { PostgresAdapter } from 'kysely';

// Keeps a statement under both databases' limits on bound values.
const ROWS_PER_STATEMENT = 1000;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Converts between a model and its row. `json` and `flags` name the columns that need it. */
export function rowCodec({ json = [], flags = [] }) {
  function convert(row, onJson, onFlag) {
    for (const name of json) if (row[name] != null) row[name] = onJson(row[name]);
    for (const name of flags) if (row[name] != null) row[name] = onFlag(row[name]);
    return row;
  }
  return {
    toRow: (model) => convert({ ...model }, JSON.stringify, Number),
    // A row that was just read is nobody else's, so it is changed in place.
    fromRow: (row) => row && convert(row, JSON.parse, Boolean),
  };
}

/**
 * Locks the rows that a query selects until the transaction ends. To rule out deadlock, take
 * users before groups before vehicles. SQLite runs one transaction at a time and needs no lock.
 */
export const locking = (db, query) =>
  isPostgres(db) ? query.orderBy('id').forNoKeyUpdate() : query;

/** Runs a multi-row statement over any number of rows, and gives all that it returns. */
export async function inChunks(rows, statementFor) {
  const results = [];
  for (let i = 0; i < rows.length; i += ROWS_PER_STATEMENT) {
    results.push(...(await statementFor(rows.slice(i, i + ROWS_PER_STATEMENT)).execute()));
  }
  return results;
}

export const insertRows = (db, table, rows) =>
  inChunks(rows, (chunk) => db.insertInto(table).values(chunk));

/** Inserts rows, and where the key is taken overwrites the named columns. */
export const upsertRows = (db, table, rows, { key, columns }) =>
  inChunks(rows, (chunk) =>
    db
      .insertInto(table)
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(key)
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)])),
          ),
      ),
  );

/** The plain queries of a table whose key is `id`. */
export const rowsById = (table, { toRow, fromRow } = rowCodec({})) => ({
  find: async (db, id) =>
    fromRow(await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst()),
  insert: (db, item) => db.insertInto(table).values(toRow(item)).execute(),
  update: async (db, id, changes) =>
    Object.keys(changes).length > 0 &&
    db.updateTable(table).set(toRow(changes)).where('id', '=', id).execute(),
  remove: (db, id) => db.deleteFrom(table).where('id', '=', id).execute(),
});
