import { toIso } from '@tracker/shared';

export const tripView = (trip) => ({
  ...trip,
  startAt: toIso(trip.startAt),
  endAt: toIso(trip.endAt),
});
