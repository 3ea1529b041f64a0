import { placesAfterFix, toIso } from '@tracker/shared';

// A call in the outbox is the body of `POST /sos`: its first place is its own, and a later one is `latest`.

const toPosition = ({ at, ...place }) => ({ ...place, locatedAt: toIso(at) });

export const placesOf = (call) =>
  [call, call.latest]
    .filter((position) => position?.lat != null)
    .map(({ lat, lng, accuracy, locatedAt }) => ({
      lat,
      lng,
      accuracy,
      at: Date.parse(locatedAt),
    }));

/** The call with what this fix adds to it. */
export function withFix(call, fix) {
  const [first, latest] = placesAfterFix({ at: Date.parse(call.at), places: placesOf(call) }, fix);
  return { ...call, ...(first && toPosition(first)), latest: latest && toPosition(latest) };
}

export const positionOf = ({ lat, lng, accuracy, at }) => toPosition({ lat, lng, accuracy, at });
