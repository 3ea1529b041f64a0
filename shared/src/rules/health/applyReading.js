import { checkCharging } from './charging.js';
import { checkCodes } from './codes.js';
import { endDrive, startDrive } from './drives.js';
import { alertLowBattery, checkLowBattery, lowBatteryDueAt } from './lowBattery.js';
import { isOutdated } from './state.js';
import { checkWeakening } from './weakening.js';

const MOST_REMEMBERED = 20;

function checkBattery(pass, { batteryVolts }) {
  const { state, at } = pass;
  if (batteryVolts == null || isOutdated(at, state.voltsAt) || isOutdated(at, state.ignition.at))
    return;
  state.voltsAt = at;
  for (const check of [checkLowBattery, checkCharging, checkWeakening]) check(pass, batteryVolts);
}

const STEPS = [startDrive, checkCodes, endDrive, checkBattery];

/**
 * Runs one reading through the health rules. Events are `opened`, `resolved` and `renamed` for
 * issues, and `alert`. `severityOf(code)` is the knowledge base's say.
 */
export function applyReading(previous, reading, { receivedAt, severityOf, isScan = false }) {
  const { at, batteryVolts, ignition, codes, monitors } = reading;
  const content = JSON.stringify([batteryVolts, ignition, codes, monitors, isScan]);
  if (previous.applied.some((known) => known.at === at && known.content === content))
    return { state: previous, events: [] };

  const state = { ...previous, at: Math.max(previous.at ?? at, at) };
  const pass = { state, events: [], at, receivedAt, severityOf, isScan };
  for (const step of STEPS) step(pass, reading);

  // A repeat of anything older is late for every part, and needs no remembering.
  const newest = [state.ignition.at, state.codesAt, state.monitorsAt, state.voltsAt];
  state.applied = [...previous.applied, { at, content }]
    .filter((known) => newest.includes(known.at))
    .slice(-MOST_REMEMBERED);
  return { state, events: pass.events };
}

/** Lets time pass with no reading: a flat battery that nothing has contradicted is an alert. */
export function applyWaiting(previous, now) {
  const dueAt = lowBatteryDueAt(previous);
  if (dueAt == null || now < dueAt) return { state: previous, events: [] };
  const pass = { state: { ...previous }, events: [] };
  alertLowBattery(pass, previous.lowSpell.since);
  return pass;
}
