import { setImmediate as yieldTurn } from 'node:timers/promises';
import { deleteSomeRows, detachOthersTrips } from '../models/bulkRemoval.js';
import { deleteTrips } from '../models/trips.js';
import { lockUser } from '../models/users.js';

// Left to the cascade, years of rows would hold up every other request. These go first, in small steps.

const ROWS_A_STEP = 500;
// A trip's route is large.
const TRIPS_A_STEP = 25;

async function inSteps(size, deleteSome) {
  while ((await deleteSome(size)) === size) await yieldTurn();
}

async function removeBulk({ db, transact }, rowsByTable, tripMatch) {
  for (const [table, match] of Object.entries(rowsByTable))
    await inSteps(ROWS_A_STEP, (size) => deleteSomeRows(db, table, match, size));
  await inSteps(TRIPS_A_STEP, (size) =>
    transact(async (tx) => {
      await lockUser(tx.db, tripMatch.userId);
      return deleteTrips(tx.db, tripMatch, size);
    }),
  );
}

export async function removeBulkOfVehicle(context, { id: vehicleId, ownerId: userId }) {
  await removeBulk(
    context,
    { readings: { vehicleId }, chats: { vehicleId } },
    { userId, vehicleId },
  );
  await inSteps(ROWS_A_STEP, (size) => detachOthersTrips(context.db, vehicleId, userId, size));
}

export const removeBulkOfUser = (context, userId) =>
  removeBulk(context, { pings: { userId }, alerts: { userId } }, { userId });
