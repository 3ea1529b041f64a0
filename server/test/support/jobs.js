import { eventually } from './client.js';

/** Waits until every job that is due has run. */
export const runDueJobs = ({ db, clock, jobs }) =>
  eventually(async () => {
    await clock.settle();
    jobs.wake();
    const unfinished = await db
      .selectFrom('jobs')
      .select('kind')
      .where((eb) => eb('runAt', '<=', Date.now()).or('claim', 'is not', null))
      .execute();
    if (unfinished.length > 0)
      throw new Error(`Still to run: ${unfinished.map(({ kind }) => kind)}`);
  }, 30_000);
