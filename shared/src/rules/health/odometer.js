import { HOUR } from '../time.js';
import { isOutdated } from './state.js';

const FASTEST_KM_PER_HOUR = 250;
const ROUNDING_KM = 1;

// An odometer is `{km, knownKm, typedAt, reportedAt, isEstimate}`. `knownKm` is the last figure
// that was typed or reported, to which `km` adds the trips since.

export const typedOdometer = (km, typedAt) => ({
  km,
  knownKm: km,
  typedAt,
  reportedAt: null,
  isEstimate: false,
});

export function odometerAfterReading(odometer, { odometer: reportedKm, at }) {
  const { knownKm, typedAt, reportedAt } = odometer;
  if (
    reportedKm == null ||
    isOutdated(at, reportedAt ?? typedAt) ||
    reportedKm < knownKm - ROUNDING_KM
  )
    return odometer;
  const reachKm =
    reportedAt == null ? Infinity : ROUNDING_KM + ((at - reportedAt) / HOUR) * FASTEST_KM_PER_HOUR;
  if (reportedKm - knownKm > reachKm) return odometer;
  const km = Math.max(reportedKm, knownKm);
  return { km, knownKm: km, typedAt, reportedAt: at, isEstimate: false };
}

/** Adds a trip that ended at `endAt`, or with a negative distance takes it off again. */
export function odometerAfterTrip(odometer, distanceKm, endAt) {
  // A figure typed after the trip already holds it.
  if (odometer.reportedAt != null || endAt < odometer.typedAt) return odometer;
  return {
    ...odometer,
    km: Math.max(odometer.knownKm, odometer.km + distanceKm),
    isEstimate: true,
  };
}
