import { setImmediate as yieldTurn } from 'node:timers/promises';

// Each is `[table, rows a step]`. A trip's route is large, so few go at a time.
const BULK_OF = {
  vehicleId: [
    ['readings', 500],
    ['chats', 500],
  ],
  userId: [
    ['trips', 20],
    ['pings', 500],
    ['alerts', 500],
  ],
};

/**
 * Deletes the many rows of a `vehicleId` or a `userId` in small steps. Left to the cascade, years
 * of them would hold up every other request.
 */
export async function deleteBulkOf(db, column, id) {
  for (const [table, size] of BULK_OF[column])
    await deleteInSteps(db, table, { [column]: id }, size);
}

export const deleteTripsInSteps = (db, userId, vehicleId) =>
  deleteInSteps(db, 'trips', { userId, vehicleId }, 20);

async function deleteInSteps(db, table, match, size) {
  const matching = (eb) => eb.and(match);
  for (let deleted = size; deleted === size; await yieldTurn()) {
    const step = db.selectFrom(table).select('id').where(matching).limit(size);
    const result = await db
      .deleteFrom(table)
      .where(matching)
      .where('id', 'in', step)
      .executeTakeFirst();
    deleted = Number(result.numDeletedRows);
  }
}
