import { byTime } from '@tracker/shared';
import { missedAlertsMail } from '../mailers/missedAlerts.js';
import { claimAlertsToMail, setMailDue } from '../models/alerts.js';
import { findUser } from '../models/users.js';
import { JOB_LEASE } from './runner.js';

/** Sends, as one mail, all of a user's urgent alerts that no phone confirmed in time. */
export async function mailMissedAlerts({ db, mailer, config }, { userId }) {
  const now = Date.now();
  // The claim ends before the job's own, so a rerun after a crash finds the alerts free.
  const alerts = await claimAlertsToMail(db, userId, { now, until: now + JOB_LEASE * 0.9 });
  if (alerts.length === 0) return;
  const ids = alerts.map(({ id }) => id);
  try {
    const { email } = await findUser(db, userId);
    await mailer.send(missedAlertsMail(email, alerts.sort(byTime), config.publicUrl));
  } catch (error) {
    await setMailDue(db, userId, ids, now);
    throw error;
  }
  await setMailDue(db, userId, ids, null);
}
