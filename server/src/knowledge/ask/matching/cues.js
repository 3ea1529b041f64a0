import { CONCEPTS, WEAK_CONCEPTS } from '../content/words/index.js';
import { stemOf } from '../language/words.js';

// In tokens: how far apart a cue's terms may be, and how near a word must be to rule it out.
const LONGEST_SPAN = 16;
const EXCLUSION_REACH = 4;

const keyOf = (term) => (Object.hasOwn(CONCEPTS, term) ? term : `~${stemOf(term)}`);

/**
 * A topic's `cues` are the ways of asking about it, separated by commas. Any one is enough.
 *
 *   brake soft     both terms, in any order
 *   brake|pedal    either term
 *   -clutch        not with this term nearby
 *
 * A term is the name of a concept in content/words, or else a plain word in any of its forms.
 * The more terms a cue has and the closer together they stand, the higher it scores.
 */
export function parseCues(text) {
  return text.split(',').map((cue) => {
    const terms = cue.trim().split(/\s+/);
    return {
      needed: terms.filter((term) => term[0] !== '-').map((term) => term.split('|').map(keyOf)),
      excluded: terms.filter((term) => term[0] === '-').map((term) => keyOf(term.slice(1))),
    };
  });
}

/** Where each concept and plain word stands in the tokens, and what it counts for there. */
export function placesIn(tokens) {
  const places = new Map();
  tokens.forEach(({ concepts, stems, word }, at) => {
    const keys = stems.length === 1 ? [...concepts, `~${stems[0]}`] : concepts;
    for (const key of keys) {
      const isWeak = WEAK_CONCEPTS.has(key) || WEAK_CONCEPTS.has(word);
      const weight = (isWeak ? 0.6 : 1) + (stems.length > 1 ? 0.15 : 0);
      if (!places.has(key)) places.set(key, []);
      places.get(key).push({ at, weight });
    }
  });
  return places;
}

function matchCue({ needed, excluded }, places) {
  if (!needed.every((keys) => keys.some((key) => places.has(key)))) return [];
  const placesOf = (keys) => keys.flatMap((key) => places.get(key) ?? []);
  const [anchors, ...others] = needed.map(placesOf);
  const objections = placesOf(excluded);

  return anchors.flatMap((anchor) => {
    const distance = ({ at }) => Math.abs(at - anchor.at);
    const nearest = (options) => options.reduce((a, b) => (distance(b) < distance(a) ? b : a));
    const found = [anchor, ...others.map(nearest)];
    const used = found.map(({ at }) => at);
    const [first, last] = [Math.min(...used), Math.max(...used)];
    const isRuledOut = objections.some(
      ({ at }) => at >= first - EXCLUSION_REACH && at <= last + EXCLUSION_REACH,
    );
    if (isRuledOut || last - first > LONGEST_SPAN) return [];
    const weight = found.reduce((total, place) => total + place.weight, 0);
    return { used, score: weight - (last - first) * 0.03 };
  });
}

/** The best way in which any of the cues fits, as `{used, score}`, or undefined. */
export const bestFit = (cues, places) =>
  cues.flatMap((cue) => matchCue(cue, places)).sort((a, b) => b.score - a.score)[0];

/** Whether a better match accounts for every word of this one, as "tire rotation" does for "tire". */
export const isExplainedAway = (match, matches) =>
  matches.some(
    (other) => other.score > match.score && match.used.every((at) => other.used.includes(at)),
  );
