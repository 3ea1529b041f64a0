import {
  byId,
  byTime,
  coversTime,
  distinct,
  followersOf,
  groupBy,
  isPaused,
  toIso,
  vehicleName,
} from '@tracker/shared';
import { lockMembershipsOf } from '../../models/memberships.js';
import { insertNewPings } from '../../models/pings.js';
import { findVehicles } from '../../models/vehicles.js';
import { findZoneShapes } from '../../models/zones.js';
import { pingView } from '../../views/groups.js';
import { unconfirmedAlerts } from '../alerts/alerts.js';
import { announceGroupChange, memberIds } from '../family/groupAccess.js';
import { contentId } from '../secrets.js';
import { followPings, stopWaiting, storeProgress } from '../arrivals/zoneWatch.js';

/** Takes the pings of several requests, each `{session, items}`, in one transaction. */
export async function receivePings(tx, requests) {
  const { db, now } = tx;
  const seatsByUser = await lockSeats(db, distinct(requests.map(({ session }) => session.userId)));
  const seatsOf = (userId) => seatsByUser.get(userId) ?? [];

  const sent = requests.flatMap(({ session, items }) =>
    items.map(({ value }) => toPing(value, session.userId)),
  );
  bringToPresent(sent, now);
  // A ping that nobody may see is not kept.
  const wanted = sent.filter(({ userId, at }) =>
    seatsOf(userId).some(({ member }) => coversTime(member.consent, at)),
  );
  const pings = await withCarNames(db, await insertNewPings(db, wanted, now), seatsOf);

  const moved = [];
  const events = [];
  for (const [userId, own] of groupBy(pings.sort(byTime), (ping) => ping.userId)) {
    const viewersByPin = new Map();
    for (const { circle, member } of seatsOf(userId)) {
      const visible = own.filter(({ at }) => coversTime(member.consent, at));
      if (visible.length === 0) continue;
      if (placeCars(member, visible)) announceGroupChange(tx, circle);
      const pin = movePin(member, visible.at(-1));
      if (pin) viewersByPin.set(pin, [...(viewersByPin.get(pin) ?? []), ...memberIds(circle)]);
      events.push(...followPings(circle, member, visible, now));
      if (isPaused(member.consent)) stopWaiting(member);
      moved.push(member);
    }
    for (const [pin, viewerIds] of viewersByPin)
      tx.publish(viewerIds, 'ping.update', () => pingView(pin));
  }
  await storeProgress(tx, moved, events);

  const alertsFor = await unconfirmedAlerts(
    db,
    requests.map(({ session }) => session.id),
  );
  return requests.map(({ session }) => ({
    alerts: alertsFor(session.id),
    ...followingOf(seatsOf(session.userId), now),
  }));
}

function toPing(sent, userId) {
  const {
    id = contentId(sent),
    lat,
    lng,
    accuracy,
    at,
    speed = null,
    battery = null,
    vehicleId = null,
    isParked = false,
  } = sent;
  return {
    id,
    userId,
    lat,
    lng,
    accuracy,
    at,
    speed,
    battery,
    vehicleId,
    isParked,
  };
}

/** Dates pings from the future at the time of receipt, a millisecond apart so that their order holds. */
function bringToPresent(pings, now) {
  for (const early of groupBy(
    pings.filter(({ at }) => at > now),
    ({ userId }) => userId,
  ).values()) {
    early.sort(byTime).forEach((ping, i) => (ping.at = now - (early.length - 1 - i)));
  }
}

/**
 * Each user's seats: their membership of each group, with an outline of its circle. Most pings
 * cross no edge, and need no more than the members' ids and the zones' shapes.
 */
async function lockSeats(db, userIds) {
  const memberships = await lockMembershipsOf(db, userIds);
  const zones = groupBy(
    await findZoneShapes(db, distinct(memberships.map(({ member }) => member.groupId))),
    ({ groupId }) => groupId,
  );
  const seats = memberships.map(({ member, memberIds: ids }) => ({
    member,
    circle: {
      group: { id: member.groupId },
      members: ids.map((userId) => ({ userId })),
      zones: zones.get(member.groupId) ?? [],
    },
  }));
  return groupBy(seats, ({ member }) => member.userId);
}

async function withCarNames(db, pings, seatsOf) {
  const vehicles = byId(
    await findVehicles(db, distinct(pings.map(({ vehicleId }) => vehicleId).filter(Boolean))),
  );
  return pings.map((ping) => {
    const vehicle = vehicles.get(ping.vehicleId);
    const mayDrive =
      vehicle &&
      (vehicle.ownerId === ping.userId ||
        seatsOf(ping.userId).some(({ member }) => member.groupId === vehicle.groupId));
    return Object.assign(ping, {
      vehicleId: mayDrive ? vehicle.id : null,
      vehicleName: mayDrive ? vehicleName(vehicle) : null,
    });
  });
}

/** Gives the ping if it is now the member's pin. A late one never moves the pin back. */
function movePin(member, ping) {
  if (member.lastSeenAt != null && ping.at < member.lastSeenAt) return null;
  member.lastSeenAt = ping.at;
  if (isPaused(member.consent)) return null;
  member.lastPing = ping;
  return ping;
}

/** Remembers where the member last had each car. Gives whether one was taken or left. */
function placeCars(member, pings) {
  const drivenIn = (ping) => (ping?.isParked ? null : (ping?.vehicleId ?? null));
  for (const { vehicleId, lat, lng, at, isParked } of pings) {
    const isNewest = vehicleId && at >= (member.cars[vehicleId]?.at ?? 0);
    if (isNewest && (isParked || !isPaused(member.consent)))
      member.cars[vehicleId] = { lat, lng, at };
  }
  return pings.some((ping) => ping.isParked || drivenIn(ping) !== drivenIn(member.lastPing));
}

function followingOf(seats, now) {
  const followers = seats.flatMap(({ circle, member }) => followersOf(member, circle, now));
  return {
    followedUntil:
      followers.length > 0 ? toIso(Math.max(...followers.map(({ until }) => until))) : null,
  };
}
