import { setImmediate as yieldTurn } from 'node:timers/promises';
import { deleteMatchingRows, detachTrips } from '../models/bulkRemoval.js';
import { deleteTrips } from '../models/trips.js';
import { lockUser } from '../models/users.js';

// Left to the cascade, years of rows would hold up every other request. These go first, in small steps.

const ROWS_A_STEP = 500;
// A trip's route is large.
const TRIPS_A_STEP = 100;

async function inSteps(size, deleteSome) {
  while ((await deleteSome(size)) === size) await yieldTurn();
}

async function removeBulk({ db, transact }, rowsByTable, tripMatch) {
  for (const [table, match] of Object.entries(rowsByTable))
    await inSteps(ROWS_A_STEP, (size) => deleteMatchingRows(db, table, match, size));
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
  // What is left is other drivers', and stays.
  await inSteps(ROWS_A_STEP, (size) => detachTrips(context.db, vehicleId, size));
}

export const removeBulkOfUser = (context, userId) =>
  removeBulk(context, { pings: { userId }, alerts: { userId } }, { userId });
