import { randomUUID } from 'node:crypto';
import {
  distinct,
  EXPECTED_JOURNEY_TIME,
  fields,
  HOUR,
  isWaiting,
  LIMITS,
  SKIPS_HINT,
} from '@tracker/shared';
import {
  dayIn,
  isKnownTimeZone,
  nextOccurrence,
} from '@tracker/shared/src/rules/arrivals/schedule.js';
import {
  deleteExpectedArrival,
  findExpectedArrival,
  findExpectedArrivals,
  saveExpectedArrival,
} from '../../models/expectedArrivals.js';
import { scheduleJobs } from '../../models/jobs.js';
import { findJourneysIn, saveJourneys } from '../../models/journeys.js';
import { invalid, notFound, repeatOf } from '../../refusals.js';
import { expectedArrivalView } from '../../views/journeys.js';
import {
  announceGroupChange,
  lockCircle,
  lockCircleIfMember,
  memberOf,
  requireMembers,
  requireOrganizer,
  zoneOf,
} from '../family/groupAccess.js';
import { abandonJourneys, beginJourney, postpone } from './journeyChanges.js';
import { closeWatches, twinsOf, watchOf } from './memberWatch.js';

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
  const alertUserIds = [...zoneOf(circle, given.zoneId).alertUserIds, userId];
  return setTerms(tx, circle, { id, groupId, alertUserIds, isDropOff: false, skips: [], ...given });
}

export async function changeExpectedArrival(tx, userId, { groupId, id }, changes) {
  const { circle, arrivals } = await lockAsOrganizer(tx, userId, groupId);
  return setTerms(tx, circle, { ...arrivalOf(arrivals, id), ...changes });
}

export async function removeExpectedArrival(tx, userId, { groupId, id }) {
  const { circle, arrivals } = await lockAsOrganizer(tx, userId, groupId);
  await withdraw(tx, circle, ({ expectedArrivalId }) => expectedArrivalId === id);
  await deleteExpectedArrival(tx.db, arrivalOf(arrivals, id).id);
  announceGroupChange(tx, circle);
}

const withdraw = (tx, circle, isWithdrawn) =>
  abandonJourneys(tx, circle, isWithdrawn, ({ lateAt }) => lateAt != null && 'withdrawn');

/** `skip` adds one to `skips`, and null clears them. Those that are over are forgotten. */
function skipsOf({ skips, skip, timeZone }, now) {
  const all = skip === null ? [] : [...skips, ...(skip ? [skip] : [])];
  const coming = all.filter(({ to }) => to >= dayIn(timeZone, now - STALE_AFTER));
  const kept = [...new Map(coming.map((each) => [each.from + each.to, each])).values()];
  if (kept.length > LIMITS.skipsPerArrival) throw invalid(SKIPS_HINT, 'skips');
  return kept.sort((a, b) => a.from.localeCompare(b.from));
}

async function setTerms(tx, circle, { skip, ...terms }) {
  memberOf(circle, terms.userId);
  requireMembers(circle, terms.alertUserIds, 'alertUserIds');
  if (!zoneOf(circle, terms.zoneId).isDestination)
    throw invalid('Pick a zone that is marked as a destination.', 'zoneId');
  if (!isKnownTimeZone(terms.timeZone)) throw invalid(fields.TIME_ZONE_HINT, 'timeZone');
  const arrival = {
    ...terms,
    weekdays: distinct(terms.weekdays).sort(),
    alertUserIds: distinct(terms.alertUserIds).filter((id) => id !== terms.userId),
    skips: skipsOf({ ...terms, skip }, tx.now),
  };

  // A day that has begun, or is done, stands as long as the new terms still call for it.
  const { alertUserIds, isDropOff } = arrival;
  const isOwn = ({ expectedArrivalId }) => expectedArrivalId === arrival.id;
  const stillHolds = ({ userId, zoneId, scheduledFor }) =>
    userId === arrival.userId &&
    zoneId === arrival.zoneId &&
    nextOccurrence(arrival, scheduledFor - 1) === scheduledFor;
  const journeys = (await findJourneysIn(tx.db, arrival.groupId)).map((journey) =>
    isOwn(journey) && stillHolds(journey) ? { ...journey, alertUserIds, isDropOff } : journey,
  );
  await saveJourneys(tx.db, journeys.filter(isOwn));
  await withdraw(tx, { ...circle, journeys }, (journey) => isOwn(journey) && !stillHolds(journey));

  announceGroupChange(tx, circle);
  return scheduleAnew(tx, arrival);
}

/** Sets the next time, after any day that already has its journey. */
export async function scheduleAnew(tx, arrival) {
  const begun = (await findJourneysIn(tx.db, arrival.groupId)).filter(
    ({ expectedArrivalId, state }) => expectedArrivalId === arrival.id && state !== 'withdrawn',
  );
  const from = Math.max(tx.now, ...begun.map(({ scheduledFor }) => scheduledFor));
  return scheduleNext(tx, arrival, from);
}

async function scheduleNext(tx, arrival, from) {
  const { id, groupId, userId } = arrival;
  const next = { ...arrival, nextAt: nextOccurrence(arrival, from) };
  await saveExpectedArrival(tx.db, next);
  const runAt = next.nextAt - EXPECTED_JOURNEY_TIME;
  await scheduleJobs(tx.db, [
    { kind: 'startExpectedJourney', subject: id, runAt, payload: { id, groupId, userId } },
  ]);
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
  if (isDue) await beginDay(tx, watchOf(circle, circle.me), arrival, expectBy);
  await scheduleNext(tx, arrival, isDue ? expectBy : tx.now);
  announceGroupChange(tx, circle);
}

function beginDay(tx, watch, { id, zoneId, alertUserIds, isDropOff }, expectBy) {
  const terms = {
    id: randomUUID(),
    expectedArrivalId: id,
    zoneId,
    alertUserIds,
    isDropOff,
    expectBy,
    scheduledFor: expectBy,
    timedAt: null,
    // One that starts late, after an outage, still counts from its own time.
    createdAt: expectBy - EXPECTED_JOURNEY_TIME,
  };
  const journey = beginJourney(watch, terms, tx.now);
  const ownWord = twinsOf(watch, journey).find((twin) => isWaiting(twin) && !twin.scheduledFor);
  if (ownWord?.expectBy > expectBy) postpone(watch, journey, ownWord);
  return closeWatches(tx, [watch]);
}
