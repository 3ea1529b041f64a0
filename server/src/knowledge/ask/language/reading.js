import { groupBy } from '@tracker/shared';
import { BROADER, carThings, CONCEPTS, DENIABLE, sharedThings } from '../content/words/index.js';
import { FILLER } from '../content/words/plainWords.js';
import { isKnownWord, respell } from './spelling.js';
import { asksPrevention } from './supposing.js';
import { stemOf, wordsOf } from './words.js';

// Bounds the time that a page of nonsense can take.
const MOST_RESPELLINGS = 10;
// The printer in "my printer is smoking", but not the concert in "after the concert".
const OWNER =
  /(?<!\b(?:to|at|from|after|before|near|by|during|for|with) )\b(?:my|our|the|his|her|your) (\w+)/g;
const DENIAL_GAP = new Set(['is', 'see', 'seeing', 'hear', 'be', 'visible', 'other', 'of', 'sign']);
// Words from any two of these groups suggest a dashboard light.
const LIGHT_HINTS = [
  ['red', 'amber', 'green', 'blue'],
  ['picture'],
  ['dashboard'],
  ['appeared', 'flashing'],
];
const PRONOUNS = new Set(['it', 'they', 'them', 'one']);
const BEFORE_NAME = new Set(['from', 'of', 'on', 'in', 'under', 'for', 'with', 'can', 'does']);
const AFTER_NAME = new Set(['is', 'has', 'was', 'keeps', 'needs', 'not', 'ok', 'started']);

const PHRASES_BY_FIRST_STEM = groupBy(
  Object.entries(CONCEPTS)
    .flatMap(([concept, phrases]) =>
      phrases.split(',').map((phrase) => ({ concept, stems: wordsOf(phrase).map(stemOf) })),
    )
    .sort((a, b) => b.stems.length - a.stems.length),
  ({ stems }) => stems[0],
);

function conceptsAt(stems, at) {
  const fitting = (PHRASES_BY_FIRST_STEM.get(stems[at]) ?? []).filter((phrase) =>
    phrase.stems.every((stem, offset) => stem === stems[at + offset]),
  );
  const length = fitting[0]?.stems.length ?? 1;
  const named = fitting.filter((phrase) => phrase.stems.length === length);
  return { length, named: named.map(({ concept }) => concept) };
}

function toTokens(words) {
  const stems = words.map(stemOf);
  const tokens = [];
  for (let at = 0; at < words.length;) {
    const { length, named } = conceptsAt(stems, at);
    const word = words.slice(at, at + length).join(' ');
    tokens.push({
      word,
      stems: stems.slice(at, at + length),
      named,
      concepts: [...named, ...named.flatMap((concept) => BROADER[concept] ?? [])],
      isFiller: FILLER.has(word) || /^\d/.test(word) || named.includes('aside'),
      isForeign: named.length === 0 && !isKnownWord(word),
    });
    at += length;
  }
  return tokens;
}

function withoutDenials(tokens) {
  const denied = new Set();
  tokens.forEach((token, at) => {
    if (!token.concepts.includes('not')) return;
    const sign = tokens.slice(at + 1, at + 4).find(({ word }) => !DENIAL_GAP.has(word));
    if (sign?.concepts.some((concept) => DENIABLE.has(concept))) denied.add(token).add(sign);
  });
  return tokens.filter((token) => !denied.has(token));
}

/** "The brakes are fine but the A/C is weak" is not about the brakes. */
function withoutAllClear(tokens) {
  const but = tokens.findIndex(({ word }) => word === 'but');
  const before = tokens.slice(0, Math.max(but, 0));
  const isAllClear =
    before.length <= 4 && mentions(before.slice(-1), 'fine') && !mentions(before, 'not');
  const namesAnother = tokens
    .slice(but)
    .some(({ named }) => named.some((name) => name in carThings || name in sharedThings));
  return isAllClear && namesAnother && !tokens.slice(but).some(({ word }) => PRONOUNS.has(word))
    ? tokens.slice(but)
    : tokens;
}

/** A nickname may be a word too: "Blue is smoking" is only the car, "blue smoke" may be either. */
const withCarNames = (tokens, carNames) =>
  tokens.map((token, at) => {
    if (!carNames.includes(token.word)) return token;
    const isOnlyName =
      BEFORE_NAME.has(tokens[at - 1]?.word) || AFTER_NAME.has(tokens[at + 1]?.word.split(' ')[0]);
    return {
      ...token,
      concepts: [...(isOnlyName ? [] : token.concepts), 'car'],
      isCarName: token.isForeign || isOnlyName,
      isForeign: false,
    };
  });

/** "An orange engine picture" and "a thing came up on the dash" are lights, without the word. */
function withImpliedLight(tokens) {
  if (mentions(tokens, 'light', 'leak', 'smoke', 'fluid', 'gauge', 'noise', 'under')) return tokens;
  const hints = LIGHT_HINTS.map((concepts) =>
    tokens.find((token) => mentions([token], ...concepts)),
  ).filter(Boolean);
  if (hints.length < 2) return tokens;
  return tokens.map((token) =>
    token === hints[0] ? { ...token, concepts: [...token.concepts, 'light'] } : token,
  );
}

/** Text as it stands, in tokens: each a word or phrase, with the concepts that it means. */
export const readLabel = (text) => toTokens(wordsOf(text));

/** A question in tokens, with typos put right. `carNames` are words that stand for this car. */
export function readQuestion(text, carNames) {
  let respellings = 0;
  const words = wordsOf(text).flatMap((word) =>
    isKnownWord(word) || carNames.includes(word) || ++respellings > MOST_RESPELLINGS
      ? word
      : wordsOf(respell(word).join(' ')),
  );
  const owners = [...text.toLowerCase().matchAll(OWNER)].map(([, word]) => word);
  // "What can I do so it doesn't overheat" denies nothing.
  const stated = asksPrevention(text) ? toTokens(words) : withoutDenials(toTokens(words));
  const tokens = stated.map((token) => ({
    ...token,
    isOwner: owners.includes(token.word),
  }));
  return withImpliedLight(withCarNames(withoutAllClear(tokens), carNames));
}

export const mentions = (tokens, ...concepts) =>
  tokens.some((token) => token.concepts.some((concept) => concepts.includes(concept)));
