import { asking, carThings, LIKELY_ABOUT_CARS, signs } from '../content/words/index.js';
import {
  CIRCUMSTANCES,
  DESCRIBING,
  OTHER_MACHINES,
  OTHER_SUBJECTS,
} from '../content/words/plainWords.js';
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

/** "What oil" both asks and names, in one token. */
export const namesSomething = (token) =>
  isSubject(token) ||
  (token.word.includes(' ') && token.named.some((name) => !SAYS_NOTHING_NEW.has(name)));

export const namesCarThing = (tokens) =>
  tokens.some(({ named, isCarName }) => isCarName || named.some((name) => name in carThings));

export function isAboutSomethingElse(tokens) {
  if (mentions(tokens, 'car', 'veer')) return false;
  if (mentions(tokens, 'elsewhere')) return true;
  // In "it smells like a wet dog" the dog is not the subject.
  const simile = tokens.findIndex(({ word }, at) => at > 0 && word === 'like');
  const stated = simile < 0 ? tokens : tokens.slice(0, simile);
  const names = (list) =>
    stated.some(({ word }) => list.has(word) || list.has(word.replace(/s$/, '')));
  return names(OTHER_MACHINES) || (names(OTHER_SUBJECTS) && !namesCarThing(tokens));
}

const describes = ({ word }) => DESCRIBING.has(word) || /(y|ish|ful|ous)$/.test(word);
const isForeignThing = (token) => token.isForeign && !describes(token);

function isOtherPart({ used }, tokens, intents) {
  const next = tokens[Math.max(...used) + 1];
  const isOnlyNamed = !intents.cost && !intents.interval && !intents.history;
  return (
    (next && (next.isForeign || PART_ENDINGS.has(next.word))) ||
    (isOnlyNamed && tokens.filter(({ isForeign }) => isForeign).length > 1)
  );
}

const leftOverBy = ({ used }, tokens) =>
  tokens.filter((token, at) => !used.includes(at) && isSubject(token));

/** With no word for a car in it, "my printer won't start" must not pass where "won't start" does. */
function suggestsCar(match, tokens) {
  const { used } = match;
  const leftOver = leftOverBy(match, tokens);
  const foreign = leftOver.filter(isForeignThing).length;
  const first = Math.min(...used);
  const hasOtherOwner = tokens.some(
    (token, at) =>
      isForeignThing(token) && at < first && (token.isOwner || at === 0 || at === first - 1),
  );
  // A danger gets more benefit of the doubt.
  const allowed = used.length + (match.entry.safeToDrive === 'no' ? 2 : 0);
  if (hasOtherOwner || foreign > allowed) return false;
  const isTelling =
    used.length > 1 ||
    mentions(tokens, 'driving') ||
    tokens[used[0]].concepts.some((concept) => LIKELY_ABOUT_CARS.has(concept));
  const isPlainDanger = match.entry.safeToDrive === 'no' && foreign === 0;
  return (
    isTelling ||
    isPlainDanger ||
    leftOver.every((token) => token.concepts.length > 0 || describes(token))
  );
}

const needsNoCarWord = ({ entry }, tokens) =>
  entry.allowsStory
    ? mentions(tokens, 'car') || tokens.some(({ stems }) => stems.includes('drive'))
    : entry.isBroad;

/** The matches that can still be believed, given the words that they leave over. */
export function believable(matches, tokens, intents) {
  const fitting = matches.filter((match) => {
    if (match.entry.allowsStory) return !leftOverBy(match, tokens).some(namesPartOrFault);
    if (match.entry.isBroad) return leftOverBy(match, tokens).every(isCircumstance);
    return match.kind !== 'part' || !isOtherPart(match, tokens, intents);
  });
  const isAboutCar =
    namesCarThing(tokens) ||
    fitting.some((match) => needsNoCarWord(match, tokens) || suggestsCar(match, tokens));
  return isAboutCar ? fitting : [];
}

const isCircumstance = ({ word, named }) =>
  [word, ...named].some((name) => CIRCUMSTANCES.has(name));

const namesPartOrFault = ({ named }) => named.some((name) => name in carThings || name in signs);
