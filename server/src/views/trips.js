import { toIso } from '@tracker/shared';

export const tripView = (trip) => ({
  ...trip,
  startAt: toIso(trip.startAt),
  endAt: toIso(trip.endAt),
});

export const tripWithRouteView = (trip, points) => ({
  ...tripView(trip),
  points: points.map(({ lat, lng, at }) => ({ lat, lng, at: toIso(at) })),
});
