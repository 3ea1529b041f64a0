import {
  byTime,
  fixForApi,
  isRecording,
  isUsableFix,
  measureRoute,
  newCadence,
  SECOND,
  trackFix,
  vehicleBeingDriven,
} from '@tracker/shared';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { isAppActive } from '../platform/appState';
import { unattended } from '../unattended';
import { openSourceControl } from './sourceControl';
import { openTripRecorder } from './tripRecorder';

// Measuring reads the whole route, so a long one is measured less often.
const measuringInterval = (points) => points.length * 2;
// A batch of fixes can be on its way while the clock runs on.
const FIX_DELAY = 10 * SECOND;

const newestOf = (...fixes) => fixes.filter(Boolean).sort(byTime).at(-1);

/**
 * Turns fixes into pings and trips. `configure` tells it what the account needs: `sharing` is null
 * or `{zones, since}`, and `hasDevice` keeps it ready for the ignition. Both outlast a restart.
 */
export async function openTracker(account, source) {
  const { storage, outbox } = account;
  const saved = {
    needs: { sharing: null, hasDevice: false },
    cadence: newCadence(),
    ...(await storage.read('tracker')),
  };
  const recorder = await openTripRecorder(account);
  const state = createStore(() => ({
    trip: recorder.trip(),
    distanceKm: 0,
    access: null,
    isRunning: false,
    isFailing: false,
  }));
  const control = await openSourceControl(account, source, state, (fixes) =>
    unattended(takeFixes(fixes)),
  );
  const serially = pLimit(1);
  let [followedUntil, measuredAt, lastFix, soughtFix, storedText] = [0, 0, null, null, null];

  // "While Using" allows trips only.
  const isSharing = () =>
    saved.needs.sharing !== null && state.getState().access?.level === 'always';

  function modeNeeded() {
    if (isRecording(recorder.trip()) || (isSharing() && saved.cadence.isMoving)) return 'precise';
    // The location task is all that keeps a pocketed app trying to send an SOS.
    const isNeeded = isSharing() || saved.needs.hasDevice || recorder.trip() || outbox.hasUrgent();
    return isNeeded ? 'resting' : 'off';
  }

  /** Every change takes its turn, is stored, and then shows. The system can call the task twice at once. */
  const change = (work) =>
    serially(async () => {
      await unattended(control.checkAccess());
      const result = await work();
      await recorder.store();
      const text = JSON.stringify(saved);
      if (text !== storedText) await outbox.withRoom(() => storage.write('tracker', saved));
      storedText = text;
      showTrip();
      await control.run(modeNeeded(), { hasGroups: saved.needs.sharing !== null });
      return result;
    });

  function showTrip() {
    const points = recorder.points();
    const isDue = isAppActive() && Date.now() - measuredAt >= measuringInterval(points);
    if (isDue) measuredAt = Date.now();
    state.setState({
      trip: recorder.trip(),
      ...((isDue || points.length === 0) && { distanceKm: measureRoute(points).distanceKm }),
    });
  }

  async function ping(fix, car) {
    if (!isSharing() || !fix || fix.at < saved.needs.sharing.since) return;
    const battery = (await unattended(source.batteryLevel())) ?? null;
    await outbox.add('ping', { ...fixForApi(fix), battery, ...car });
  }

  async function advanceTrip(input) {
    const before = recorder.trip();
    const ended = await recorder.advance(input);
    if (
      !isRecording(before) ||
      (!ended && isRecording(recorder.trip())) ||
      before.travelledAt == null
    )
      return ended;
    // The drive is over: say where the car now stands, without waiting for the cadence.
    const car = before.vehicleId && { vehicleId: before.vehicleId, isParked: true };
    const isHere = input.type === 'stop' || input.type === 'ignition';
    await ping(
      isHere && input.at - lastFix?.at < FIX_DELAY
        ? lastFix
        : (ended?.lastPoint ?? recorder.points().at(-1)),
      car,
    );
    return ended;
  }

  async function takeFix(fix) {
    if (isUsableFix(fix)) lastFix = fix;
    await advanceTrip({ type: 'fix', at: fix.at, fix });
    const trip = recorder.trip();
    const sharing = isSharing()
      ? { ...saved.needs.sharing, isFollowed: Date.now() < followedUntil }
      : null;
    const tracking = { cadence: saved.cadence, lastPoint: recorder.points().at(-1) };
    const tracked = trackFix(tracking, fix, {
      sharing,
      tripStartAt: isRecording(trip) ? trip.startAt : null,
    });
    if (tracked.isPoint) recorder.addPoint(fix);
    if (tracked.isPingDue) await ping(fix, { vehicleId: vehicleBeingDriven(trip, fix.at) });
    saved.cadence = tracked.state.cadence;
  }

  const takeFixes = (fixes) =>
    change(async () => {
      // A fix from the future, as after the clock is set back, would silence all that follow it.
      const now = Date.now();
      if (saved.cadence.pingedAt > now) saved.cadence = newCadence();
      for (const fix of [...fixes].sort(byTime))
        await takeFix({ ...fix, at: Math.min(fix.at, now) });
    });

  const now = (input) => change(() => advanceTrip({ ...input, at: Date.now() }));
  async function askForAccess(level) {
    const access = await control.ask(level);
    await change(() => {});
    return access;
  }

  const setFollowedUntil = (instant) => (followedUntil = Date.parse(instant) || 0);
  outbox.on(
    'sent',
    ({ kind, answer }) => kind === 'ping' && setFollowedUntil(answer.followedUntil),
  );

  // No Bluetooth link survives a restart.
  const interrupted = recorder.trip();
  if (interrupted?.isEngineOn)
    await recorder.advance({
      type: 'linkLost',
      vehicleId: interrupted.vehicleId,
      at: interrupted.heardAt,
    });

  return {
    state,
    takeFixes,
    setFollowedUntil,

    /** The position now, asking for leave if need be. */
    async locate() {
      if (Date.now() - lastFix?.at < FIX_DELAY) return lastFix;
      const { level } = await askForAccess('whileUsing');
      const fix = level !== 'off' && (await source.currentFix().catch(() => null));
      if (!fix)
        throw new Error(
          'Your position could not be found. Check that the app may use your location.',
        );
      return fix;
    },

    /** Starts looking for a position, with no prompt. What it finds shows in `newestFix`. */
    seekFix() {
      if (state.getState().access.level === 'off') return;
      for (const lookUp of [source.lastKnownFix, source.currentFix])
        lookUp().then(
          (fix) => (soughtFix = newestOf(soughtFix, fix)),
          () => {},
        );
    },
    newestFix: () => newestOf(lastFix, soughtFix),

    configure: (needs) => change(() => Object.assign(saved.needs, needs)),
    startTrip: (vehicleId) => now({ type: 'start', vehicleId }),
    /** Gives `{id, isSaved, distanceKm}`. */
    stopTrip: () => now({ type: 'stop' }),
    hearIgnition: (vehicleId, isOn) => now({ type: 'ignition', vehicleId, isOn }),
    hearLinkLost: (vehicleId) => now({ type: 'linkLost', vehicleId }),
    tick: () => change(() => advanceTrip({ type: 'tick', at: Date.now() - FIX_DELAY })),
    askForAccess,
    /** The system may have stopped the task, or the user changed its permission, meanwhile. */
    wake: () => change(control.refresh),
    close: () => serially(control.close),
  };
}
