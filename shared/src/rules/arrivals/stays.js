import { MINUTE } from '../time.js';

// A `stay` is a member's newest visit to a destination:
//   arrivedAt     when they arrived, or null if they were simply found there
//   heardAt       their newest ping from a standstill or a walk
//   since         the start of the unbroken run of such pings
//   until         the latest that they can be shown to have been there
//   isParked      the ignition went off there
//   isDrivingOff  their newest ping was at road speed

/** Word from inside is good for this long. */
export const FRESH_FOR = 30 * MINUTE;
// iPhones fall silent on parking, with their last fix still showing the speed of 50 m before.
const ROAD_SPEED_MPS = 12.5;

export const isAtRoadSpeed = ({ speed, isParked }) => speed >= ROAD_SPEED_MPS && !isParked;

export const newStay = ({ arrivedAt = null, heardAt, isParked = false }) => ({
  arrivedAt,
  heardAt,
  since: arrivedAt ?? heardAt,
  until: heardAt,
  isParked,
  isDrivingOff: false,
});

/** The stay after a ping that shows the member moving on, within the zone or out of it. */
export function stayAfterMoving(stay, sighting) {
  const wasStanding = stay.heardAt === sighting.previousAt;
  return {
    ...stay,
    until: wasStanding ? Math.max(stay.until, Math.round(sighting.stoodUntil)) : stay.until,
    isParked: false,
    isDrivingOff: isAtRoadSpeed(sighting),
  };
}

/** The stay after one more ping from the place. */
export function stayAfterPing(stay, sighting) {
  if (sighting.isTravelling) return stayAfterMoving(stay, sighting);
  const { at, isParked } = sighting;
  const isUnbroken = at - stay.heardAt <= FRESH_FOR;
  return {
    ...stay,
    heardAt: at,
    since: isUnbroken ? stay.since : at,
    until: at,
    isParked: isParked || (isUnbroken && stay.isParked),
    isDrivingOff: false,
  };
}
