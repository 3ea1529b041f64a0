import { randomUUID } from 'node:crypto';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  pageRecords,
  updateRecord,
} from '../../models/records.js';
import { repeatOf } from '../../refusals.js';
import { readUpkeep } from './upkeepAccess.js';
import { lockOwnVehicle, readOwnVehicles } from '../garage/vehicleAccess.js';

// A record never moves the odometer, so a mistyped one cannot set off the mileage reminders.

const announce = (tx, userId, { vehicleId }) =>
  tx.publish([userId], 'record.changed', { vehicleId });

export async function listRecords(db, userId, { vehicleId, ...paging }) {
  const vehicles = await readOwnVehicles(db, userId, vehicleId);
  return pageRecords(
    db,
    vehicles.map(({ id }) => id),
    paging,
  );
}

export const readRecord = async (db, userId, id) =>
  (await readUpkeep(db, userId, 'record', () => findRecord(db, id))).item;

export async function createRecord(tx, userId, { id = randomUUID(), ...given }) {
  await lockOwnVehicle(tx.db, userId, given.vehicleId);
  const existing = repeatOf(await findRecord(tx.db, id), { vehicleId: given.vehicleId });
  if (existing) return existing;
  await insertRecord(tx.db, { ...given, id });
  announce(tx, userId, given);
  return findRecord(tx.db, id);
}

export async function changeRecord(tx, userId, id, changes) {
  announce(tx, userId, await readRecord(tx.db, userId, id));
  await updateRecord(tx.db, id, changes);
  return readRecord(tx.db, userId, id);
}

export async function removeRecord(tx, userId, id) {
  announce(tx, userId, await readRecord(tx.db, userId, id));
  await deleteRecord(tx.db, id);
}
