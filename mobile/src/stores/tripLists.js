import { localDay, matchesTripFilter, toIso, tripOrder } from '@tracker/shared';

// A list is `{filter, items, next, totals}`: the pages of one filter that have been fetched.

export const TRIP_WRITES = ['trip', 'tripChange', 'tripRemoval'];

export const listKey = ({ from, to, category, sort }) => [from, to, category, sort].join();

/** A trip in the outbox, as the server will give it back. */
const unsentTrip = (summary) => ({
  ...{ category: 'uncategorized', note: null, ...summary, isUnsent: true },
  ...{
    startAt: toIso(summary.startAt),
    endAt: toIso(summary.endAt),
    date: localDay(summary.startAt, summary.utcOffsetMinutes),
  },
});

/** The trip once an outbox item has been applied to it, or null if that removes it. */
export function afterWrite(trip, { kind, payload, answer }) {
  if (kind === 'tripRemoval') return null;
  if (answer) return { ...answer, points: undefined };
  return kind === 'trip'
    ? (trip ?? unsentTrip(payload))
    : { ...(trip ?? payload.trip), ...payload.changes };
}

export function listAfterWrite(list, write) {
  const before = list.items.find(({ id }) => id === write.payload.id);
  const changed = afterWrite(before, write);
  const after = changed && matchesTripFilter(changed, list.filter) ? changed : null;
  if (!before && !after) return list;
  const others = list.items.filter((trip) => trip !== before);
  return {
    ...list,
    items: after ? [...others, after].sort(tripOrder(list.filter.sort)) : others,
    totals: {
      count: list.totals.count + Boolean(after) - Boolean(before),
      distance: list.totals.distance + (after?.distance ?? 0) - (before?.distance ?? 0),
    },
  };
}

/** With no signal, a filter that was never fetched is answered from whatever trips are on the phone. */
export function listFromCache(lists, filter) {
  const known = new Map(
    Object.values(lists).flatMap(({ items }) => items.map((trip) => [trip.id, trip])),
  );
  const items = [...known.values()]
    .filter((trip) => matchesTripFilter(trip, filter))
    .sort(tripOrder(filter.sort));
  const hasEveryTrip = Object.values(lists).some(
    (list) => !list.next && !list.filter.from && !list.filter.to && !list.filter.category,
  );
  const totals = {
    count: items.length,
    distance: items.reduce((sum, { distance }) => sum + distance, 0),
  };
  return { filter, items, next: null, totals, isPartial: !hasEveryTrip };
}
