import { DAY, groupBy } from '@tracker/shared';
import { mapPage, pageOf } from '../db/paging.js';
import { inChunks, insertRows, rowCodec } from '../db/queries.js';

const KEPT_FOR = 30 * DAY;
const { toRow, fromRow } = rowCodec({ json: ['about'] });

export const insertAlerts = (db, alerts) =>
  insertRows(
    db,
    'alerts',
    alerts.map((alert) =>
      toRow({
        ...alert,
        aboutUserId: alert.about.userId ?? null,
        aboutVehicleId: alert.about.vehicleId ?? null,
        expiresAt: alert.raisedAt + KEPT_FOR,
      }),
    ),
  );

export const insertUnconfirmed = (db, rows) => insertRows(db, 'unconfirmedAlerts', rows);

export const pageAlerts = async (db, userId, paging) =>
  mapPage(
    await pageOf(
      db.selectFrom('alerts').selectAll().where('userId', '=', userId),
      'raisedAt',
      paging,
    ),
    fromRow,
  );

/** A map from each sign-in to the oldest alerts that it has not confirmed, at most `limit`. */
export async function findUnconfirmed(db, sessionIds, limit) {
  const ofSessions = (ids) => db.selectFrom('unconfirmedAlerts').where('sessionId', 'in', ids);
  const alertsOf = (ids) =>
    ofSessions(ids)
      .innerJoin('alerts', 'alerts.id', 'alertId')
      .select([
        'sessionId',
        'id',
        'type',
        'kind',
        'title',
        'body',
        'about',
        'at',
        'raisedAt',
        'readAt',
      ])
      .orderBy('raisedAt')
      .orderBy('at');

  // Most have none, and those with a few share a query. A long backlog gets its own, with the limit.
  const counts = await inChunks(sessionIds, (chunk) =>
    ofSessions(chunk)
      .select(({ fn }) => ['sessionId', fn.countAll().as('count')])
      .groupBy('sessionId'),
  );
  const rows = await inChunks(
    counts.filter(({ count }) => count <= limit).map(({ sessionId }) => sessionId),
    alertsOf,
  );
  for (const { sessionId } of counts.filter(({ count }) => count > limit))
    rows.push(...(await alertsOf([sessionId]).limit(limit).execute()));
  return groupBy(rows.map(fromRow), ({ sessionId }) => sessionId);
}

export async function confirmAlerts(db, session, ids) {
  await db
    .deleteFrom('unconfirmedAlerts')
    .where('sessionId', '=', session.id)
    .where('alertId', 'in', ids)
    .execute();
  await setMailDue(db, session.userId, ids, null);
}

/** Takes the user's alerts that are due by mail, so that no other job takes them before `until`. */
export async function claimAlertsToMail(db, userId, { now, until }) {
  const rows = await db
    .updateTable('alerts')
    .set({ mailDueAt: until })
    .where('userId', '=', userId)
    .where('mailDueAt', '<=', now)
    .returningAll()
    .execute();
  return rows.map(fromRow);
}

export const setMailDue = (db, userId, ids, mailDueAt) =>
  db
    .updateTable('alerts')
    .set({ mailDueAt })
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .where('mailDueAt', 'is not', null)
    .execute();

export const markAlertsRead = (db, userId, ids, readAt) =>
  db
    .updateTable('alerts')
    .set({ readAt, mailDueAt: null })
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .where('readAt', 'is', null)
    .execute();

export const deleteAlertsOfEvents = (db, userIds, zoneEventIds) =>
  inChunks(zoneEventIds, (chunk) =>
    db.deleteFrom('alerts').where('userId', 'in', userIds).where('zoneEventId', 'in', chunk),
  );
