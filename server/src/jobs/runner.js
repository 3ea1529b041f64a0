import { randomUUID } from 'node:crypto';
import { backoffMs, MINUTE } from '@tracker/shared';
import { claimDueJobs, finishJob, postponeJob } from '../models/jobs.js';

const POLL_MS = 500;
const AT_ONCE = 8;
const LONGEST_RETRY = 2 * MINUTE;

/** How long a job is left to its taker. A job can run twice, so each checks what is still to do. */
export const JOB_LEASE = MINUTE;

/** Runs the due jobs that `handlers` names, overdue ones included, until stopped. */
export function startJobRunner(context, handlers) {
  const { db, log, clock } = context;
  const running = new Set();
  let polling = null;
  let isStopped = false;

  async function run(job) {
    try {
      await handlers[job.kind](context, job.payload);
      await finishJob(db, job);
    } catch (error) {
      log.warn({ err: error, job: job.kind }, 'A job failed and will be tried again');
      await postponeJob(db, job, Date.now() + Math.round(backoffMs(job.failures, LONGEST_RETRY)));
    }
  }

  async function claim() {
    await clock.settle();
    const now = Date.now();
    const limit = AT_ONCE - running.size;
    const jobs = await claimDueJobs(db, {
      kinds: Object.keys(handlers),
      now,
      until: now + JOB_LEASE,
      claim: randomUUID(),
      limit,
    });
    for (const job of jobs) {
      const done = run(job)
        .catch(report)
        .finally(() => {
          running.delete(done);
          setImmediate(poll);
        });
      running.add(done);
    }
  }

  const report = (error) => log.error({ err: error }, 'Jobs could not reach the database');

  function poll() {
    if (isStopped || running.size === AT_ONCE) return;
    polling ??= claim()
      .catch(report)
      .finally(() => (polling = null));
  }

  const timer = setInterval(poll, POLL_MS);
  poll();
  return {
    /** Looks now, and not at the next poll. */
    wake: poll,
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await polling;
      await Promise.all(running);
    },
  };
}
