import { MINUTE } from '@tracker/shared';
import { deleteExpiredRows } from '../models/expiry.js';
import { scheduleJobs } from '../models/jobs.js';

const INTERVAL = 10 * MINUTE;
// Small steps leave the database free for requests in between.
const ROWS_A_STEP = 500;

export async function cleanUp({ db }) {
  const hasMore = await deleteExpiredRows(db, Date.now(), ROWS_A_STEP);
  await scheduleJobs(db, [{ kind: 'cleanUp', runAt: Date.now() + (hasMore ? 0 : INTERVAL) }]);
}
