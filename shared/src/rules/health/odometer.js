import { HOUR } from '../time.js';
import { isOutdated } from './state.js';

const FASTEST_KM_PER_HOUR = 250;
const ROUNDING_KM = 1;

// An odometer is `{km, typedAt, reportedAt, isEstimate}`. Only a device sets `reportedAt`.

export const typedOdometer = (km, typedAt) => ({
  km,
  typedAt,
  reportedAt: null,
  isEstimate: false,
});

export function odometerAfterReading(odometer, { odometer: km, at }) {
  if (km == null || isOutdated(at, odometer.reportedAt)) return odometer;
  if (km < odometer.km - ROUNDING_KM && !odometer.isEstimate) return odometer;
  if (odometer.reportedAt != null) {
    const reachKm = ROUNDING_KM + ((at - odometer.reportedAt) / HOUR) * FASTEST_KM_PER_HOUR;
    if (km - odometer.km > reachKm) return odometer;
  }
  return {
    km: odometer.isEstimate ? km : Math.max(km, odometer.km),
    reportedAt: at,
    isEstimate: false,
  };
}

/** Adds a trip that ended at `endAt`, or with a negative distance takes it off again. */
export function odometerAfterTrip(odometer, distanceKm, endAt) {
  // A figure typed after the trip already holds it.
  if (odometer.reportedAt != null || endAt < odometer.typedAt) return odometer;
  return { ...odometer, km: Math.max(0, odometer.km + distanceKm), isEstimate: true };
}
