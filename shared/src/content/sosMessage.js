import { formatPlace } from '../rules/geo.js';
import { isSameMoment } from '../rules/sos.js';

export const SOS_ADVICE = 'Try to reach them now. If you cannot, call the emergency services.';

/** For people with no app. Nothing is asked of the site unless they open it. */
export function mapLink(place) {
  const [lat, lng] = formatPlace(place).split(', ');
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
}

/** "near School, 1.2 mi from Home (40.12345, -75.00000, within 10 m)" */
export function spellPosition(place, nameOf) {
  const figures =
    formatPlace(place) + (place.accuracy ? `, within ${Math.ceil(place.accuracy)} m` : '');
  const name = nameOf(place);
  return name ? `${name} (${figures})` : figures;
}

/**
 * The words of an SOS, for an alert, a mail or a text. It has the `places` that are known, oldest
 * first, each with its `at`. `clock` spells an instant, and `nameOf` a place.
 */
export function wordSos({ at, places }, name, { clock, nameOf }) {
  const title = `SOS from ${name}`;
  const call = `${name} asked for help at ${clock(at)}.`;
  if (places.length === 0) return { title, body: `${call} Their phone had no position.` };

  function labelOf(place) {
    if (places.length === 1 && isSameMoment(place.at, at)) return 'Position';
    const isOld = place.at < at && !isSameMoment(place.at, at);
    return `${isOld ? 'Last known position, at' : 'Position at'} ${clock(place.at)}`;
  }
  // The newest is the one to go to, and a notification may show only its first lines.
  const lines = [...places]
    .reverse()
    .map((place) => `${labelOf(place)}: ${spellPosition(place, nameOf)}.`);
  return { title, body: [call, ...lines].join(' '), link: mapLink(places.at(-1)) };
}
