import { rowsById } from '../db/queries.js';

export const {
  find: findContact,
  insert: insertContact,
  update: updateContact,
  remove: deleteContact,
} = rowsById('contacts');

export const findContactsOf = (db, userId) =>
  db
    .selectFrom('contacts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
