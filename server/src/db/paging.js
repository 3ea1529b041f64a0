import { invalid } from '../refusals.js';

const PAGE_SIZE = 100;

// What a cursor's value looks like for each column. All others hold instants.
const DAY_VALUE = { pattern: /^\d{4}-\d\d-\d\d$/, read: String };
const VALUES = {
  date: DAY_VALUE,
  doneOn: DAY_VALUE,
  distance: { pattern: /^\d{1,15}(\.\d+)?$/, read: Number },
};
const INSTANT_VALUE = { pattern: /^-?\d{1,15}$/, read: Number };

function readCursor(cursor, column) {
  const { pattern, read } = VALUES[column] ?? INSTANT_VALUE;
  const [, value, id] = /^([^_]+)_(.+)$/s.exec(cursor) ?? [];
  if (!pattern.test(value)) throw invalid('That cursor did not come from this list.', 'cursor');
  return [read(value), id];
}

/** One page of a query, highest `column` first. The cursor names the last row of the page before. */
export const pageOf = (query, column, paging) => pageAcross([query], column, paging);

/** One page of several queries together. Each reads no more than a page from its own index. */
export async function pageAcross(queries, column, { cursor, limit = PAGE_SIZE }) {
  const after = cursor && readCursor(cursor, column);
  const rows = [];
  for (const query of queries) {
    const rest = after
      ? query.where(({ eb, refTuple, tuple }) => eb(refTuple(column, 'id'), '<', tuple(...after)))
      : query;
    rows.push(
      ...(await rest
        .orderBy(column, 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1)
        .execute()),
    );
  }
  const isBefore = (a, b) => (a[column] === b[column] ? a.id > b.id : a[column] > b[column]);
  if (queries.length > 1) rows.sort((a, b) => (isBefore(a, b) ? -1 : 1));

  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? `${items.at(-1)[column]}_${items.at(-1).id}` : null };
}

export const mapPage = ({ items, next }, convert) => ({
  items: items.map((item) => convert(item)),
  next,
});
