import { asking, carThings, LIKELY_ABOUT_CARS } from '../content/words/index.js';
import { OTHER_MACHINES, OTHER_SUBJECTS } from '../content/words/plainWords.js';
import { mentions } from '../language/reading.js';

const SAYS_NOTHING_NEW = new Set([
  ...Object.keys(asking),
  'car',
  'not',
  'driving',
  'constant',
  'broken',
]);
// After a part's name, these make it a different part.
const PART_ENDINGS = new Set(
  'sensor switch relay module cooler pump valve cable cover seal cap mount'.split(' '),
);

/** Whether the token names something, rather than asking or joining. */
export const isSubject = ({ isFiller, concepts }) =>
  !isFiller && !concepts.some((concept) => SAYS_NOTHING_NEW.has(concept));

export const namesCarThing = (tokens) =>
  tokens.some(({ named, isCarName }) => isCarName || named.some((name) => name in carThings));

export function isAboutSomethingElse(tokens) {
  if (mentions(tokens, 'car')) return false;
  const names = (list) =>
    tokens.some(({ word }) => list.has(word) || list.has(word.replace(/s$/, '')));
  return names(OTHER_MACHINES) || (names(OTHER_SUBJECTS) && !namesCarThing(tokens));
}

function isOtherPart({ used }, tokens, intents) {
  const next = tokens[Math.max(...used) + 1];
  const isOnlyNamed = !intents.cost && !intents.interval && !intents.history;
  return (
    (next && (next.isForeign || PART_ENDINGS.has(next.word))) ||
    (isOnlyNamed && tokens.filter(({ isForeign }) => isForeign).length > 1)
  );
}

/** Whether the words that a match leaves over still let it be believed. */
export function isBelievable(match, tokens, intents) {
  const { kind, entry, used } = match;
  const leftOver = tokens.filter((token, at) => !used.includes(at) && isSubject(token));
  if (entry.isBroad) return leftOver.every((token) => isCircumstance(token));
  if (kind === 'part' && isOtherPart(match, tokens, intents)) return false;
  if (namesCarThing(tokens)) return true;

  // Nothing says that this is about a car, so "my printer won't start" must not pass.
  const hasOtherOwner = tokens.slice(0, Math.min(...used)).some(({ isForeign }) => isForeign);
  const foreign = leftOver.filter(({ isForeign }) => isForeign).length;
  if (hasOtherOwner || foreign >= used.length + 1) return false;
  const isTelling =
    used.length > 1 || tokens[used[0]].concepts.some((concept) => LIKELY_ABOUT_CARS.has(concept));
  return isTelling || leftOver.every(({ concepts }) => concepts.length > 0);
}

const CIRCUMSTANCES = new Set(
  `work home school tomorrow tonight week weekend month year far trip long miles money time number
  service maintenance record reminder code device highSpeed roadTrip mechanic odometer`.split(
    /\s+/,
  ),
);

const isCircumstance = ({ word, named }) =>
  [word, ...named].some((name) => CIRCUMSTANCES.has(name));
