import { DAY, HOUR } from '../time.js';
import { FINDINGS } from './findings.js';
import { markShown, resolveIssue } from './issues.js';
import { batteryBand, VOLTS } from './volts.js';

const RESTED_AFTER = HOUR;
const DAYS = { fewest: 5, most: 10, within: 28 };
// The gap between the two keeps a borderline battery from opening and resolving daily.
const FLAT_WITHIN_DAYS = { opens: 14, staysOpen: 28 };
// A few days can line up by chance, so the fall must stand clear of at least this much noise.
const NOISE_FLOOR_VOLTS = 0.05;
const STANDARD_ERRORS = 3;

/** What the car was doing at a reading: `running`, `parked`, or `resting` after an hour off. */
export function activityAt({ ignition }, reading) {
  const isCurrent = ignition.at == null || reading.at >= ignition.at;
  if (reading.ignition ?? (isCurrent && ignition.on)) return 'running';
  const isRested =
    ignition.lastRunningAt != null && reading.at - ignition.lastRunningAt >= RESTED_AFTER;
  return isRested ? 'resting' : 'parked';
}

export function checkWeakening(pass, volts) {
  const { state, at } = pass;
  // A flat reading is a cranking dip or a light left on, and has an alert of its own.
  if (activityAt(state, { at }) !== 'resting' || batteryBand(volts) === 'flat') return;

  // The day's last resting reading stands for the day.
  const earlier = state.restingDays.filter(
    (day) => Math.floor(day.at / DAY) < Math.floor(at / DAY) && at - day.at <= DAYS.within * DAY,
  );
  state.restingDays = [...earlier.slice(1 - DAYS.most), { at, volts }];
  if (state.restingDays.length < DAYS.fewest) return;

  const { voltsPerDay, standardError, voltsNow } = fitTrend(state.restingDays);
  const daysLeft = voltsPerDay < 0 ? (VOLTS.flatBelow - voltsNow) / voltsPerDay : Infinity;
  const isClearFall = voltsPerDay + STANDARD_ERRORS * standardError < 0;
  // Judged on this reading too, so that a new battery ends the warning at once.
  const isRecovered = volts > state.restingDays[0].volts || daysLeft > FLAT_WITHIN_DAYS.staysOpen;

  if (isRecovered) resolveIssue(pass, FINDINGS.weakeningBattery);
  else if (isClearFall && daysLeft <= FLAT_WITHIN_DAYS.opens) {
    const alert = { kind: 'battery', volts, daysUntilFlat: wholeDays(daysLeft) };
    markShown(pass, FINDINGS.weakeningBattery, alert);
  }
  state.daysUntilFlat = state.openIssues[FINDINGS.weakeningBattery] ? wholeDays(daysLeft) : null;
}

const wholeDays = (days) => Math.max(1, Math.round(days));

/** The least-squares line through the days. */
function fitTrend(days) {
  const sum = (term) => points.reduce((total, point) => total + term(point), 0);
  const points = days.map(({ at, volts }) => ({ day: (at - days.at(-1).at) / DAY, volts }));
  const meanDay = sum(({ day }) => day) / points.length;
  const meanVolts = sum(({ volts }) => volts) / points.length;
  const spread = sum(({ day }) => (day - meanDay) ** 2);
  const voltsPerDay = sum(({ day, volts }) => (day - meanDay) * (volts - meanVolts)) / spread;
  const voltsNow = meanVolts - voltsPerDay * meanDay;
  const misfit = sum(({ day, volts }) => (volts - voltsNow - voltsPerDay * day) ** 2);
  const noise = Math.max(NOISE_FLOOR_VOLTS, Math.sqrt(misfit / (points.length - 2)));
  return { voltsPerDay, voltsNow, standardError: noise / Math.sqrt(spread) };
}
