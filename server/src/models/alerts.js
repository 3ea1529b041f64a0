import { DAY } from '@tracker/shared';
import { groupBy } from '../collections.js';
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
  const rows = await inChunks(sessionIds, (chunk) =>
    db
      .selectFrom('unconfirmedAlerts')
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
      .where('sessionId', 'in', chunk),
  );
  rows.sort((a, b) => a.raisedAt - b.raisedAt || a.at - b.at);
  const bySession = groupBy(rows, ({ sessionId }) => sessionId);
  for (const [sessionId, own] of bySession)
    bySession.set(sessionId, own.slice(0, limit).map(fromRow));
  return bySession;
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
