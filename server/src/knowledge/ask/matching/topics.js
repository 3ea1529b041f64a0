import { WARNING_LIGHTS } from '@tracker/shared';
import { carTopics } from '../content/carTopics.js';
import { facts } from '../content/facts.js';
import { howTos } from '../content/howTos.js';
import { LIGHT_CUES } from '../content/lightCues.js';
import { parts } from '../content/parts/index.js';
import { symptoms } from '../content/symptoms/index.js';
import { bestFit, isExplainedAway, parseCues, placesIn } from './cues.js';
import { readLabel } from '../language/reading.js';

const topicsOf = (kind, entries) =>
  entries.map((entry) => ({ kind, entry, cues: parseCues(entry.cues) }));

const commonLights = WARNING_LIGHTS.filter(({ id }) => LIGHT_CUES[id]);
const PART_TOPICS = topicsOf('part', parts);
const TOPICS = [
  ...topicsOf(
    'light',
    commonLights.map((light) => ({ ...light, cues: LIGHT_CUES[light.id] })),
  ),
  ...topicsOf('symptom', symptoms),
  ...topicsOf('howTo', howTos),
  ...topicsOf('fact', facts),
  ...topicsOf('car', carTopics),
  ...PART_TOPICS,
];

// A reported fault outranks a mere mention of a part, unless its cost or upkeep is what is asked.
function leaning({ kind, entry }, { cost, interval, history }) {
  if (kind === 'part') return cost || interval || history ? 0.95 : -0.5;
  if (kind === 'symptom') return entry.isVague ? -0.2 : 0.3;
  if (kind === 'light') return 0.5;
  return entry.isBroad ? -0.6 : 0;
}

function matchAll(topics, tokens, intents) {
  const places = placesIn(tokens);
  return topics
    .flatMap((topic) => {
      const fit = bestFit(topic.cues, places);
      return fit ? { ...topic, ...fit, score: fit.score + leaning(topic, intents) } : [];
    })
    .sort((a, b) => b.score - a.score);
}

/** Every topic that fits the question, best first: `{kind, entry, used, score}`. */
export const matchTopics = (tokens, intents) => matchAll(TOPICS, tokens, intents);

/** Whether a record's or reminder's title is about this part. */
export function isAboutPart(title, part) {
  const tokens = readLabel(title);
  const own = PART_TOPICS.filter(({ entry }) => entry === part);
  const [match] = matchAll(own, tokens, {});
  return Boolean(match) && !isExplainedAway(match, matchAll(PART_TOPICS, tokens, {}));
}
