import { findVehicles, lockVehicle } from '../../models/vehicles.js';
import { notFound } from '../../refusals.js';

// Reminders and records are the owner's alone, also of a car that is shared.

/** Gives what `find` finds as `item`, with its `vehicle`, if that is the user's. */
export async function readUpkeep(db, userId, noun, find) {
  const item = await find();
  const [vehicle] = item ? await findVehicles(db, [item.vehicleId]) : [];
  if (vehicle?.ownerId !== userId) throw notFound(noun);
  return { item, vehicle };
}

export async function lockUpkeep(db, userId, noun, find) {
  await lockVehicle(db, (await readUpkeep(db, userId, noun, find)).vehicle.id);
  return readUpkeep(db, userId, noun, find);
}
