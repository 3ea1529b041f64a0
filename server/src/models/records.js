import { pageAcross } from '../db/paging.js';
import { rowsById } from '../db/queries.js';

export const {
  find: findRecord,
  insert: insertRecord,
  update: updateRecord,
  remove: deleteRecord,
} = rowsById('records');

export const pageRecords = (db, vehicleIds, paging) =>
  pageAcross(
    vehicleIds.map((id) => db.selectFrom('records').selectAll().where('vehicleId', '=', id)),
    'date',
    paging,
  );
