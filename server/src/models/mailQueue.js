import { fromRow } from './deliveries.js';

// The queue is the deliveries that have a `runAt`.

export async function countQueuedBy(db, senderId) {
  const { count } = await db
    .selectFrom('deliveries')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('senderId', '=', senderId)
    .where('runAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * The most urgent first. Among equals, a sender's first message goes before anyone's second, and
 * then the newest, so that no backlog holds up a fresh call for help.
 */
export const findDueMails = (db, now, limit) =>
  db
    .selectFrom('deliveries')
    .select(({ eb }) => ['id', 'urgency', 'userId', eb('mail', 'is', null).as('isOfAlert')])
    .where('runAt', '<=', now)
    .orderBy('urgency', 'desc')
    .orderBy('turn')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();

/** Takes a due mail until a time. A missed alert takes with it all the others that its user missed. */
export async function claimMail(db, { id, userId, isOfAlert }, { now, until, claim }) {
  const due = db.updateTable('deliveries').set({ runAt: until, claim }).where('runAt', '<=', now);
  const chosen = isOfAlert
    ? due.where('userId', '=', userId).where('path', '=', 'mail').where('mail', 'is', null)
    : due.where('id', '=', id);
  return (await chosen.returningAll().execute()).map(fromRow);
}

const claimed = (db, deliveries) =>
  db
    .updateTable('deliveries')
    .where(
      'id',
      'in',
      deliveries.map(({ id }) => id),
    )
    .where('claim', '=', deliveries[0].claim);

export const extendClaim = (db, deliveries, until) =>
  claimed(db, deliveries).set({ runAt: until }).where('state', '=', 'waiting').execute();

/** `changes` hold for those still wanted. One that was skipped meanwhile stays so, unless it went. */
export async function releaseClaim(db, deliveries, changes) {
  await claimed(db, deliveries)
    .set(changes)
    .$if(changes.state !== 'done', (query) => query.where('state', '=', 'waiting'))
    .execute();
  await claimed(db, deliveries).set({ claim: null }).execute();
}

/** How the newest try went, of all mail or of a member's own. */
export const findLastTry = (db, userId) =>
  db
    .selectFrom('deliveries')
    .select(['state', 'problem', 'triedAt'])
    .where('triedAt', 'is not', null)
    .$if(Boolean(userId), (query) => query.where('userId', '=', userId).where('path', '=', 'mail'))
    .orderBy('triedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
