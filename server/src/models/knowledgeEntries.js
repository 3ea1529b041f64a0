import { inChunks, insertRows, rowCodec } from '../db/queries.js';

const { toRow, fromRow } = rowCodec({ json: ['vehicles', 'guidance'] });

export const findKnowledgeEntries = async (db, codes) =>
  (
    await inChunks(codes, (chunk) =>
      db.selectFrom('knowledgeEntries').selectAll().where('code', 'in', chunk).orderBy('position'),
    )
  ).map(fromRow);

export async function replaceKnowledgeEntries(db, entries) {
  await db.deleteFrom('knowledgeEntries').execute();
  await insertRows(
    db,
    'knowledgeEntries',
    entries.map((entry, position) => toRow({ ...entry, position })),
  );
}
