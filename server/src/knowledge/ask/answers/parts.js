import { formatTotalCost } from '@tracker/shared';
import { partById } from '../content/parts/index.js';
import { isAboutPart } from '../matching/topics.js';
import { hasPowertrain } from '../powertrain.js';
import { batteryNote, records, reminders, spending } from './carData.js';
import { bold, bullets, paragraphs, sentences } from './markdown.js';
import {
  COST_NOTE,
  costInFull,
  distance,
  modelOf,
  OWNER_ONLY,
  recordLine,
  reminderLine,
  STOP,
  wholeNumber,
} from './wording.js';

// Service schedules round the mile to this, so that 5,000 mi is 8,000 km.
const KM_PER_MILE = 1.6;
const IF_FAULTY = {
  no: 'If it has failed, do not drive: have the car towed.',
  caution: 'If you suspect it, drive gently and have it checked within days.',
  yes: 'A fault here does not make the car unsafe.',
};

/** The costs of the repairs that a symptom or how-to leads to, where this car has such parts. */
export function repairCosts(ids, car) {
  const repairs = ids.map(partById).filter(({ needs }) => hasPowertrain(car.vehicle, needs));
  if (repairs.length === 0)
    return 'I have no estimate for that. A shop can quote once it has seen the car.';
  return paragraphs(
    `Estimates for your ${modelOf(car)}:`,
    bullets(repairs.map((part) => `${part.name}: ${bold(formatTotalCost(car.estimate(part)))}`)),
    COST_NOTE,
  );
}

function intervalOf({ miles, months }, { units }) {
  const inUnits = miles?.map((value) => wholeNumber(units === 'km' ? value * KM_PER_MILE : value));
  const isInYears = months?.[0] >= 12;
  const time = months?.map((value) => (isInYears ? value / 12 : value));
  return [
    inUnits && `${inUnits.join('–')} ${units}`,
    time && `${time.join('–')} ${isInYears ? 'years' : 'months'}`,
  ]
    .filter(Boolean)
    .join(' or ');
}

function interval(part, car) {
  const every = intervalOf(part, car);
  if (!every)
    return sentences(
      `${bold(part.name)}: there is no set interval. It is done when needed.`,
      signsOf(part),
    );
  return sentences(
    `${part.name}: typically every ${bold(every)}.`,
    part.intervalNote,
    'The owner’s manual has this car’s schedule.',
  );
}

const signsOf = ({ signs }) => signs && `Signs of trouble: ${signs}.`;

function lastRecord(part, car) {
  const record = car.records.find(({ service }) => isAboutPart(service, part));
  if (!record) return null;
  const since = record.odometer == null ? 0 : car.vehicle.odometer - record.odometer;
  return sentences(
    `${bold('Last time:')} ${recordLine(record, car)}.`,
    since > 0 && `That was ${distance(since, car)} ago.`,
  );
}

function nextReminder(part, car) {
  const ownType = part.id === 'inspection' && 'emission';
  const reminder = car.reminders.find(
    ({ type, title }) => type === ownType || isAboutPart(title, part),
  );
  return reminder && `${bold('Your reminder:')} ${reminderLine(reminder, car)}.`;
}

export function answerPart(part, car, { intents, reportsFault }) {
  // "Service" is any work at all, so every record and reminder counts.
  if (part.id === 'service' && intents.history) return intents.cost ? spending(car) : records(car);
  if (part.id === 'service' && !intents.cost)
    return paragraphs(reminders(car), interval(part, car));

  const cost = `${part.name}: about ${costInFull(car.estimate(part))} for your ${modelOf(car)}. ${COST_NOTE}`;
  const last = lastRecord(part, car);
  const next = nextReminder(part, car);
  const stop =
    reportsFault &&
    part.safeIfFaulty === 'no' &&
    `${STOP} If this part has failed, have the car towed.`;

  if (intents.history) {
    const none =
      car.isOwner === false
        ? OWNER_ONLY
        : `I have no record of that for this car (${part.name}). Add it under Records.`;
    return paragraphs(
      stop,
      last ?? none,
      next,
      intents.interval && interval(part, car),
      intents.cost && !last && cost,
    );
  }
  if (intents.cost || intents.interval) {
    return paragraphs(
      stop,
      intents.cost && [cost, part.about],
      intents.interval && [next, interval(part, car)],
      last,
      intents.interval && part.id === 'battery' && batteryNote(car),
    );
  }
  return paragraphs(
    stop,
    // The question may describe damage in words that no symptom has.
    !stop && part.warning && bold(part.warning),
    intents.howTo && !reportsFault && 'I have no steps for that, but here is what I know.',
    sentences(
      `${bold(part.name)}.`,
      part.about,
      signsOf(part),
      !stop && !part.warning && IF_FAULTY[part.safeIfFaulty],
    ),
    (part.miles || part.months) && `Typically due every ${intervalOf(part, car)}.`,
    part.id === 'battery' && batteryNote(car),
    last,
    next,
    cost,
  );
}
