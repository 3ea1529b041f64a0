import { stemmer } from 'stemmer';
import { SKIPPED, UNSTEMMED } from '../content/words/plainWords.js';

const NEGATIVES =
  /\b(?:(?:wo|ca|do|does|did|is|are|was|were|has|have|would|could|should|ai)nt|cannot)\b/g;
const SHORT_FORMS = /\b(what|when|how|where|that|there|who)s\b/g;

/** The words that matter, in lower case, with contractions written out. */
export function wordsOf(text) {
  const plain = text
    .toLowerCase()
    .replace(/['’`]|(?<=\d),(?=\d)/g, '')
    .replace(/\ba[/.]c\b/g, 'ac')
    .replace(NEGATIVES, 'not')
    .replace(SHORT_FORMS, '$1 is')
    .replace(/\bi(m|ve)\b/g, (_, ending) => (ending === 'm' ? 'i am' : 'i have'));
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).filter((word) => !SKIPPED.has(word));
}

export const stemOf = (word) => (word.length <= 3 || UNSTEMMED.has(word) ? word : stemmer(word));
