import {
  distanceToZoneM,
  EXPECTED_JOURNEY_TIME,
  isKnownInside,
  MINUTE,
  OPEN_JOURNEY_STATES,
  reviewJourney,
} from '@tracker/shared';
import { scheduleJobs } from '../../models/jobs.js';
import { saveJourneys } from '../../models/journeys.js';
import { saveMembers } from '../../models/memberships.js';
import { announceGroupChange, lockCircleIfMember, zoneOf } from '../family/groupAccess.js';
import { alertAboutJourney } from './journeyAlerts.js';

// A phone's clock may run a little behind the server's.
const CLOCK_SLACK = MINUTE;

/** Opens a journey for the circle's `me`. */
export async function beginJourney(tx, circle, { id, zoneId, expectBy, expectedArrivalId = null }) {
  const { me } = circle;
  const startDistanceM = me.lastPing && distanceToZoneM(zoneOf(circle, zoneId), me.lastPing);
  // Someone on their way is not there yet, so even their first ping inside is an arrival.
  const side = me.presence[zoneId]?.side ?? 'unknown';
  const isDoubtful = side === 'inside' && !expectedArrivalId && !isKnownInside(me, zoneId, tx.now);
  if (side === 'unknown' || isDoubtful) {
    me.presence[zoneId] = { side: 'outside', at: me.presence[zoneId]?.at ?? null };
    await saveMembers(tx.db, [me]);
  }
  const journey = {
    id,
    groupId: me.groupId,
    zoneId,
    userId: me.userId,
    expectedArrivalId,
    state: 'underWay',
    expectBy,
    startDistanceM,
    scheduledFor: expectedArrivalId && expectBy,
    // One that starts late, after an outage, still counts from its own time.
    createdAt: expectedArrivalId ? expectBy - EXPECTED_JOURNEY_TIME : tx.now,
  };
  await storeJourney(tx, circle, journey);
  return journey;
}

export async function storeJourney(tx, circle, journey, reviewAt = journey.expectBy) {
  const { id, groupId, userId, state } = journey;
  await saveJourneys(tx.db, [journey]);
  if (reviewAt != null && OPEN_JOURNEY_STATES.includes(state)) {
    await scheduleJobs(tx.db, [
      { kind: 'checkJourney', subject: id, runAt: reviewAt, payload: { id, groupId, userId } },
    ]);
  }
  announceGroupChange(tx, circle);
}

/** The job that asks the traveller, and then tells the watchers. It needs nothing of the phone. */
export async function checkJourney(tx, { id, groupId, userId }, { startedAt }) {
  const circle = await lockCircleIfMember(tx.db, groupId, userId);
  const journey = circle?.journeys.find((open) => open.id === id);
  if (!journey) return;
  const { state, alerts, reviewAt } = reviewJourney(
    journey,
    { member: circle.me, serverStartedAt: startedAt },
    tx.now,
  );
  await storeJourney(tx, circle, { ...journey, state }, reviewAt);
  // The traveller may have both said "on my way" and been expected there.
  const isKnownLate = circle.journeys.some(
    (other) =>
      other.userId === userId &&
      other.zoneId === journey.zoneId &&
      other.state === 'late' &&
      other.expectBy >= journey.createdAt,
  );
  if (!isKnownLate) for (const news of alerts) await alertAboutJourney(tx, circle, journey, news);
}

/** Closes the journeys that these crossings complete, and gives the crossings with their `journey`. */
export async function closeJourneys(tx, crossings) {
  const results = [];
  for (const crossing of crossings) {
    const { circle, zone, member, event } = crossing;
    const completed = circle.journeys
      .filter(
        ({ userId, zoneId }) =>
          event.kind !== 'exit' && userId === member.userId && zoneId === zone.id,
      )
      .filter((journey) => event.at >= journey.createdAt - CLOCK_SLACK);
    circle.journeys = circle.journeys.filter((journey) => !completed.includes(journey));
    for (const journey of completed)
      await storeJourney(tx, circle, { ...journey, state: 'arrived' });
    results.push({
      ...crossing,
      journey: completed.find(({ state }) => state === 'late') ?? completed[0],
    });
  }
  return results;
}
