import { placesAfterFix } from '@tracker/shared';
import { findContactsOf } from '../../models/contacts.js';
import { findOutcomes } from '../../models/deliveries.js';
import { findSessionsOf } from '../../models/sessions.js';
import {
  findOpenCallsBy,
  findOpenCallsTo,
  findSosCall,
  findSosWatchers,
} from '../../models/sosCalls.js';
import { findUser, findUsers } from '../../models/users.js';
import { notFound } from '../../refusals.js';
import { sosReportView, sosView } from '../../views/sos.js';
import { loadAudience } from './audience.js';

/**
 * A call with its audience, and its `watchers`: those who were told and still share a group with
 * its sender. A sender's open calls are one emergency, so each shows where the `newest` has got to.
 */
export async function loadCall(tx, call) {
  const audience = await loadAudience(tx, call.userId);
  const told = await findSosWatchers(tx.db, [call.id]);
  const openCalls = call.state === 'open' ? await findOpenCallsBy(tx.db, call.userId) : [];
  const newest = openCalls.at(-1) ?? call;
  const places = placesAfterFix(call, newest.places.at(-1));
  return {
    call: { ...call, places, sharingUntil: Math.max(call.sharingUntil, newest.sharingUntil) },
    newest,
    audience,
    watchers: told.filter(({ userId }) => audience.memberIds.includes(userId)),
  };
}

const mayRead = ({ call, watchers }, userId) =>
  call.userId === userId || watchers.some((watcher) => watcher.userId === userId);

export async function loadReadableCall(tx, userId, id) {
  const call = await findSosCall(tx.db, id);
  const loaded = call && (await loadCall(tx, call));
  if (!loaded || !mayRead(loaded, userId)) throw notFound('SOS');
  return loaded;
}

export const mayEnd = ({ call, audience }, userId) =>
  call.userId === userId || audience.membershipsOf(userId).some(({ role }) => role === 'organizer');

/** The phone that raised it, or any of its owner's once that one has signed out. */
export const isItsPhone = async (db, call, session) =>
  call.userId === session.userId &&
  (call.sessionId === session.id ||
    !(await findSessionsOf(db, [call.userId])).some(({ id }) => id === call.sessionId));

async function viewFor(db, session, loaded) {
  const { call, audience } = loaded;
  const reader = await findUser(db, session.userId);
  const view = sosView({
    ...loaded,
    nameOf: audience.styleFor(reader).nameOf,
    closer: call.endedBy && (await findUser(db, call.endedBy)),
    mayEnd: mayEnd(loaded, reader.id),
    isFromThisPhone: await isItsPhone(db, call, session),
  });
  if (reader.id !== call.userId) return view;
  return {
    ...view,
    ...sosReportView({
      ...loaded,
      members: await findUsers(db, audience.memberIds),
      contacts: await findContactsOf(db, call.userId),
      deliveries: (await findOutcomes(db, 'sosId', [call.id]))(call.id),
    }),
  };
}

export const readSos = async (db, session, id) =>
  viewFor(db, session, await loadReadableCall({ db }, session.userId, id));

/** The newest open call of the user, and of each person whose call they were told of. */
export async function listOpenSos(db, session) {
  const { userId } = session;
  const calls = [...(await findOpenCallsBy(db, userId)), ...(await findOpenCallsTo(db, userId))];
  const views = [];
  for (const call of new Map(calls.map((each) => [each.userId, each])).values()) {
    const loaded = await loadCall({ db }, call);
    if (mayRead(loaded, userId)) views.push(await viewFor(db, session, loaded));
  }
  return views;
}
