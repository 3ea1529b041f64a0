import { randomUUID } from 'node:crypto';
import {
  applyPingToZone,
  applySilenceToZone,
  distinct,
  groupBy,
  newPresence,
  presenceAfterPause,
} from '@tracker/shared';
import { scheduleJobs } from '../../models/jobs.js';
import { saveMembers } from '../../models/memberships.js';
import { insertZoneEvents } from '../../models/zoneEvents.js';
import { zoneEventView } from '../../views/groups.js';
import { raiseAlerts } from '../alerts/alerts.js';
import {
  loadCircles,
  lockCircleIfMember,
  memberIds,
  memberOf,
  zoneOf,
} from '../family/groupAccess.js';
import { closeJourneys } from './journeyWatch.js';
import { zoneAlertDrafts } from './zoneAlerts.js';

// Of a long backlog every event is stored, but nobody needs an alert for each.
const TOLD_OF_A_BACKLOG = 100;

function advance({ zones }, { groupId, userId, presence }, step) {
  const events = [];
  for (const zone of zones) {
    const next = step(presence[zone.id] ?? newPresence(zone, null), zone);
    presence[zone.id] = next.presence;
    for (const event of next.events)
      events.push({ id: randomUUID(), groupId, zoneId: zone.id, userId, ...event });
  }
  return events;
}

/** Moves the member's presence in each zone along the pings, and gives the zone events. */
export const followPings = (circle, member, pings, now) =>
  pings.flatMap((ping) =>
    advance(circle, member, (presence, zone) => applyPingToZone(presence, zone, ping, now)),
  );

export function stopWaiting({ presence }) {
  for (const zoneId of Object.keys(presence))
    presence[zoneId] = presenceAfterPause(presence[zoneId]);
}

/** The job that decides on an arrival if the member's phone now falls silent. */
export async function checkSilentArrival(tx, { groupId, userId }) {
  const circle = await lockCircleIfMember(tx.db, groupId, userId);
  if (!circle) return;
  const member = circle.me;
  await storeProgress(
    tx,
    [member],
    advance(circle, member, (presence) => applySilenceToZone(presence, tx.now)),
  );
}

export async function storeProgress(tx, members, events) {
  await saveMembers(tx.db, members);
  await scheduleJobs(tx.db, members.flatMap(silenceJobs));

  await insertZoneEvents(tx.db, events);
  const crossings = await toCrossings(tx.db, events);

  const byMember = groupBy(await closeJourneys(tx, crossings), ({ member }) => member);
  const told = [...byMember.values()].flatMap((own) =>
    own.filter(({ journey }, i) => journey || i >= own.length - TOLD_OF_A_BACKLOG),
  );
  for (const { circle, event } of told)
    tx.publish(memberIds(circle), 'zone.event', zoneEventView(event));
  await raiseAlerts(tx, zoneAlertDrafts(told, tx.now));
}

/** A `crossing` is a zone event with the circle, zone and member that it is about. */
async function toCrossings(db, events) {
  const groups = distinct(events.map(({ groupId }) => groupId)).map((id) => ({ id }));
  const circles = new Map(
    (await loadCircles(db, groups)).map((circle) => [circle.group.id, circle]),
  );
  return events.map((event) => {
    const circle = circles.get(event.groupId);
    return {
      circle,
      zone: zoneOf(circle, event.zoneId),
      member: memberOf(circle, event.userId),
      event,
    };
  });
}

function silenceJobs({ groupId, userId, presence }) {
  const runAt = Math.min(
    ...Object.values(presence).map(({ arrivalDueAt }) => arrivalDueAt ?? Infinity),
  );
  if (runAt === Infinity) return [];
  return [
    {
      kind: 'checkSilentArrival',
      subject: `${groupId} ${userId}`,
      runAt,
      payload: { groupId, userId },
    },
  ];
}
