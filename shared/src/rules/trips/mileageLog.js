import { MINUTE, toIso } from '../time.js';
import { fromKm } from '../units.js';
import { toCsv } from '../csv.js';

// Trips here are as the API gives them, with ISO times and a local `date`.

/** The time of day (HH:mm) where the trip started. */
export const tripClock = (trip, instant) =>
  toIso(Date.parse(instant) + trip.utcOffsetMinutes * MINUTE).slice(11, 16);

export const tripMinutes = ({ startAt, endAt }) =>
  Math.round((Date.parse(endAt) - Date.parse(startAt)) / MINUTE);

/** The server's filter and order, for trips that are still only on the phone. */
export const matchesTripFilter = (trip, { from, to, category }) =>
  (!from || trip.date >= from) &&
  (!to || trip.date <= to) &&
  (!category || trip.category === category);

export const tripOrder = (sort) => (a, b) =>
  (sort === 'distance' ? b.distance - a.distance : Date.parse(b.startAt) - Date.parse(a.startAt)) ||
  (a.id < b.id ? 1 : -1);

export function tripsCsv(trips, { units, nameOfVehicle }) {
  const header = [
    'Date',
    'Start',
    'End',
    `Distance (${units})`,
    'Category',
    'Vehicle',
    'Recorded by',
    'Note',
  ];
  const rows = trips.map((trip) => [
    trip.date,
    trip.isTypedIn ? '' : tripClock(trip, trip.startAt),
    trip.isTypedIn ? '' : tripClock(trip, trip.endAt),
    Number(fromKm(trip.distance, units).toFixed(2)),
    trip.category,
    nameOfVehicle(trip.vehicleId) ?? '',
    trip.isTypedIn
      ? 'typed in'
      : { manual: 'GPS, started by hand', device: 'GPS, started by ignition' }[trip.source],
    trip.note ?? '',
  ]);
  return toCsv(header, rows);
}
