import { FILLER } from '../content/words/plainWords.js';
import { wordsOf } from '../language/words.js';
import { bullets, paragraphs } from './markdown.js';
import { nameOf } from './wording.js';

const EXAMPLES = bullets([
  'A trouble code or warning light',
  'A noise, smell, leak or other symptom',
  'What a repair costs, or when a service is due',
  'How to jump start, or check the tires or oil',
  'This car’s issues, battery, reminders and records',
]);

const THANKS =
  /^(thanks?|thx|thanx|ty|cheers|appreciated?|great|perfect|awesome|cool|helpful|ok|okay)$/;
const GREETING = /^(hi+|hello+|hey+|hiya|howdy|yo|greetings|morning|afternoon|evening)$/;
const FAREWELL = /^(bye|goodbye|goodnight|night)$/;
const PLEASANTRY = /^(good|there|lot|lots|bot|helps|helped|again|buddy|mate)$/;
const ASKS_IF_OK = /\b(is (it|this|that|everything)|can i|should i|how much)\b|\b(ok|okay|good)\?/i;
const ASKS_FOR_HELP =
  /^(help( me)?|what (else )?(can|do) (you|u|i) (do|ask|help|know)( \w+){0,3}|(who|what) are you|are you (real )?(person|human|bot|robot|ai)|how does this work)$/;

/** A reply to words that ask nothing about the car, or null. */
export function smallTalk(text, car) {
  const words = wordsOf(text);
  const said = (pattern) => words.some((word) => pattern.test(word));
  if (ASKS_FOR_HELP.test(words.join(' '))) {
    return paragraphs(
      `I answer from general guidance and the data of ${nameOf(car)}. Ask me about:`,
      EXAMPLES,
    );
  }
  const isPolite = (word) =>
    [THANKS, GREETING, FAREWELL, PLEASANTRY].some((pattern) => pattern.test(word));
  if (ASKS_IF_OK.test(text) || !words.every((word) => FILLER.has(word) || isPolite(word)))
    return null;
  if (said(GREETING)) return `Hello! What would you like to know about ${nameOf(car)}?`;
  if (said(FAREWELL)) return 'Goodbye, and drive safely.';
  return said(THANKS) ? 'You’re welcome. Ask me any time.' : null;
}

export const unknown = (isAboutCar) =>
  paragraphs(
    "I don't know the answer to that.",
    isAboutCar &&
      'Pull over and call for help if the brakes, steering or tires feel wrong, a red light shows, or there is smoke or a smell of fuel.',
    'You can ask me about:',
    EXAMPLES,
  );
