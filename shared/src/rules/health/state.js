/** What the health rules remember about one vehicle. It is stored as JSON, on server and phone. */
export const newHealthState = () => ({
  // The newest reading's time, and the readings that a repeat could not be told from by time alone.
  at: null,
  applied: [],

  ignition: { on: false, at: null, lastRunningAt: null, drive: 0, offAt: null },

  voltsAt: null,
  battery: null,
  lowSpell: null,
  chargingSpell: null,
  restingDays: [],
  daysUntilFlat: null,

  codesAt: null,
  monitors: null,
  monitorsAt: null,

  openIssues: {},
  alertedAt: {},
});

/** Each part of a record is late only if a newer record has already reported that part. */
export const isOutdated = (at, newestAt) => newestAt != null && at < newestAt;
