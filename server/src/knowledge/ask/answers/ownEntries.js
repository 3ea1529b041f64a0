import { stemOf, wordsOf } from '../language/words.js';
import { isSubject } from '../matching/relevance.js';
import { bullets, paragraphs } from './markdown.js';
import { firstFew, recordLine, reminderLine } from './wording.js';

/** The records or reminders that the question names in the user's own words, such as a shop. */
export function answerFromOwnEntries(car, { tokens, intents }) {
  const stems = tokens.filter(isSubject).flatMap((token) => token.stems);
  function isNamedBy(text) {
    const own = wordsOf(text).map(stemOf);
    return stems.length > 0 && stems.every((stem) => own.includes(stem));
  }
  const records = intents.history
    ? car.records.filter(({ service, shopName }) => isNamedBy(`${service} ${shopName ?? ''}`))
    : [];
  const reminders = intents.interval ? car.reminders.filter(({ title }) => isNamedBy(title)) : [];
  return paragraphs(
    records.length > 0 && [
      'From your records:',
      bullets(firstFew(records, (record) => recordLine(record, car))),
    ],
    reminders.length > 0 && [
      'From your reminders:',
      bullets(firstFew(reminders, (reminder) => reminderLine(reminder, car))),
    ],
  );
}
