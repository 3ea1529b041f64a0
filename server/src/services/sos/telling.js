import { storyOf, urgencyOf } from '@tracker/shared';
import { sosMail } from '../../mailers/sosMail.js';
import { findContactsOf } from '../../models/contacts.js';
import { findOutcomes } from '../../models/deliveries.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { queueMails } from '../delivery/mailPath.js';

// `news` is `{kind, wordFor(reader), at?, about?}`, and `audience` is from `loadAudience`.

const isEnding = ({ kind }) => kind === 'ended';

export const storyOfCall = ({ userId }) => storyOf({ type: 'sos', userId });

export const announceSos = (tx, call, userIds) =>
  tx.publish([call.userId, ...userIds], 'sos.changed', { id: call.id });

export const alertMembers = (tx, { call, audience }, userIds, news, { isMailedAtOnce } = {}) =>
  raiseAlerts(
    tx,
    userIds.map((userId) => ({
      userId,
      type: 'sos',
      kind: news.kind,
      at: news.at ?? tx.now,
      about: {
        sosId: call.id,
        userId: call.userId,
        groupId: audience.membershipsOf(userId)[0]?.groupId,
        ...news.about,
        ...(isEnding(news) && { isEnding: true }),
      },
      wordFor: news.wordFor,
      mailFor:
        isMailedAtOnce &&
        ((reader) =>
          sosMail(
            reader.email,
            news.wordFor(reader),
            'You are in a Family Tracker group with them.',
          )),
    })),
  );

export function mailContacts(tx, { call, audience: { sender } }, contacts, news) {
  const reason = `${sender.email} lists you as an emergency contact in Family Tracker.`;
  return queueMails(
    tx,
    sender.id,
    contacts.map(({ id, email }) => ({
      contactId: id,
      story: storyOfCall(call),
      sosId: news.kind === 'sos' ? call.id : null,
      urgency: urgencyOf({ type: 'sos', kind: news.kind, isEnding: isEnding(news) }),
      mail: sosMail(email, news.wordFor(sender), reason),
    })),
  );
}

/** The contacts who were mailed of these calls, at an address that exists. */
export async function findMailedContacts(db, calls) {
  const outcomesOf = await findOutcomes(
    db,
    'sosId',
    calls.map(({ id }) => id),
  );
  const mailedIds = calls
    .flatMap(({ id }) => outcomesOf(id))
    .filter(({ problem }) => problem !== 'unknownAddress')
    .map(({ contactId }) => contactId);
  return (await findContactsOf(db, calls[0].userId)).filter(
    ({ id, email }) => email && mailedIds.includes(id),
  );
}
