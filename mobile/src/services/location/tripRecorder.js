import {
  advanceTrip,
  ASK_TO_STOP_AFTER,
  measureRoute,
  newTripState,
  SHORTEST_TRIP_KM,
  spellSpan,
  utcOffsetAt,
} from '@tracker/shared';
import { randomUUID } from 'expo-crypto';
import { unattended } from '../unattended';
import { eraseRoute, readRoute, writeRoute } from './routeLog';

const INTERRUPTED = {
  type: 'trip',
  kind: 'interrupted',
  title: 'Trip saved',
  body: 'Recording was interrupted, so the trip ends at its last point.',
};
const FORGOTTEN = {
  type: 'trip',
  kind: 'standing',
  title: 'Still on a trip?',
  body: `You have not moved for ${spellSpan(ASK_TO_STOP_AFTER)}. Stop the trip if it is over.`,
};

/** Keeps the running trip on disk, and hands a finished one to the outbox. Its caller takes turns. */
export async function openTripRecorder({ storage, outbox, notifier }) {
  let state = (await storage.read('trip')) ?? newTripState();
  let points = state.trip ? await readRoute(storage, state.trip.id) : [];
  let [storedCount, storedState] = [points.length, state.trip];

  async function storePoints(tripId) {
    if (storedCount < points.length)
      await outbox.withRoom(() => writeRoute(storage, tripId, points, storedCount));
    storedCount = points.length;
  }

  async function finish({ trip, endAt }) {
    const { id, source, vehicleId, startAt, utcOffsetMinutes } = trip;
    const kept = points.filter(({ at }) => at <= endAt);
    const { distanceKm } = measureRoute(kept);
    const isSaved = distanceKm >= SHORTEST_TRIP_KM;
    if (isSaved) {
      await storePoints(id);
      await outbox.add('trip', {
        id,
        source,
        vehicleId,
        startAt,
        endAt,
        utcOffsetMinutes,
        distance: distanceKm,
      });
    } else {
      await eraseRoute(storage, id);
    }
    [points, storedCount] = [[], 0];
    return { id, isSaved, distanceKm, trip, lastPoint: kept.at(-1) };
  }

  async function store() {
    if (state.trip) await storePoints(state.trip.id);
    if (state.trip !== storedState) await outbox.withRoom(() => storage.write('trip', state));
    storedState = state.trip;
  }

  return {
    trip: () => state.trip,
    points: () => points,
    addPoint: (fix) => points.push(fix),
    store,

    /** Runs an input of `advanceTrip`, and gives the trip that it ended, if any. */
    async advance(input) {
      const canStart = input.type === 'start' || input.isOn;
      const newTrip = canStart && {
        id: randomUUID(),
        utcOffsetMinutes: utcOffsetAt(input.at),
      };
      const next = advanceTrip(state, { ...input, ...newTrip });
      const ending = next.events.find(({ type }) => type === 'ended');
      const ended = ending ? await finish(ending) : null;
      state = next.state;
      if (ended) await store();

      // Told only now, so that trouble with a notification cannot touch the trip.
      const isForgotten = next.events.some(({ type }) => type === 'askToStop');
      const notices = [
        ended?.isSaved && ending.isInterrupted && INTERRUPTED,
        isForgotten && FORGOTTEN,
      ].filter(Boolean);
      if (notices.length > 0) await unattended(notifier.schedule(...notices));
      return ended;
    },
  };
}
