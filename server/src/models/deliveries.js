import { randomUUID } from 'node:crypto';
import { groupBy } from '@tracker/shared';
import { inChunks, insertRows, rowCodec } from '../db/queries.js';

// A `delivery` is one message on one `path`: `phone` (to one sign-in) or `mail`. Its `state` is
//   waiting   not yet. A mail has a `problem` if a try has failed.
//   done      the phone showed it, or the mail server took it
//   muted     the phone got it and may not show it
//   failed    given up
//   skipped   not needed any more
// `userId` is the member who gets it, and `senderId` the one in whose name it goes.

export const { toRow, fromRow } = rowCodec({ json: ['mail'] });

const BLANK = {
  state: 'waiting',
  userId: null,
  senderId: null,
  alertId: null,
  sessionId: null,
  contactId: null,
  sosId: null,
  appointmentId: null,
  mail: null,
  turn: 0,
  story: null,
  runAt: null,
  expiresAt: null,
};

export const insertDeliveries = (db, deliveries) =>
  insertRows(
    db,
    'deliveries',
    deliveries.map((delivery) => toRow({ id: randomUUID(), ...BLANK, ...delivery })),
  );

const OUTCOME = ['path', 'state', 'problem', 'userId', 'alertId', 'contactId', 'createdAt'];

/** A look-up from each of these ids in a `column` to its deliveries' outcomes, oldest first. */
export async function findOutcomes(db, column, ids) {
  const rows = await inChunks(ids, (chunk) =>
    db
      .selectFrom('deliveries')
      .select([...OUTCOME, `${column} as subjectId`])
      .where(column, 'in', chunk)
      .orderBy('createdAt'),
  );
  const bySubject = groupBy(rows, ({ subjectId }) => subjectId);
  return (id) => bySubject.get(id) ?? [];
}

/** Moves on the unfinished deliveries that `choose(query)` picks. Gives who is to hear of that. */
export const settleDeliveries = (db, choose, state) =>
  choose(db.updateTable('deliveries'))
    .set({ state, runAt: null, mail: null })
    .where('state', 'in', ['waiting', 'muted'])
    .returning(['userId', 'senderId'])
    .execute();

/** Drops a story's queued mail, which would otherwise come after newer word. An SOS itself can be spared. */
export const dropOvertakenMail = (db, story, { sparesCalls = false } = {}) =>
  settleDeliveries(
    db,
    (query) =>
      query
        .where('story', '=', story)
        .where('runAt', 'is not', null)
        .$if(sparesCalls, (mails) => mails.where('sosId', 'is', null)),
    'skipped',
  );

/** Whether a contact's address works is no longer known once it has changed. */
export const deleteDeliveriesTo = (db, contactId) =>
  db
    .deleteFrom('deliveries')
    .where('contactId', '=', contactId)
    .where('state', '!=', 'done')
    .execute();

export const deleteDeliveriesOf = (db, appointmentId) =>
  db.deleteFrom('deliveries').where('appointmentId', '=', appointmentId).execute();
