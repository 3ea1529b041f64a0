import { randomUUID } from 'node:crypto';
import {
  applyPingToZone,
  applySilenceToZone,
  newPresence,
  presenceAfterPause,
} from '@tracker/shared';
import { groupBy } from '../collections.js';
import { scheduleJobs } from '../models/jobs.js';
import { saveMembers } from '../models/memberships.js';
import { insertZoneEvents } from '../models/zoneEvents.js';
import { zoneEventView } from '../views/groups.js';
import { raiseAlerts } from './alerts.js';
import { lockSeat, memberIds } from './groupAccess.js';
import { closeJourneys } from './journeyWatch.js';
import { zoneAlertDrafts } from './zoneAlerts.js';

// Of a long backlog every event is stored, but nobody needs an alert for each.
const TOLD_OF_A_BACKLOG = 100;

// A `crossing` is a zone rule's event, with the circle, zone and member that it is about.

function advance(circle, member, step) {
  return circle.zones.flatMap((zone) => {
    const { presence, events } = step(member.presence[zone.id] ?? newPresence(zone, null), zone);
    member.presence[zone.id] = presence;
    return events.map((event) => ({
      circle,
      zone,
      member,
      event: {
        id: randomUUID(),
        groupId: zone.groupId,
        zoneId: zone.id,
        userId: member.userId,
        ...event,
      },
    }));
  });
}

/** Moves the member's presence in each zone along the pings, and gives the crossings. */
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
  const circle = await lockSeat(tx.db, groupId, userId);
  if (!circle) return;
  const member = circle.me;
  await storeProgress(
    tx,
    [member],
    advance(circle, member, (presence) => applySilenceToZone(presence, tx.now)),
  );
}

export async function storeProgress(tx, members, crossings) {
  await saveMembers(tx.db, members);
  await scheduleJobs(tx.db, members.flatMap(silenceJobs));

  await insertZoneEvents(
    tx.db,
    crossings.map(({ event }) => event),
  );

  const byMember = groupBy(await closeJourneys(tx, crossings), ({ member }) => member);
  const told = [...byMember.values()].flatMap((own) =>
    own.filter(({ journey }, i) => journey || i >= own.length - TOLD_OF_A_BACKLOG),
  );
  for (const { circle, event } of told)
    tx.publish(memberIds(circle), 'zone.event', zoneEventView(event));
  await raiseAlerts(tx, zoneAlertDrafts(told, tx.now));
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
