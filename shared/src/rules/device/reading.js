import { toIso } from '../time.js';

const EARLIEST_CLOCK = Date.UTC(2015, 0, 1);

/**
 * Makes a reading from a record that `deviceRecordSchema` has parsed. Null means "not read".
 * A device whose clock cannot be right is dated at the time of receipt.
 */
export function toReading(record, receivedAt) {
  const isClockRight = record.t != null && record.t >= EARLIEST_CLOCK && record.t <= receivedAt;
  return {
    at: isClockRight ? record.t : receivedAt,
    vin: record.vin ?? null,
    batteryVolts: record.batt ?? null,
    ignition: record.ign ?? null,
    odometer: record.odo ?? null,
    codes: record.dtc ?? null,
    monitors: record.mon ?? null,
  };
}

/** The device record that says the same as a reading. */
export function toRecord({ at, vin, batteryVolts, ignition, odometer, codes, monitors }) {
  const fields = {
    vin,
    batt: batteryVolts,
    ign: ignition,
    odo: odometer,
    dtc: codes,
    mon: monitors,
  };
  const read = Object.entries(fields).filter(([, value]) => value != null);
  return { v: 1, t: toIso(at), ...Object.fromEntries(read) };
}

export const isFromAnotherCar = (reading, vin) =>
  Boolean(vin && reading.vin && reading.vin !== vin);
