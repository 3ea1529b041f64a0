import { senseMotion } from '../location/motion.js';
import { MINUTE, SECOND } from '../time.js';
import { isAccurate } from './route.js';

export const DEVICE_TRIP_ENDS_AFTER = 3 * MINUTE;
// With no fix for this long the phone was off, and what it missed cannot be drawn.
const SILENCE_ENDS_TRIP = 30 * MINUTE;
export const ASK_TO_STOP_AFTER = 10 * MINUTE;
// Rolling into a parking space is too slow to look like travel.
const PARKING_TIME = 20 * SECOND;

/** `declinedVehicleId` is a running car whose trip was stopped by hand, and must not restart. */
export const newTripState = () => ({ trip: null, declinedVehicleId: null });

/**
 * Decides when trips start and end. Every input has a time `at`, and a `type`:
 * `start` and `stop` (by hand), `ignition` (`isOn`), `linkLost`, `fix`, or `tick` for time alone.
 * Those that can start a trip bring its `id`. Events are `ended` (with `endAt`) and `askToStop`.
 */
export function advanceTrip(previous, input) {
  const pass = { state: { ...previous }, events: [] };
  endIfOver(pass, input.at);
  INPUTS[input.type]?.(pass, input);
  askIfForgotten(pass, input.at);
  return pass;
}

const INPUTS = {
  start(pass, input) {
    const { trip } = pass.state;
    // A device trip that is over, or that never went anywhere with this phone, makes way.
    const makesWay =
      trip?.source === 'device' && (trip.ignitionOffAt != null || trip.travelledAt == null);
    if (makesWay) end(pass, trip.ignitionOffAt ?? input.at);
    pass.state.trip ??= newTrip(input, 'manual');
  },

  stop(pass, { at }) {
    const { trip } = pass.state;
    if (!trip) return;
    pass.state.declinedVehicleId = trip.isEngineOn ? trip.vehicleId : null;
    end(pass, trip.ignitionOffAt ?? at);
  },

  ignition(pass, input) {
    const { state } = pass;
    const { vehicleId, isOn, at } = input;
    if (state.declinedVehicleId === vehicleId) {
      if (!isOn) state.declinedVehicleId = null;
      return;
    }
    const isLeftBehind =
      state.trip?.source === 'device' &&
      state.trip.vehicleId !== vehicleId &&
      !state.trip.isEngineOn;
    if (isOn && isLeftBehind) end(pass, deviceTripEndAt(state.trip));
    if (isOn) state.trip ??= newTrip(input, 'device');

    const { trip } = state;
    if (!trip || (trip.vehicleId ?? (isOn && vehicleId)) !== vehicleId) return;
    // Ignition never ends a manual trip. It only tells which car it is in.
    const ignitionOffAt = isOn || trip.source === 'manual' ? null : (trip.ignitionOffAt ?? at);
    state.trip = { ...trip, vehicleId, isEngineOn: isOn, ignitionOffAt, linkLostAt: null };
  },

  linkLost({ state }, { vehicleId, at }) {
    const { trip } = state;
    if (state.declinedVehicleId === vehicleId) state.declinedVehicleId = null;
    if (trip?.vehicleId === vehicleId)
      state.trip = { ...trip, isEngineOn: false, linkLostAt: trip.linkLostAt ?? at };
  },

  fix({ state }, { fix }) {
    const { trip } = state;
    if (!trip || fix.at < trip.heardAt) return;
    state.trip = {
      ...trip,
      heardAt: fix.at,
      ...(isAccurate(fix) && isRecording(trip) && senseTravel(trip, fix)),
    };
  },
};

const newTrip = ({ id, vehicleId = null, utcOffsetMinutes, at }, source) => ({
  id,
  source,
  vehicleId,
  utcOffsetMinutes,
  startAt: at,
  heardAt: at,
  movedAt: at,
  ...{
    anchor: null,
    travelledAt: null,
    isEngineOn: false,
    ignitionOffAt: null,
    linkLostAt: null,
    isAsked: false,
  },
});

function senseTravel(trip, fix) {
  const motion = senseMotion(trip, fix);
  return { ...motion, isAsked: trip.isAsked && motion.movedAt === trip.movedAt };
}

const deviceTripEndAt = ({ ignitionOffAt, linkLostAt, travelledAt, heardAt }) =>
  ignitionOffAt ?? Math.max(linkLostAt, Math.min(heardAt, (travelledAt ?? 0) + PARKING_TIME));

function endIfOver(pass, now) {
  const { trip } = pass.state;
  if (!trip) return;
  const isWindingDown = trip.source === 'device' && (trip.ignitionOffAt ?? trip.linkLostAt) != null;
  const quietSince = trip.ignitionOffAt ?? Math.max(trip.linkLostAt, trip.travelledAt);
  if (isWindingDown && now - quietSince > DEVICE_TRIP_ENDS_AFTER) end(pass, deviceTripEndAt(trip));
  else if (now - trip.heardAt > SILENCE_ENDS_TRIP) end(pass, trip.heardAt, { isInterrupted: true });
}

function askIfForgotten({ state, events }, now) {
  const { trip } = state;
  if (trip?.source !== 'manual' || trip.isAsked || now - trip.movedAt < ASK_TO_STOP_AFTER) return;
  state.trip = { ...trip, isAsked: true };
  events.push({ type: 'askToStop' });
}

function end({ state, events }, endAt, details) {
  events.push({ type: 'ended', trip: state.trip, endAt, ...details });
  state.trip = null;
}

/** Walking away after the ignition is off adds nothing. */
export const isRecording = (trip) => trip != null && trip.ignitionOffAt == null;

/** A car that merely started nearby is not this person's trip. */
export const isOwnTrip = (trip) =>
  trip != null && (trip.source === 'manual' || trip.travelledAt != null);

/** The car that the phone is surely in. One that is merely within range of it does not count. */
export function vehicleBeingDriven(trip, now) {
  if (!isRecording(trip) || trip.travelledAt == null) return null;
  const mayHaveLeft = trip.source === 'device' && trip.linkLostAt != null;
  return mayHaveLeft && now - trip.travelledAt > PARKING_TIME ? null : trip.vehicleId;
}
