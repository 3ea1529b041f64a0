import { randomUUID } from 'node:crypto';
import { isPaused, LONGEST_JOURNEY, OPEN_JOURNEY_STATES, spellSpan } from '@tracker/shared';
import { lockGroupsOf } from '../../models/groups.js';
import { findJourney, findOpenJourneysOf } from '../../models/journeys.js';
import { findZone } from '../../models/zones.js';
import { invalid, notFound, repeatOf } from '../../refusals.js';
import { journeyView } from '../../views/journeys.js';
import { lockCircle, lockCircleIfMember } from '../family/groupAccess.js';
import { alertAboutJourney } from './journeyAlerts.js';
import { beginJourney, storeJourney } from './journeyWatch.js';

export const listJourneys = async (db, userId) =>
  (await findOpenJourneysOf(db, userId)).map(journeyView);

function checkTime(expectBy, now) {
  if (expectBy <= now) throw invalid('That time has already passed.', 'expectBy');
  if (expectBy > now + LONGEST_JOURNEY)
    throw invalid(`Pick a time within the next ${spellSpan(LONGEST_JOURNEY)}.`, 'expectBy');
}

/** "On my way". It replaces the one that the user had started before, if that is still open. */
export async function startJourney(tx, userId, { id = randomUUID(), zoneId, expectBy }) {
  await lockGroupsOf(tx.db, [userId]);
  const existing = repeatOf(await findJourney(tx.db, id), { userId });
  if (existing) return journeyView(existing);

  const zone = await findZone(tx.db, zoneId);
  const circle = zone && (await lockCircleIfMember(tx.db, zone.groupId, userId));
  if (!circle) throw notFound('zone', 'zoneId');
  if (!zone.isDestination) throw invalid(`${zone.name} is not marked as a destination.`, 'zoneId');
  if (isPaused(circle.me.consent))
    throw invalid('Resume sharing with this group first, or nobody will see you arrive.');
  checkTime(expectBy, tx.now);

  const earlier = (await findOpenJourneysOf(tx.db, userId)).find(
    ({ expectedArrivalId }) => !expectedArrivalId,
  );
  const isRenewed = earlier?.zoneId === zoneId;
  if (isRenewed) await storeJourney(tx, circle, { ...earlier, state: 'cancelled' });
  else if (earlier) await cancelJourney(tx, userId, earlier.id);

  const journey = await beginJourney(tx, circle, { id, zoneId, expectBy });
  if (isRenewed && earlier.state === 'late')
    await alertAboutJourney(tx, circle, journey, 'postponed');
  return journeyView(journey);
}

export function postponeJourney(tx, userId, id, { expectBy }) {
  checkTime(expectBy, tx.now);
  return changeJourney(tx, userId, id, { state: 'underWay', expectBy }, 'postponed');
}

export const cancelJourney = (tx, userId, id) =>
  changeJourney(tx, userId, id, { state: 'cancelled' }, 'cancelled');

// With no id, it is the user's newest open journey.
async function changeJourney(tx, userId, id, changes, news) {
  await lockGroupsOf(tx.db, [userId]);
  const before = id
    ? await findJourney(tx.db, id)
    : (await findOpenJourneysOf(tx.db, userId)).at(-1);
  if (before?.userId !== userId) throw notFound('journey');
  if (!OPEN_JOURNEY_STATES.includes(before.state)) {
    if (news === 'postponed') throw invalid('That journey is already over.');
    return journeyView(before);
  }
  const circle = await lockCircle(tx.db, before.groupId, userId);
  const journey = { ...before, ...changes };
  await storeJourney(tx, circle, journey);
  // Watchers who were told to worry, or who set the time themselves, must hear of the change.
  if (before.state === 'late' || before.expectedArrivalId)
    await alertAboutJourney(tx, circle, journey, news);
  return journeyView(journey);
}
