import { fromKm } from '@tracker/shared';

/** A distance as a form's field holds it. */
export const toTypedDistance = (km, units) =>
  km == null ? '' : String(Math.round(fromKm(km, units)));
