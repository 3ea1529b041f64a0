import { isTroubleCode } from '@tracker/shared';
import { answerCodes, openIssuesNote } from './issues.js';
import { bold, bullets, paragraphs, sentences } from './markdown.js';
import { repairCosts } from './parts.js';
import { STOP, VERDICTS } from './wording.js';

const LIBRARY_HINT = 'Tell me its shape, or find it under Warning lights.';

function codesBehind(car, wantsCost) {
  const issues = car.issues.filter(({ code }) => isTroubleCode(code));
  if (issues.length > 0) {
    return wantsCost
      ? answerCodes({ codes: issues.map(({ code }) => code) }, car)
      : openIssuesNote(car, issues);
  }
  return paragraphs(
    car.vehicle.deviceId
      ? 'No trouble code is open for this car. Run a scan to read it again.'
      : 'Many parts stores read the code free. Tell me the code, and I’ll explain it.',
    wantsCost && repairCosts(['diagnosis'], car),
  );
}

export function answerLight({ id, name, color, meaning, safeToDrive, advice }, car, { intents }) {
  const what = `${bold(name)} light (${color}). ${meaning}`;
  const verdict = sentences(VERDICTS[safeToDrive], advice);
  return paragraphs(
    safeToDrive === 'no' ? [verdict, what] : [what, verdict],
    id.startsWith('check-engine')
      ? codesBehind(car, intents.cost)
      : intents.cost && repairCosts(['diagnosis'], car),
  );
}

export function answerLights({ lights }) {
  const stops = lights.filter(({ safeToDrive }) => safeToDrive === 'no');
  const line = ({ name, color, meaning, safeToDrive }) =>
    `${name} (${color}): ${meaning} ${VERDICTS[safeToDrive]}`;
  return paragraphs(
    stops.length > 0 &&
      (stops.length === lights.length
        ? STOP
        : `${bold('Stop driving')} if the light is red or flashing.`),
    'It could be one of these:',
    bullets(lights.map(line)),
    'Compare the pictures under Warning lights.',
  );
}

export function answerSomeLight({ color }, car) {
  if (color === 'red')
    return `${STOP} A red light can mean a serious fault, so pull over safely until you know which it is. ${LIBRARY_HINT}`;
  return paragraphs(
    `Which light is it? ${LIBRARY_HINT}`,
    bullets([
      'Red, or a flashing engine: pull over safely and switch off',
      'Amber: have it checked soon',
      'Green or blue: something is switched on',
    ]),
    openIssuesNote(car),
  );
}
