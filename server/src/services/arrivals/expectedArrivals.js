import { randomUUID } from 'node:crypto';
import { distinct, EXPECTED_JOURNEY_TIME, fields, HOUR, LIMITS } from '@tracker/shared';
import { isKnownTimeZone, nextOccurrence } from '@tracker/shared/src/rules/location/schedule.js';
import {
  deleteExpectedArrival,
  findExpectedArrival,
  findExpectedArrivals,
  saveExpectedArrival,
} from '../../models/expectedArrivals.js';
import { scheduleJobs } from '../../models/jobs.js';
import { findJourneysOfArrival } from '../../models/journeys.js';
import { invalid, notFound, repeatOf } from '../../refusals.js';
import { expectedArrivalView } from '../../views/journeys.js';
import {
  announceGroupChange,
  lockCircle,
  lockCircleIfMember,
  memberOf,
  requireOrganizer,
  zoneOf,
} from '../family/groupAccess.js';
import { beginJourney, storeJourney } from './journeyWatch.js';

// Found later than this, after an outage, a morning's arrival cannot be judged from where anyone is now.
const STALE_AFTER = 2 * HOUR;

async function lockAsOrganizer(tx, userId, groupId) {
  const circle = await lockCircle(tx.db, groupId, userId);
  requireOrganizer(circle, 'set expected arrivals');
  return { circle, arrivals: await findExpectedArrivals(tx.db, [groupId]) };
}

function arrivalOf(arrivals, id) {
  const arrival = arrivals.find((candidate) => candidate.id === id);
  if (!arrival) throw notFound('expected arrival');
  return arrival;
}

export async function createExpectedArrival(tx, userId, groupId, { id = randomUUID(), ...given }) {
  const { circle, arrivals } = await lockAsOrganizer(tx, userId, groupId);
  const existing = repeatOf(await findExpectedArrival(tx.db, id), { groupId });
  if (existing) return expectedArrivalView(existing);
  if (arrivals.length >= LIMITS.expectedArrivalsPerGroup) {
    throw invalid(`A group can have at most ${LIMITS.expectedArrivalsPerGroup} expected arrivals.`);
  }
  return reschedule(tx, circle, { id, groupId, skip: null, ...given });
}

export async function changeExpectedArrival(tx, userId, { groupId, id }, changes) {
  const { circle, arrivals } = await lockAsOrganizer(tx, userId, groupId);
  return reschedule(tx, circle, { ...arrivalOf(arrivals, id), ...changes });
}

export async function removeExpectedArrival(tx, userId, { groupId, id }) {
  const { circle, arrivals } = await lockAsOrganizer(tx, userId, groupId);
  await deleteExpectedArrival(tx.db, arrivalOf(arrivals, id).id);
  announceGroupChange(tx, circle);
}

async function reschedule(tx, circle, arrival) {
  memberOf(circle, arrival.userId);
  if (!zoneOf(circle, arrival.zoneId).isDestination)
    throw invalid('Pick a zone that is marked as a destination.', 'zoneId');
  if (!isKnownTimeZone(arrival.timeZone)) throw invalid(fields.TIME_ZONE_HINT, 'timeZone');

  // A day that has begun, or is done, stands as long as the new terms still call for it.
  let from = tx.now;
  for (const journey of await findJourneysOfArrival(tx.db, arrival)) {
    const { userId, zoneId, scheduledFor, state } = journey;
    const stillHolds =
      userId === arrival.userId &&
      zoneId === arrival.zoneId &&
      nextOccurrence(arrival, scheduledFor - 1) === scheduledFor;
    if (!stillHolds) await storeJourney(tx, circle, { ...journey, state: 'withdrawn' });
    else if (state !== 'withdrawn') from = Math.max(from, scheduledFor);
  }
  return scheduleNext(
    tx,
    circle,
    { ...arrival, weekdays: distinct(arrival.weekdays).sort() },
    from,
  );
}

async function scheduleNext(tx, circle, arrival, from) {
  const { id, groupId, userId } = arrival;
  const next = { ...arrival, nextAt: nextOccurrence(arrival, from) };
  await saveExpectedArrival(tx.db, next);
  const runAt = next.nextAt - EXPECTED_JOURNEY_TIME;
  await scheduleJobs(tx.db, [
    { kind: 'startExpectedJourney', subject: id, runAt, payload: { id, groupId, userId } },
  ]);
  announceGroupChange(tx, circle);
  return expectedArrivalView(next);
}

/** The job that turns an expected arrival into today's journey. */
export async function startExpectedJourney(tx, { id, groupId, userId }) {
  const circle = await lockCircleIfMember(tx.db, groupId, userId);
  const arrival = circle && (await findExpectedArrival(tx.db, id));
  if (arrival?.userId !== userId || tx.now < arrival.nextAt - EXPECTED_JOURNEY_TIME) return;

  const expectBy =
    tx.now - arrival.nextAt > STALE_AFTER
      ? nextOccurrence(arrival, tx.now - STALE_AFTER)
      : arrival.nextAt;
  const isDue = tx.now >= expectBy - EXPECTED_JOURNEY_TIME;
  if (isDue)
    await beginJourney(tx, circle, {
      id: randomUUID(),
      zoneId: arrival.zoneId,
      expectBy,
      expectedArrivalId: id,
    });
  await scheduleNext(tx, circle, arrival, isDue ? expectBy : tx.now);
}
