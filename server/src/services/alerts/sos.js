import { randomUUID } from 'node:crypto';
import { isRealPlace, toIso, wordSos } from '@tracker/shared';
import { clockFor } from '../../localTime.js';
import { sosMail } from '../../mailers/sosMail.js';
import { findContactsOf } from '../../models/contacts.js';
import { lockGroupsOf } from '../../models/groups.js';
import { scheduleJobs } from '../../models/jobs.js';
import { findRosters } from '../../models/memberships.js';
import { findSosCall, insertSosCall } from '../../models/sosCalls.js';
import { findUsers, lockUser } from '../../models/users.js';
import { repeatOf } from '../../refusals.js';
import { DELAY_WORTH_TELLING, raiseAlerts } from './alerts.js';
import { isWithinLimit } from '../accounts/attempts.js';

/** Tells everyone in the user's groups, paused or not, and mails the contacts who have an address. */
export async function raiseSos(tx, userId, { id = randomUUID(), ...sent }, { mailer }) {
  const user = await lockUser(tx.db, userId);
  const existing = repeatOf(await findSosCall(tx.db, id), { userId });
  if (existing) return sosView(existing);

  const sos = settleFacts(sent, tx.now);
  const name = user.displayName || user.email;
  function wordFor(reader) {
    const clock = clockFor(reader, tx.now);
    const words = wordSos(sos, name, clock);
    const delay =
      tx.now - sos.at > DELAY_WORTH_TELLING
        ? ` Their phone could not send this until ${clock(tx.now)}.`
        : '';
    return { ...words, body: words.body + delay };
  }

  // An SOS is never refused, but it must not become a way to flood a mailbox. Past the limit,
  // members are mailed only if no phone of theirs shows it.
  const mayMail = await isWithinLimit(tx.db, 'sosMail', userId);
  const alerted = await alertGroups(tx, userId, sos, { wordFor, isUrgent: !mayMail });
  const contacts = mayMail
    ? (await findContactsOf(tx.db, userId)).filter(({ email }) => email)
    : [];
  const mails = new Map([
    ...contacts.map(({ email }) => [
      email,
      sosMail(
        email,
        wordFor(user),
        `${user.email} lists you as an emergency contact in Family Tracker.`,
      ),
    ]),
    ...(mayMail ? alerted : []).map((reader) => [
      reader.email,
      sosMail(reader.email, wordFor(reader), 'You are in a Family Tracker group with them.'),
    ]),
  ]);
  await scheduleJobs(
    tx.db,
    [...mails.values()].map((mail, i) => ({
      kind: 'sendMail',
      subject: `${id} ${i}`,
      runAt: tx.now,
      payload: { userId, mail },
    })),
  );

  const outcome = {
    alertedCount: alerted.length,
    mailedContactIds: mailer.isReal ? contacts.map((contact) => contact.id) : [],
  };
  await insertSosCall(tx.db, { id, userId, at: sos.at, outcome }, tx.now);
  return sosView({ id, at: sos.at, outcome });
}

const sosView = ({ id, at, outcome }) => ({ id, at: toIso(at), ...outcome });

function settleFacts({ lat, lng, accuracy, at, locatedAt }, now) {
  const pressedAt = Math.min(at ?? now, now);
  return {
    at: pressedAt,
    ...(isRealPlace({ lat, lng }) && { lat, lng, accuracy, locatedAt: locatedAt ?? pressedAt }),
  };
}

/** Gives the users who were alerted. Someone in two of the groups is alerted once. */
async function alertGroups(tx, userId, { at, lat, lng }, { wordFor, isUrgent }) {
  const members = await findRosters(tx.db, await lockGroupsOf(tx.db, [userId]));
  const others = new Map(
    members.filter((member) => member.userId !== userId).map((member) => [member.userId, member]),
  );
  const alerts = await raiseAlerts(
    tx,
    [...others.values()].map((member) => ({
      userId: member.userId,
      type: 'sos',
      kind: 'sos',
      at,
      isUrgent,
      about: { groupId: member.groupId, userId, lat, lng },
      wordFor(reader) {
        const { title, body } = wordFor(reader);
        return { title, body };
      },
    })),
  );
  return findUsers(
    tx.db,
    alerts.map((alert) => alert.userId),
  );
}
