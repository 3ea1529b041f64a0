const KEYS_OF_EXPIRING_TABLES = {
  pings: ['userId', 'id'],
  readings: ['id'],
  zoneEvents: ['id'],
  journeys: ['id'],
  alerts: ['id'],
  sosCalls: ['id'],
  sessions: ['id'],
  signInCodes: ['email'],
  attempts: ['key'],
};

/** Deletes up to `limit` expired rows of each table. Gives whether any table may have more. */
export async function deleteExpiredRows(db, now, limit) {
  let hasMore = false;
  for (const [table, key] of Object.entries(KEYS_OF_EXPIRING_TABLES)) {
    const expired = db.selectFrom(table).select(key).where('expiresAt', '<=', now).limit(limit);
    const { numDeletedRows } = await db
      .deleteFrom(table)
      .where(({ eb, refTuple }) => eb(refTuple(...key), 'in', expired))
      .executeTakeFirst();
    hasMore ||= Number(numDeletedRows) === limit;
  }
  return hasMore;
}
