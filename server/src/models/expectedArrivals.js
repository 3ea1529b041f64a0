import { inChunks, rowCodec, upsertRows } from '../db/queries.js';

const { toRow, fromRow } = rowCodec({ json: ['weekdays', 'skip'] });
const arrivals = (db) => db.selectFrom('expectedArrivals').selectAll();

export const findExpectedArrival = async (db, id) =>
  fromRow(await arrivals(db).where('id', '=', id).executeTakeFirst());

export const findExpectedArrivals = async (db, groupIds) =>
  (
    await inChunks(groupIds, (chunk) =>
      arrivals(db).where('groupId', 'in', chunk).orderBy('time').orderBy('id'),
    )
  ).map(fromRow);

export const saveExpectedArrival = (db, arrival) =>
  upsertRows(db, 'expectedArrivals', [toRow(arrival)], {
    key: ['id'],
    columns: ['zoneId', 'userId', 'time', 'weekdays', 'timeZone', 'skip', 'nextAt'],
  });

export const deleteExpectedArrival = (db, id) =>
  db.deleteFrom('expectedArrivals').where('id', '=', id).execute();
