import { upsertRows } from '../db/queries.js';

export const saveSignInCode = (db, code) =>
  upsertRows(db, 'signInCodes', [{ ...code, tries: 0 }], {
    key: ['email'],
    columns: ['codeHash', 'tries', 'expiresAt'],
  });

/** Uses up one try of the address's code, and gives the code if it had one left. */
export const spendSignInTry = (db, email, { now, mostTries }) =>
  db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .where('tries', '<', mostTries)
    .returningAll()
    .executeTakeFirst();

export const deleteSignInCode = (db, email) =>
  db.deleteFrom('signInCodes').where('email', '=', email).execute();
