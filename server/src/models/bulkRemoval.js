/** Deletes at most `limit` of the rows whose columns `match`, and gives how many that was. */
export async function deleteSomeRows(db, table, match, limit) {
  const matching = (eb) => eb.and(match);
  const chosen = db.selectFrom(table).select('id').where(matching).limit(limit);
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where(matching)
    .where('id', 'in', chosen)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

export async function detachOthersTrips(db, vehicleId, ownerId, limit) {
  const chosen = db
    .selectFrom('trips')
    .select('id')
    .where('vehicleId', '=', vehicleId)
    .where('userId', '!=', ownerId)
    .limit(limit);
  const { numUpdatedRows } = await db
    .updateTable('trips')
    .set({ vehicleId: null })
    .where('id', 'in', chosen)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
