import { pageOf } from '../db/paging.js';
import { inChunks } from '../db/queries.js';

export const insertIssue = (db, issue) => db.insertInto('issues').values(issue).execute();

export const updateOpenIssue = (db, vehicleId, code, changes) =>
  db
    .updateTable('issues')
    .set(changes)
    .where('vehicleId', '=', vehicleId)
    .where('code', '=', code)
    .where('status', '=', 'open')
    .execute();

export function pageIssues(db, vehicleId, { status, ...paging }) {
  const issues = db.selectFrom('issues').selectAll().where('vehicleId', '=', vehicleId);
  return pageOf(status ? issues.where('status', '=', status) : issues, 'detectedAt', paging);
}

export const findIssues = (db, vehicleId, ids) =>
  inChunks(ids, (chunk) =>
    db.selectFrom('issues').selectAll().where('vehicleId', '=', vehicleId).where('id', 'in', chunk),
  );
