import { randomUUID } from 'node:crypto';
import { byId, distinct, groupBy, isSwitchedOn, LIMITS, MINUTE } from '@tracker/shared';
import { mapPage } from '../../db/paging.js';
import {
  confirmAlerts,
  findUnconfirmed,
  insertAlerts,
  insertUnconfirmed,
  markAlertsRead,
  pageAlerts,
} from '../../models/alerts.js';
import { scheduleJobs } from '../../models/jobs.js';
import { findSessionsOf } from '../../models/sessions.js';
import { findUsers } from '../../models/users.js';
import { alertView } from '../../views/account.js';

/** An alert that reaches the server later than this says so. */
export const DELAY_WORTH_TELLING = 5 * MINUTE;
const MAIL_AFTER = MINUTE;

/**
 * Stores alerts in the transaction of their cause, and starts their delivery. A draft is
 * `{userId, type, kind, at, about, isUrgent, wordFor(user)}`; an urgent one may go by e-mail.
 * Gives those that were raised: what the user switched off raises none.
 */
export async function raiseAlerts(tx, drafts) {
  if (drafts.length === 0) return [];
  const { db, now } = tx;
  const users = byId(await findUsers(db, distinct(drafts.map(({ userId }) => userId))));
  const alerts = drafts
    .filter(({ userId, about, ...alert }) =>
      isSwitchedOn({ ...alert, ...about }, users.get(userId).notifications),
    )
    .map(({ isUrgent, wordFor, ...draft }) => ({
      zoneEventId: null,
      ...draft,
      ...wordFor(users.get(draft.userId)),
      id: randomUUID(),
      raisedAt: now,
      mailDueAt: isUrgent ? now + MAIL_AFTER : null,
    }));
  await insertAlerts(db, alerts);

  const sessions = groupBy(await findSessionsOf(db, [...users.keys()]), ({ userId }) => userId);
  await insertUnconfirmed(
    db,
    alerts.flatMap((alert) =>
      (sessions.get(alert.userId) ?? []).map((session) => ({
        sessionId: session.id,
        alertId: alert.id,
      })),
    ),
  );
  await scheduleJobs(
    db,
    alerts
      .filter(({ mailDueAt }) => mailDueAt)
      .map(({ id, userId, mailDueAt }) => ({
        kind: 'mailMissedAlerts',
        subject: id,
        runAt: mailDueAt,
        payload: { userId },
      })),
  );
  for (const alert of alerts) tx.publish([alert.userId], 'alert', alertView(alert));
  return alerts;
}

/** Gives a look-up from a sign-in's id to the alerts that it has yet to confirm. */
export async function unconfirmedAlerts(db, sessionIds) {
  const bySession = await findUnconfirmed(db, distinct(sessionIds), LIMITS.alertsAtOnce);
  return (sessionId) => (bySession.get(sessionId) ?? []).map(alertView);
}

export const listAlerts = async (db, userId, paging) =>
  mapPage(await pageAlerts(db, userId, paging), alertView);

export async function confirmReceipt(tx, session, ids) {
  if (ids.length > 0) await confirmAlerts(tx.db, session, ids);
}

export async function markRead(tx, userId, ids) {
  if (ids.length === 0) return;
  await markAlertsRead(tx.db, userId, ids, tx.now);
  tx.publish([userId], 'alerts.read', { ids });
}

/** Travels every path that a real arrival would. */
export function raiseTestAlert(tx, userId) {
  const wordFor = () => ({
    title: 'Test alert',
    body: 'Alerts from your server can reach you here.',
  });
  return raiseAlerts(tx, [
    { userId, type: 'test', kind: 'test', at: tx.now, about: {}, isUrgent: true, wordFor },
  ]);
}
