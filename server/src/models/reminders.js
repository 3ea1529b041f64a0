import { pageAcross } from '../db/paging.js';
import { inChunks, rowsById } from '../db/queries.js';

export const {
  find: findReminder,
  insert: insertReminder,
  update: updateReminder,
  remove: deleteReminder,
} = rowsById('reminders');

const remindersOf = (db, vehicleIds) =>
  db.selectFrom('reminders').selectAll().where('vehicleId', 'in', vehicleIds);

export const findOpenReminders = (db, vehicleIds) =>
  inChunks(vehicleIds, (chunk) => remindersOf(db, chunk).where('doneOn', 'is', null).orderBy('id'));

export const pageDoneReminders = (db, vehicleIds, paging) =>
  pageAcross(
    vehicleIds.map((id) => remindersOf(db, [id]).where('doneOn', 'is not', null)),
    'doneOn',
    paging,
  );
