import { PostgresAdapter } from 'kysely';
import { invalid } from '../refusals.js';

// Keeps a statement under both databases' limits on bound values.
const ROWS_PER_STATEMENT = 1000;
const PAGE_SIZE = 100;

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Converts between a model and its row. `json` and `flags` name the columns that need it. */
export function rowCodec({ json = [], flags = [] }) {
  const convert = (onJson, onFlag) => (source) => {
    if (!source) return undefined;
    const result = { ...source };
    for (const name of json) if (result[name] != null) result[name] = onJson(result[name]);
    for (const name of flags) if (result[name] != null) result[name] = onFlag(result[name]);
    return result;
  };
  return { toRow: convert(JSON.stringify, Number), fromRow: convert(JSON.parse, Boolean) };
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

/** One page of a query, highest `column` first. The cursor names the last row of the page before. */
export async function pageOf(query, column, { cursor, limit = PAGE_SIZE }) {
  let paged = query
    .orderBy(column, 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const [, value, id] = /^(-?\d{1,15}(?:\.\d+)?)_(.+)$/.exec(cursor) ?? [];
    const fitsColumn = column === 'distance' || Number.isInteger(Number(value));
    if (!id || !fitsColumn) throw invalid('That cursor did not come from this list.', 'cursor');
    paged = paged.where(({ eb, refTuple, tuple }) =>
      eb(refTuple(column, 'id'), '<', tuple(Number(value), id)),
    );
  }
  const rows = await paged.execute();
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? `${items.at(-1)[column]}_${items.at(-1).id}` : null };
}

export const mapPage = ({ items, next }, convert) => ({
  items: items.map((item) => convert(item)),
  next,
});
