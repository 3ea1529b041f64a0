import { MINUTE } from '../time.js';
import { FINDINGS } from './findings.js';
import { markAbsent, markShown, resolveIssue } from './issues.js';
import { isChargingFault, VOLTS } from './volts.js';

const SUSTAINED = 5 * MINUTE;
const LONGEST_GAP = 10 * MINUTE;

function verdictOn(volts) {
  if (isChargingFault(volts)) return 'fault';
  // A rested battery can hold 12.5 V with a dead alternator, so that proves nothing.
  return volts >= VOLTS.chargingFrom ? 'charging' : 'unclear';
}

export function checkCharging(pass, volts) {
  const { state, at } = pass;
  if (!state.ignition.on) {
    state.chargingSpell = null;
    return;
  }
  const verdict = verdictOn(volts);
  const spell = state.chargingSpell;
  const continues =
    spell?.verdict === verdict &&
    at - spell.at <= LONGEST_GAP &&
    state.ignition.drive === spell.drive;
  const since = continues ? spell.since : at;
  state.chargingSpell = { verdict, since, at, drive: state.ignition.drive };

  if (at - since < SUSTAINED) return;
  if (verdict === 'fault') markShown(pass, FINDINGS.charging, { kind: 'charging', volts });
  else if (verdict === 'charging') resolveIssue(pass, FINDINGS.charging);
  else markAbsent(pass, FINDINGS.charging);
}
