/** What a user can switch off under Notifications. */
export const ALERT_SWITCHES = [
  'health',
  'reminder',
  'zone',
  'arrival',
  'late',
  'sos',
  'appointment',
];

/**
 * The switch that silences an alert. The traveller's own question has none. Whatever says that
 * someone is not where they should be, or ends that worry, is under `late`.
 */
export function switchOf({ type, kind, isEnding, isAtNight }) {
  if (kind === 'check') return null;
  const isAboutLateness = type === 'arrival' && kind !== 'arrived';
  return isAboutLateness || isEnding || isAtNight ? 'late' : type;
}

export const isSwitchedOn = (alert, switches) => switches[switchOf(alert)] !== false;
