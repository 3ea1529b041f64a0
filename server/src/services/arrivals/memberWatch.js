import { randomUUID } from 'node:crypto';
import {
  applySilence,
  batteryPercent,
  destinationOf,
  followJourney,
  isCutOff,
  isWaiting,
  LOW_BATTERY_PERCENT,
  placesToWatch,
  presenceAfterBreak,
  reviewJourney,
  sharingSince,
  silenceDueAt,
  stepZones,
  trackAfterBreak,
  WATCHED_JOURNEY_STATES,
  watchPing,
} from '@tracker/shared';
import { lockGroupsOf } from '../../models/groups.js';
import { scheduleJobs } from '../../models/jobs.js';
import { saveJourneys } from '../../models/journeys.js';
import { saveMembers } from '../../models/memberships.js';
import { announceGroupChange, loadCircles, lockCircleIfMember } from '../family/groupAccess.js';
import { tellOfWatches } from './telling.js';

// A `watch` is one member's zones and journeys while a transaction works on them. Pings, timers and
// people all change journeys through one, and `closeWatches` then stores it and tells the watchers.

export function watchOf(circle, member) {
  const journeys = circle.journeys.filter(({ userId }) => userId === member.userId);
  const stored = new Map(journeys.map((journey) => [journey.id, journey]));
  return { circle, member, journeys, stored, crossings: [], news: [] };
}

const isWatched = ({ state }) => WATCHED_JOURNEY_STATES.includes(state);
const placesOf = ({ circle, journeys }) => placesToWatch(circle.zones, journeys.filter(isWatched));

export const whereaboutsOf = ({ circle, member }, journey) => ({
  presence: member.presence[destinationOf(journey, circle.zones)?.id],
  sharingSince: sharingSince(member.consent),
  isCutOff: isCutOff(member),
});

/** The member's other journeys to the same zone, as when they are expected there and said so too. */
export const twinsOf = ({ journeys }, { id, zoneId }) =>
  journeys.filter((other) => other.id !== id && zoneId && other.zoneId === zoneId);

/** Adds a journey or replaces it. `news` names what its watchers, or its traveller, are to hear. */
export function changeJourney(watch, journey, news) {
  const isNew = !watch.journeys.some(({ id }) => id === journey.id);
  watch.journeys = isNew
    ? [...watch.journeys, journey]
    : watch.journeys.map((other) => (other.id === journey.id ? journey : other));
  if (news) watch.news.push({ kind: news, journey, twins: twinsOf(watch, journey) });
}

const crossingOf = ({ member: { groupId, userId } }, event) => ({
  event: { id: randomUUID(), groupId, userId, ...event },
  journeys: [],
});

/** Takes zone events, and then each journey through `step`. An arrival that closes one is told once. */
function advance(watch, events, step) {
  const crossings = events.map((event) => crossingOf(watch, event));
  for (const before of watch.journeys.filter(isWatched)) {
    const whereabouts = whereaboutsOf(watch, before);
    const { journey, news } = step(before, whereabouts);
    const zoneId = destinationOf(journey, watch.circle.zones)?.id;
    const arrival = () =>
      crossings.find(({ event }) => event.zoneId === zoneId && event.kind === 'arrived');

    changeJourney(watch, journey);
    for (const kind of news) {
      if (kind === 'found' && !arrival()) {
        const { heardAt: at } = whereabouts.presence.stay;
        const event = { zoneId, kind: 'arrived', certainty: 'found', at, after: null };
        crossings.push(crossingOf(watch, event));
      }
      if (kind === 'found' || kind === 'arrived') arrival()?.journeys.push(journey);
      else changeJourney(watch, journey, kind);
    }
  }
  watch.crossings.push(...crossings);
}

const followAt = (at) => (journey, whereabouts) => followJourney(journey, whereabouts, at);

/** Runs `step(presence, place)` for each of the member's zones and destinations. */
export function stepPresence(watch, step, now) {
  const { presence, events } = stepZones(watch.member.presence, placesOf(watch), step);
  watch.member.presence = presence;
  advance(watch, events, followAt(now));
}

