import { checkCharging } from './charging.js';
import { checkCodes } from './codes.js';
import { endDrive, startDrive } from './drives.js';
import { alertLowBattery, checkLowBattery, lowBatteryDueAt } from './lowBattery.js';
import { isOutdated } from './state.js';
import { checkWeakening } from './weakening.js';

const REMEMBERED_AT_ONE_INSTANT = 20;

function checkBattery(pass, { batteryVolts }) {
  const { state, at } = pass;
  if (
    batteryVolts == null ||
    isOutdated(at, state.battery?.at) ||
    isOutdated(at, state.ignition.at)
  )
    return;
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
  const sameInstant = at === previous.at ? previous.appliedAtThatTime : [];
  if (sameInstant.includes(content)) return { state: previous, events: [] };

  const state = { ...previous };
  if (!isOutdated(at, state.at)) {
    state.at = at;
    state.appliedAtThatTime = [...sameInstant, content].slice(-REMEMBERED_AT_ONE_INSTANT);
  }
  const pass = { state, events: [], at, receivedAt, severityOf, isScan };
  for (const step of STEPS) step(pass, reading);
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
