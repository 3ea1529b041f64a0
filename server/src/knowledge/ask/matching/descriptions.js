import { distinct, isTroubleCode, listedGuidance, WARNING_LIGHTS } from '@tracker/shared';
import MiniSearch from 'minisearch';
import { LIGHT_CUES } from '../content/lightCues.js';
import { FILLER } from '../content/words/plainWords.js';
import { mentions } from '../language/reading.js';
import { stemOf, wordsOf } from '../language/words.js';
import { isSubject, namesCarThing } from './relevance.js';

const MOST_TERMS = 12;
// A light that scores this near to the best is offered too.
const NEARLY_AS_GOOD = 0.8;
const COMMON_LIGHT_BOOST = 1.25;
const COLORS = {
  red: 'red',
  amber: 'amber',
  yellow: 'amber',
  orange: 'amber',
  green: 'green',
  blue: 'blue',
};

function indexOf(documents) {
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => wordsOf(text).filter((word) => !FILLER.has(word) || word === 'off'),
    processTerm: stemOf,
  });
  index.addAll(documents.map((text, id) => ({ id, text })));
  return index;
}

const codes = listedGuidance().filter(({ code }) => isTroubleCode(code));
// The titles spell out in plain words what mechanics shorten.
const JARGON = {
  evap: /vapor/i,
  egr: /recirculation/i,
  vvt: /valve timing/i,
  ecu: /engine computer/i,
  dpf: /particulate/i,
};
const withJargon = (title) =>
  [title, ...Object.keys(JARGON).filter((term) => JARGON[term].test(title))].join(' ');
const codeIndex = indexOf(codes.map(({ title }) => withJargon(title)));
const lightIndex = indexOf(WARNING_LIGHTS.map(({ name, words }) => [name, ...words].join(' ')));

const queryOf = (tokens) =>
  distinct(tokens.map(({ word }) => word))
    .slice(0, MOST_TERMS)
    .join(' ');

export const colorIn = (tokens) =>
  COLORS[tokens.find(({ word, isCarName }) => !isCarName && Object.hasOwn(COLORS, word))?.word];

/** The warning lights that fit a description such as "a yellow horseshoe", best first. */
export function lightsDescribed(tokens) {
  const color = colorIn(tokens);
  const describes = (token) =>
    isSubject(token) &&
    !colorIn([token]) &&
    !mentions([token], 'light', 'dashboard', 'flashing', 'picture', 'appeared', 'idle', 'driving');
  const shape = tokens.filter(describes);
  const found = lightIndex
    .search(queryOf(shape), {
      boostDocument: (id) => (WARNING_LIGHTS[id].id in LIGHT_CUES ? COMMON_LIGHT_BOOST : 1),
    })
    // Half of what was said must be in the light's description.
    .filter(({ queryTerms }) => queryTerms.length * 2 >= shape.length);
  const inColor = found.filter(({ id }) => WARNING_LIGHTS[id].color === color);
  // A red light is never passed off as a milder one of the same shape.
  const hits = inColor.length > 0 || color === 'red' ? inColor : found;
  return hits
    .filter(({ score }) => score >= hits[0].score * NEARLY_AS_GOOD)
    .slice(0, 3)
    .map(({ id }) => WARNING_LIGHTS[id]);
}

/** The trouble code whose title has every subject word of the question, as for "purge valve". */
export function codeDescribed(tokens) {
  const subjects = tokens.filter((token) => isSubject(token) && !token.named.includes('code'));
  const isSpecific =
    mentions(subjects, 'codeTerm') || (subjects.length > 1 && namesCarThing(tokens));
  if (!isSpecific) return undefined;
  const [hit] = codeIndex.search(queryOf(subjects), { combineWith: 'AND' });
  return hit && codes[hit.id].code;
}
