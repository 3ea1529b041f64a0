import { toIso } from '@tracker/shared';

/** The call with this fix as its position, unless it has a newer one. */
export function withNewestPlace(call, fix) {
  if (!fix || fix.at <= Date.parse(call.locatedAt)) return call;
  return { ...call, lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy, locatedAt: toIso(fix.at) };
}
