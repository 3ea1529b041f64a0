import { inChunks, rowCodec, rowsById, upsertRows } from '../db/queries.js';

const { toRow, fromRow } = rowCodec({
  json: ['weekdays', 'skips', 'alertUserIds'],
  flags: ['isDropOff'],
});
const arrivals = (db) => db.selectFrom('expectedArrivals').selectAll();

export const { find: findExpectedArrival, remove: deleteExpectedArrival } = rowsById(
  'expectedArrivals',
  { toRow, fromRow },
);

export const findExpectedArrivals = async (db, groupIds) =>
  (
    await inChunks(groupIds, (chunk) =>
      arrivals(db).where('groupId', 'in', chunk).orderBy('time').orderBy('id'),
    )
  ).map(fromRow);

export const saveExpectedArrival = (db, arrival) =>
  upsertRows(db, 'expectedArrivals', [toRow(arrival)], {
    key: ['id'],
    columns: [
      'zoneId',
      'userId',
      'time',
      'weekdays',
      'timeZone',
      'alertUserIds',
      'isDropOff',
      'skips',
      'nextAt',
    ],
  });
