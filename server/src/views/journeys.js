import { toIso } from '@tracker/shared';

function stateOf({ state, isThere, scheduledFor }) {
  const isEarly = state === 'underWay' && isThere && scheduledFor;
  return isEarly || state === 'holding' || state === 'presumed' ? 'arrived' : state;
}

export const journeyView = (journey) => ({
  id: journey.id,
  groupId: journey.groupId,
  userId: journey.userId,
  zoneId: journey.zoneId,
  place: journey.place,
  expectedArrivalId: journey.expectedArrivalId,
  state: stateOf(journey),
  startDistanceM: journey.startDistanceM,
  contactCount: new Set(journey.contactIds).size,
  expectBy: toIso(journey.expectBy),
  arrivedAt: toIso(journey.arrivedAt),
  leftAt: toIso(journey.leftAt),
  createdAt: toIso(journey.createdAt),
});

export const expectedArrivalView = (arrival) => ({ ...arrival, nextAt: toIso(arrival.nextAt) });
