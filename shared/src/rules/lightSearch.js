import Fuse from 'fuse.js';
import { WARNING_LIGHTS } from '../content/warningLights/index.js';

const COLOR_WORDS = { red: 'red', amber: 'amber yellow orange', green: 'green', blue: 'blue' };

const FILLER = new Set(
  `a an and are came car comes dash dashboard do does has i icon in indicator inside is it its light
  lights like little look looks mean means my of on or s shaped sign symbol that the there thing
  this to warning what whats why with`.split(/\s+/),
);

// Fuse scores the share of a word's letters that are wrong: 0 is none.
const TYPO_SHARE = 0.34;
// One wrong letter in a shorter word makes it a different word.
const SHORTEST_WITH_TYPO = 4;

const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

const ENTRIES = WARNING_LIGHTS.map((light) => ({
  light,
  name: wordsOf(light.name),
  words: wordsOf([light.name, ...light.words, COLOR_WORDS[light.color]].join(' ')),
}));

const VOCABULARY = [...new Set(ENTRIES.flatMap(({ words }) => words))];
// A short distance ties a match to the start of a word, so that "oil" does not find "coil".
const spellings = new Fuse(VOCABULARY, { includeScore: true, threshold: TYPO_SHARE, distance: 1 });

/** The library's words that a typed one stands for: itself, those it begins, or the nearest. */
function meaningsOf(typed) {
  const begun = VOCABULARY.filter((word) => word.startsWith(typed));
  if (begun.length > 0 || typed.length < SHORTEST_WITH_TYPO) return begun;
  const near = spellings.search(typed);
  return near.filter(({ score }) => score === near[0].score).map(({ item }) => item);
}

/**
 * The lights that fit the most words of `text`, if that is at least half of them. Those that fit by
 * name come first, then the most serious.
 */
export function searchLights(text) {
  const typed = wordsOf(text).filter((word) => !FILLER.has(word));
  if (typed.length === 0) return WARNING_LIGHTS;

  const wanted = typed.map(meaningsOf);
  const countIn = (words) =>
    wanted.filter((meanings) => meanings.some((word) => words.includes(word))).length;
  const fits = ENTRIES.map(({ light, name, words }) => ({
    light,
    byName: countIn(name),
    count: countIn(words),
  }));
  const needed = Math.max(typed.length / 2, ...fits.map(({ count }) => count));
  return fits
    .filter(({ count }) => count >= needed)
    .sort((a, b) => b.byName - a.byName)
    .map(({ light }) => light);
}
