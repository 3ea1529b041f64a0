import { toIso } from '@tracker/shared';

export const journeyView = ({ expiresAt: _expiry, scheduledFor: _occurrence, ...journey }) => ({
  ...journey,
  expectBy: toIso(journey.expectBy),
  createdAt: toIso(journey.createdAt),
});

export const expectedArrivalView = (arrival) => ({ ...arrival, nextAt: toIso(arrival.nextAt) });
