import { MINUTE } from '../time.js';
import { raiseAlert } from './issues.js';
import { batteryBand } from './volts.js';

const RECOVERY_TIME = MINUTE;

export function checkLowBattery(pass, volts) {
  const { state, at, receivedAt } = pass;
  const isFlat = batteryBand(volts) === 'flat';
  const spell = state.lowSpell;
  const hasLasted = spell && at - spell.since >= RECOVERY_TIME;

  // The starter motor pulls any battery this low, so the reading says nothing about it.
  if (isFlat && state.ignition.on) {
    if (hasLasted && spell.alertDueAt) alertLowBattery(pass, spell.since);
    return;
  }
  if (!isFlat) {
    if (spell?.alertDueAt && at - spell.since > RECOVERY_TIME) alertLowBattery(pass, spell.since);
    Object.assign(state, { battery: { volts, at }, lowSpell: null });
    return;
  }
  state.battery = { volts, at };
  if (!spell) state.lowSpell = { since: at, alertDueAt: receivedAt + RECOVERY_TIME };
  else if (hasLasted) alertLowBattery(pass, spell.alertDueAt ? spell.since : at);
}

/** When to call `applyWaiting` if no further reading comes, or null. */
export const lowBatteryDueAt = (state) => state.lowSpell?.alertDueAt ?? null;

export function alertLowBattery(pass, at) {
  const { state } = pass;
  state.lowSpell = { ...state.lowSpell, alertDueAt: null };
  raiseAlert(pass, { kind: 'battery', severity: 'high', volts: state.battery.volts, at });
}
