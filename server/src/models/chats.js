import { pageOf } from '../db/paging.js';

// A row is one question with its answer.
const chatsOf = (db, userId) => db.selectFrom('chats').selectAll().where('userId', '=', userId);

export const findChat = (db, userId, id) =>
  chatsOf(db, userId).where('id', '=', id).executeTakeFirst();

export const pageChats = (db, userId, { vehicleId, ...paging }) =>
  pageOf(chatsOf(db, userId).where('vehicleId', '=', vehicleId), 'at', paging);

export const insertChat = (db, chat) =>
  db
    .insertInto('chats')
    .values(chat)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
