import { batteryBand } from './volts.js';

export function healthBadge({ battery, openIssues }) {
  const issues = Object.values(openIssues);
  const band = battery ? batteryBand(battery.volts) : 'good';
  if (band === 'flat' || issues.some(({ severity }) => severity === 'high')) return 'critical';
  return band === 'low' || issues.length > 0 ? 'attention' : 'ok';
}

const SEVERITY_ORDER = ['high', 'medium', 'low'];

export const worstFirst = (a, b) =>
  SEVERITY_ORDER.indexOf(a.severity) - SEVERITY_ORDER.indexOf(b.severity);
