import {
  followersOf,
  isBeingDriven,
  isOpenJourney,
  isPaused,
  sharingSince,
  toIso,
  vehicleName,
} from '@tracker/shared';
import { expectedArrivalView, journeyView } from './journeys.js';

export const pingView = (ping) => ({ ...ping, at: toIso(ping.at) });

export const memberView = (member, circle) => ({
  userId: member.userId,
  displayName: member.displayName,
  phone: member.phone,
  role: member.role,
  sharing: isPaused(member.consent) ? 'paused' : 'on',
  consentAt: toIso(member.consentAt),
  sharingSince: toIso(sharingSince(member.consent)),
  lastSeenAt: toIso(member.lastSeenAt),
  location: member.lastPing && pingView(member.lastPing),
  locationAccess: member.locationAccess,
  followers: followersOf(member, circle, Date.now()).map(({ userId, until }) => ({
    userId,
    until: toIso(until),
  })),
});

/** Each car where it was last seen with any member, unless that member is now paused. */
function carViews({ members, vehicles }) {
  const sightings = members.flatMap((member) =>
    Object.entries(member.cars).map(([vehicleId, place]) => ({ member, vehicleId, place })),
  );
  const newest = new Map(
    sightings
      .sort((a, b) => a.place.at - b.place.at)
      .map((sighting) => [sighting.vehicleId, sighting]),
  );
  return [...newest.values()]
    .filter(({ member, vehicleId }) => vehicles.has(vehicleId) && !isPaused(member.consent))
    .map(({ member, vehicleId, place }) => ({
      vehicleId,
      name: vehicleName(vehicles.get(vehicleId)),
      driverId: member.userId,
      isParked: !isBeingDriven(member, vehicleId),
      ...pingView(place),
    }));
}

export const zoneView = ({ createdAt: _internal, ...zone }) => zone;

export const zoneEventView = ({ id, groupId, zoneId, userId, kind, certainty, at, after }) => ({
  id,
  groupId,
  zoneId,
  userId,
  kind,
  certainty,
  at: toIso(at),
  after: toIso(after),
});

export function groupView(circle, viewerId) {
  const { group, members, zones, journeys, expectedArrivals } = circle;
  const viewer = members.find(({ userId }) => userId === viewerId);
  const invite = { inviteCode: group.inviteCode, inviteExpiresAt: toIso(group.inviteExpiresAt) };
  return {
    id: group.id,
    name: group.name,
    ownerId: group.ownerId,
    role: viewer.role,
    ...(viewer.role === 'organizer' && invite),
    members: members.map((member) => memberView(member, circle)),
    cars: carViews(circle),
    zones: zones.map(zoneView),
    journeys: journeys.filter(isOpenJourney).map(journeyView),
    expectedArrivals: expectedArrivals.map(expectedArrivalView),
  };
}
