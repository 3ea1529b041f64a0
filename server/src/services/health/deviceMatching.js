import { isFromAnotherCar, toReading, vehicleName } from '@tracker/shared';
import { invalid, notFound } from '../../refusals.js';

/**
 * Finds the vehicle for each of a request's records, among those that the caller may use.
 * Gives `{accepted, rejected}`, or a refusal of the whole request.
 */
export function matchToVehicles({ session, items, deviceId, scanOf }, vehicles, now) {
  const paired = vehicles.filter((vehicle) => vehicle.deviceId);
  if (scanOf && !vehicles.some(({ id }) => id === scanOf)) return notFound('vehicle');
  const candidates = paired.filter((vehicle) =>
    scanOf ? vehicle.id === scanOf : !deviceId || vehicle.deviceId === deviceId,
  );
  if (candidates.length === 0) {
    return deviceId
      ? notFound('paired device', 'deviceId')
      : invalid('Pair a device with the vehicle first.');
  }

  const accepted = [];
  const rejected = [];
  for (const { index, value, sent } of items) {
    const reading = toReading(value, now);
    const { vehicle, ...problem } = pickVehicle(candidates, reading);
    if (!vehicle) {
      rejected.push({ index, ...problem });
      continue;
    }
    vehicle.vin ??= reading.vin;
    // A time that could not be read still tells one record from the next.
    const content = [value, typeof sent.t === 'object' ? null : sent.t];
    accepted.push({
      vehicle,
      reading,
      content,

      driverId: session.userId,
      isScan: Boolean(scanOf),
    });
  }
  return { accepted, rejected };
}

function pickVehicle(candidates, reading) {
  const sameVin = candidates.filter(({ vin }) => vin && vin === reading.vin);
  const possible =
    sameVin.length > 0 ? sameVin : candidates.filter(({ vin }) => !isFromAnotherCar(reading, vin));
  if (possible.length === 1) return { vehicle: possible[0] };
  if (possible.length > 1)
    return { message: 'The record fits more than one paired vehicle. Send its deviceId too.' };
  const whose =
    candidates.length === 1 ? `${vehicleName(candidates[0])}'s` : "any paired vehicle's";
  return {
    field: 'vin',
    message: `The device reports VIN ${reading.vin}, which is not ${whose}. If it was moved to another car, pair it again.`,
  };
}
