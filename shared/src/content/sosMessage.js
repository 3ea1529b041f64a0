import { formatPlace } from '../rules/geo.js';
import { MINUTE } from '../rules/time.js';

// Past this, a position is told with its own time.
const FRESH_FOR = 2 * MINUTE;

export const SOS_ADVICE = 'Try to reach them now. If you cannot, call the emergency services.';

/** For people with no app. Nothing is asked of the site unless they open it. */
export function mapLink(place) {
  const [lat, lng] = formatPlace(place).split(', ');
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
}

/** The words of an SOS, for an alert, a mail or a text. `clock` spells an instant. */
export function wordSos({ at, lat, lng, accuracy, locatedAt = at }, name, clock) {
  const title = `SOS from ${name}`;
  const call = `${name} asked for help at ${clock(at)}.`;
  if (lat == null) return { title, body: `${call} Their phone had no position.` };

  const label =
    at - locatedAt > FRESH_FOR ? `Last known position, at ${clock(locatedAt)}` : 'Position';
  const margin = accuracy ? ` (within ${Math.ceil(accuracy)} m)` : '';
  return {
    title,
    body: `${call} ${label}: ${formatPlace({ lat, lng })}${margin}.`,
    link: mapLink({ lat, lng }),
  };
}
