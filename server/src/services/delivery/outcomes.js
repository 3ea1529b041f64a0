/** Tells the apps of those who get or sent these messages to fetch again how they went. */
export function announceOutcomes(tx, deliveries) {
  const userIds = deliveries.flatMap(({ userId, senderId }) => [userId, senderId]).filter(Boolean);
  if (userIds.length > 0) tx.publish(userIds, 'delivery.changed', {});
}
