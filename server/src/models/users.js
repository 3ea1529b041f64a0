import { inChunks, locking, rowCodec } from '../db/queries.js';

const { toRow, fromRow } = rowCodec({ json: ['notifications'] });
const users = (db) => db.selectFrom('users').selectAll();

export const findUsers = async (db, ids) =>
  (await inChunks(ids, (chunk) => users(db).where('id', 'in', chunk))).map(fromRow);

export const findUser = async (db, id) => (await findUsers(db, [id]))[0];

export const findUserByEmail = async (db, email) =>
  fromRow(await users(db).where('email', '=', email).executeTakeFirst());

export const lockUser = async (db, id) =>
  fromRow(await locking(db, users(db).where('id', '=', id)).executeTakeFirst());

export const insertUser = (db, user) => db.insertInto('users').values(toRow(user)).execute();

export const saveUser = (db, { id, ...user }) =>
  db.updateTable('users').set(toRow(user)).where('id', '=', id).execute();

export const deleteUser = (db, id) => db.deleteFrom('users').where('id', '=', id).execute();
