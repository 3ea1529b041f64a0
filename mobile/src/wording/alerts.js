const KINDS = {
  sos: { icon: 'alarm-light', tone: 'danger' },
  due: { icon: 'calendar-clock', tone: 'info' },
  overdue: { icon: 'calendar-alert', tone: 'warning' },
  confirmed: { icon: 'store-check', tone: 'good' },
  declined: { icon: 'store-remove', tone: 'warning' },
  code: { icon: 'engine', tone: 'warning' },
  battery: { icon: 'car-battery', tone: 'warning' },
  charging: { icon: 'car-battery', tone: 'danger' },
  enter: { icon: 'location-enter', tone: 'info' },
  exit: { icon: 'location-exit', tone: 'info' },
  arrived: { icon: 'map-marker-check', tone: 'good' },
  check: { icon: 'clock-alert', tone: 'warning' },
  unconfirmed: { icon: 'map-marker-question', tone: 'info' },
  sharingStopped: { icon: 'map-marker-off', tone: 'warning' },
  lowBattery: { icon: 'battery-alert', tone: 'warning' },
  lapsed: { icon: 'clock-alert', tone: 'danger' },
  late: { icon: 'clock-alert', tone: 'danger' },
};

export function lookOfAlert({ kind, severity, isUrgent, isAtNight }) {
  const look = KINDS[kind] ?? { icon: 'bell', tone: 'info' };
  return severity === 'high' || isAtNight || (isUrgent && kind !== 'check')
    ? { ...look, tone: 'danger' }
    : look;
}