export function followPings(watch, pings, now) {
  const { member } = watch;
  const places = placesOf(watch);
  for (const ping of pings) {
    const { track, presence, events } = watchPing(member, places, ping, now);
    Object.assign(member, { track, presence });
    advance(watch, events, followAt(ping.at));
  }
  const { battery, at } = pings.at(-1);
  if (
    at === member.lastPing?.at &&
    battery != null &&
    batteryPercent(battery) <= LOW_BATTERY_PERCENT
  )
    warnWatchers(watch, 'lowBattery');
}

/** Says, once for each journey that is under way, why its watchers may hear no more from the phone. */
function warnWatchers(watch, kind) {
  for (const journey of watch.journeys.filter(isWaiting)) {
    const { warnings, isThere, scheduledFor } = journey;
    if (!warnings.includes(kind) && !(isThere && scheduledFor))
      changeJourney(watch, { ...journey, warnings: [...warnings, kind] }, kind);
  }
}

/** After a pause or a change of phone, nothing that was waiting for more pings can be settled by them. */
export function breakWatch({ member }) {
  member.track = trackAfterBreak(member.lastSeenAt);
  for (const [id, presence] of Object.entries(member.presence))
    member.presence[id] = presenceAfterBreak(presence);
}

/** Sharing has stopped, so the silence that follows says nothing of where the member is. */
export function stopWatch(watch) {
  breakWatch(watch);
  warnWatchers(watch, 'sharingStopped');
}

/** Lets time pass for a watch, and gives when to look again. */
function review(watch, { now, serverStartedAt }) {
  const silenceAt = () =>
    Math.min(
      ...Object.values(watch.member.presence).map(
        (each) => silenceDueAt(each, serverStartedAt) ?? Infinity,
      ),
    );
  if (silenceAt() <= now)
    stepPresence(watch, (presence) => applySilence(presence, now, serverStartedAt), now);

  let nextAt = silenceAt();
  advance(watch, [], (journey, whereabouts) => {
    const reviewed = reviewJourney(journey, whereabouts, { now, serverStartedAt });
    nextAt = Math.min(nextAt, reviewed.reviewAt ?? Infinity);
    return reviewed;
  });
  return nextAt;
}

export async function closeWatches(tx, watches) {
  const timers = watches
    .map((watch) => [watch.member, review(watch, tx)])
    .filter(([, runAt]) => runAt < Infinity)
    .map(([{ groupId, userId }, runAt]) => ({
      kind: 'checkMember',
      subject: `${groupId} ${userId}`,
      runAt,
      payload: { groupId, userId },
    }));
  await saveMembers(
    tx.db,
    watches.map(({ member }) => member),
  );
  await scheduleJobs(tx.db, timers);
  await tellOfWatches(tx, watches);
  await saveJourneys(
    tx.db,
    watches.flatMap((watch) => {
      const changed = watch.journeys.filter(
        (journey) => JSON.stringify(journey) !== JSON.stringify(watch.stored.get(journey.id)),
      );
      if (changed.length > 0) announceGroupChange(tx, watch.circle);
      return changed;
    }),
  );
}

/** Runs `work(watch)` for the user in each of their groups. */
export async function changeWatchesOf(tx, userId, work) {
  const groups = (await lockGroupsOf(tx.db, [userId])).map((id) => ({ id }));
  const watches = (await loadCircles(tx.db, groups)).flatMap((circle) =>
    circle.members.filter((member) => member.userId === userId).map((me) => watchOf(circle, me)),
  );
  watches.forEach(work);
  await closeWatches(tx, watches);
}

/** The job that acts on silence and on lateness. It needs nothing of the phone. */
export async function checkMember(tx, { groupId, userId }) {
  const circle = await lockCircleIfMember(tx.db, groupId, userId);
  if (circle) await closeWatches(tx, [watchOf(circle, circle.me)]);
}
