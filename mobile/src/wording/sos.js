import { formatPlace, SOS_LAPSES_AFTER, spellSpan } from '@tracker/shared';
import { capitalized } from './people';
import { formatAge, formatRecent } from './time';

export const describeSosPlace = (place, now) =>
  `${place.name ? capitalized(place.name) : formatPlace(place)}, ${formatAge(place.at, now)}`;

/** Null with no answer yet. */
export function describeAnswers({ answers }, myId) {
  const names = answers.map(({ userId, displayName }) => (userId === myId ? 'You' : displayName));
  const isPlural = names.length > 1 || names[0] === 'You';
  return names.length > 0 ? `${names.join(', ')} ${isPlural ? 'are' : 'is'} on it` : null;
}

export function describeEnding({ state, endedAt, endedBy, userId, displayName }) {
  if (state === 'lapsed') {
    const text = `Nobody ended it in ${spellSpan(SOS_LAPSES_AFTER)}. That does not mean that they are OK.`;
    return { tone: 'warning', icon: 'clock-alert', title: 'This SOS has lapsed', text };
  }
  return {
    tone: 'good',
    icon: 'check-circle',
    title: endedBy?.userId === userId ? `${displayName} is OK` : 'This SOS is over',
    text: `${endedBy?.displayName ?? 'An organizer'} ended it at ${formatRecent(endedAt)}.`,
  };
}
