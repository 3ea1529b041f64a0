import { eventually } from './client.js';

/** Waits until every job and mail that is due has had its turn. */
export const runDueJobs = ({ db, clock, jobs }) =>
  eventually(async () => {
    await clock.settle();
    jobs.wake();
    for (const table of ['jobs', 'deliveries']) {
      const unfinished = await db
        .selectFrom(table)
        .select('runAt')
        .where((eb) => eb('runAt', '<=', Date.now()).or('claim', 'is not', null))
        .execute();
      if (unfinished.length > 0) throw new Error(`${unfinished.length} ${table} are still to run`);
    }
  }, 30_000);
