export const VOLTS = {
  flatBelow: 11.8,
  lowUpTo: 12.2,
  // Modern alternators idle near 12.3 V on purpose, so only less than this is a fault.
  underchargingBelow: 12.0,
  overchargingAbove: 15.5,
  chargingFrom: 13.0,
};

export function batteryBand(volts) {
  if (volts < VOLTS.flatBelow) return 'flat';
  return volts <= VOLTS.lowUpTo ? 'low' : 'good';
}

export const isChargingFault = (volts) =>
  volts < VOLTS.underchargingBelow || volts > VOLTS.overchargingAbove;
