/** What the health rules remember about one vehicle. It is stored as JSON, on server and phone. */
export const newHealthState = () => ({
  // The newest reading's time, and what was already applied at that very instant.
  at: null,
  appliedAtThatTime: [],

  ignition: { on: false, at: null, lastRunningAt: null, drive: 0, offAt: null },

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
