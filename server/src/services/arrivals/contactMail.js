import { randomUUID } from 'node:crypto';
import { journeyMail } from '../../mailers/journeyMail.js';
import { findContactsOf } from '../../models/contacts.js';
import { scheduleJobs } from '../../models/jobs.js';
import { findUser } from '../../models/users.js';
import { isWithinLimit } from '../accounts/attempts.js';

/** Mails news of a journey to the emergency contacts whom its traveller ticked. */
export async function mailContacts(tx, { travellerId, contactIds, draft }) {
  if (contactIds.length === 0) return;
  // Lateness and its ending come at most every few minutes. The rest could flood a mailbox.
  const isNeeded = draft.kind === 'late' || draft.about.isEnding;
  if (!isNeeded && !(await isWithinLimit(tx.db, 'journeyMail', travellerId))) return;

  const traveller = await findUser(tx.db, travellerId);
  const contacts = (await findContactsOf(tx.db, travellerId)).filter(
    ({ id, email }) => email && contactIds.includes(id),
  );
  await scheduleJobs(
    tx.db,
    contacts.map(({ email }) => ({
      kind: 'sendMail',
      subject: randomUUID(),
      runAt: tx.now,
      payload: {
        userId: draft.about.userId,
        mail: journeyMail(email, draft.wordFor(traveller), draft.about.userId && traveller),
      },
    })),
  );
}
