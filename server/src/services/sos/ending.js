import { distinct, memberName, SOS_LAPSES_AFTER, spellSpan } from '@tracker/shared';
import { dropOvertakenMail } from '../../models/deliveries.js';
import { findOpenCallsBy, findSosWatchers, updateSosCall } from '../../models/sosCalls.js';
import { findUser, lockUser } from '../../models/users.js';
import { notAllowed } from '../../refusals.js';
import { lockReadableCall } from './following.js';
import { loadCall, mayEnd, readSos } from './reading.js';
import {
  alertMembers,
  announceSos,
  findMailedContacts,
  mailContacts,
  storyOfCall,
} from './telling.js';

function wordEnding({ call, audience }, closer, reader, now) {
  const { name, styleFor } = audience;
  const { clock } = styleFor(reader);
  const asked = `${name} asked for help at ${clock(call.at)}.`;
  if (!closer) {
    return {
      title: `${name}'s SOS has lapsed`,
      body: `${asked} Nobody ended it in ${spellSpan(SOS_LAPSES_AFTER)}, so that does not mean that they are OK.`,
    };
  }
  return closer.id === call.userId
    ? { title: `${name} is OK`, body: `${asked} They ended the SOS at ${clock(now)}.` }
    : {
        title: `${name}'s SOS is over`,
        body: `${asked} ${memberName(closer)} closed it at ${clock(now)}.`,
      };
}

/** Ends every open call of one sender, since pressing twice is still one emergency. */
async function closeCalls(tx, loaded, closer) {
  const { call } = loaded;
  const calls = await findOpenCallsBy(tx.db, call.userId);
  const ids = calls.map(({ id }) => id);
  const ending = {
    state: closer ? 'ended' : 'lapsed',
    endedAt: tx.now,
    endedBy: closer?.id ?? null,
  };
  for (const id of ids) await updateSosCall(tx.db, id, ending);

  if (closer) await dropOvertakenMail(tx.db, storyOfCall(call));

  // The ending has no position, so it also goes to those who have left the sender's groups since.
  const toldIds = (await findSosWatchers(tx.db, ids)).map(({ userId }) => userId);
  const news = { kind: 'ended', wordFor: (reader) => wordEnding(loaded, closer, reader, tx.now) };
  const hearerIds = closer?.id === call.userId ? toldIds : [...toldIds, call.userId];
  await alertMembers(tx, loaded, distinct(hearerIds), news);
  await mailContacts(tx, loaded, await findMailedContacts(tx.db, calls), news);
  announceSos(tx, call, toldIds);
}

/** "I'm OK", or an organizer's word. One that was said `at` a time before a newer call ends nothing. */
export async function endSos(tx, session, id, said) {
  const loaded = await lockReadableCall(tx, session.userId, id);
  if (!mayEnd(loaded, session.userId))
    throw notAllowed('Only its sender, or an organizer, can end an SOS.');
  const isOutOfDate = loaded.newest.id !== id && said?.at < loaded.newest.at;
  if (loaded.call.state === 'open' && !isOutOfDate)
    await closeCalls(tx, loaded, await findUser(tx.db, session.userId));
  return readSos(tx.db, session, id);
}

/** The job that ends a call which nobody did. A newer call keeps the older ones open with it. */
export async function lapseSos(tx, { id, userId }) {
  await lockUser(tx.db, userId);
  const newest = (await findOpenCallsBy(tx.db, userId)).at(-1);
  if (newest?.id === id) await closeCalls(tx, await loadCall(tx, newest), null);
}
