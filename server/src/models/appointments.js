import { LIVE_APPOINTMENT_STATES } from '@tracker/shared';
import { mapPage, pageOf } from '../db/paging.js';
import { rowCodec, rowsById } from '../db/queries.js';

const codec = rowCodec({ json: ['issueIds'] });

export const {
  find: findAppointment,
  insert: insertAppointment,
  update: updateAppointment,
  remove: deleteAppointment,
} = rowsById('appointments', codec);

const appointments = (db) => db.selectFrom('appointments').selectAll();

export const findAppointmentByToken = async (db, tokenHash) =>
  codec.fromRow(await appointments(db).where('tokenHash', '=', tokenHash).executeTakeFirst());

export async function pageAppointments(db, userId, { vehicleId, ...paging }) {
  const own = appointments(db).where('userId', '=', userId);
  return mapPage(
    await pageOf(vehicleId ? own.where('vehicleId', '=', vehicleId) : own, 'slot', paging),
    codec.fromRow,
  );
}

/** Those still to happen, of a `userId` or a `vehicleId`. */
export const findComingAppointments = async (db, match, now) =>
  (
    await appointments(db)
      .where((eb) => eb.and(match))
      .where('slot', '>', now)
      .where('state', 'in', LIVE_APPOINTMENT_STATES)
      .execute()
  ).map(codec.fromRow);
