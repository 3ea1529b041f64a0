import { inChunks, locking, rowCodec, upsertRows } from '../db/queries.js';

const { toRow, fromRow } = rowCodec({ json: ['odometer', 'healthState', 'thinning'] });
const vehicles = (db) => db.selectFrom('vehicles').selectAll();

const usableBy = (db, userIds) =>
  vehicles(db).where((eb) =>
    eb('ownerId', 'in', userIds).or(
      'groupId',
      'in',
      db.selectFrom('memberships').select('groupId').where('userId', 'in', userIds),
    ),
  );

/** The user's own vehicles, and those shared with the user's groups. */
export const findVehiclesOf = async (db, userId) =>
  (await usableBy(db, [userId]).orderBy('createdAt').orderBy('id').execute()).map(fromRow);

export const findVehicleOf = async (db, userId, id) =>
  fromRow(await usableBy(db, [userId]).where('id', '=', id).executeTakeFirst());

export const lockVehiclesOf = async (db, userIds) =>
  (await locking(db, usableBy(db, userIds)).execute()).map(fromRow);

export const lockVehicle = async (db, id) =>
  fromRow(await locking(db, vehicles(db).where('id', '=', id)).executeTakeFirst());

export const lockAllVehicles = async (db) =>
  (await locking(db, vehicles(db)).execute()).map(fromRow);

export const findVehicles = async (db, ids) =>
  (await inChunks(ids, (chunk) => vehicles(db).where('id', 'in', chunk))).map(fromRow);

// Call these only on vehicles that this transaction has locked or made.

export const saveVehicle = (db, vehicle) =>
  upsertRows(db, 'vehicles', [toRow(vehicle)], {
    key: ['id'],
    columns: Object.keys(vehicle).filter((name) => name !== 'id'),
  });

/** Writes only what readings change, which leaves the table's indexes alone. */
export const saveReadingResults = (db, changed) =>
  upsertRows(db, 'vehicles', changed.map(toRow), {
    key: ['id'],
    columns: ['vin', 'odometer', 'healthState', 'thinning', 'lastScanAt', 'deviceSeenAt'],
  });

export const setReminderKm = (db, id, reminderKm) =>
  db.updateTable('vehicles').set({ reminderKm }).where('id', '=', id).execute();

export const unshareVehicles = (db, { groupId, userId }) =>
  db
    .updateTable('vehicles')
    .set({ groupId: null })
    .where('groupId', '=', groupId)
    .where('ownerId', '=', userId)
    .execute();

export const deleteVehicle = (db, id) => db.deleteFrom('vehicles').where('id', '=', id).execute();
