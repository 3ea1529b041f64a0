import { findComingAppointments } from '../../models/appointments.js';
import { lockGroupsOf } from '../../models/groups.js';
import { findSessionsOf } from '../../models/sessions.js';
import { deleteSignInCode } from '../../models/signInCodes.js';
import { deleteUser, lockUser } from '../../models/users.js';
import { lockVehiclesOf } from '../../models/vehicles.js';
import { forgetAttempts } from './attempts.js';
import { removeBulkOfUser, removeBulkOfVehicle } from '../bulkRemoval.js';
import { withdrawAlertsAboutUser } from '../alerts/withdrawal.js';
import { removeMember } from '../family/members.js';
import { abandonSos } from '../sos/abandoning.js';
import { cancelWithShop } from '../upkeep/shopBookings.js';
import { readOwnVehicles } from '../garage/vehicleAccess.js';
import { eraseVehicle } from '../garage/vehicleRemoval.js';

/** Removes everything that is the user's, and all that others' data says of them. */
export async function removeAccount({ db, transact }, userId) {
  for (const vehicle of await readOwnVehicles(db, userId))
    await removeBulkOfVehicle({ db, transact }, vehicle);
  await removeBulkOfUser({ db, transact }, userId);

  await transact(async (tx) => {
    const user = await lockUser(tx.db, userId);
    if (!user) return;
    const groupIds = await lockGroupsOf(tx.db, [userId]);
    await lockVehiclesOf(tx.db, [userId]);
    for (const appointment of await findComingAppointments(tx.db, { userId }, tx.now))
      await cancelWithShop(tx, appointment);
    for (const { id } of await readOwnVehicles(tx.db, userId)) await eraseVehicle(tx, userId, id);
    await abandonSos(tx, user);
    for (const groupId of groupIds)
      await removeMember(tx, userId, { groupId, userId }, 'accountDeleted');

    await withdrawAlertsAboutUser(tx, userId);
    tx.endSessions((await findSessionsOf(tx.db, [userId])).map(({ id }) => id));
    await deleteSignInCode(tx.db, user.email);
    await forgetAttempts(tx.db, userId);
    await deleteUser(tx.db, userId);
  });
}
