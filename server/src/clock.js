import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@tracker/shared';

// The rules ride out anything smaller by themselves.
const SMALLEST_STEP = MINUTE;
// A machine with no clock battery starts years behind, until the network sets it.
const UNSET_CLOCK = 7 * DAY;
const JUMPS_REMEMBERED = 30;

const skewNow = () => Date.now() - performance.now();

/**
 * Notices when the machine's clock is set back, by comparing it with one that cannot be.
 * `onStepBack({byMs, wrongFrom})` then mends what is stored: the times written from `wrongFrom` on
 * are `byMs` too late. A jump forward counts as time that has passed, as it has after a sleep.
 * `lastRun` is what a server on this database last noted: the time `at`, and its `jumps`.
 */
export function watchClock(lastRun, onStepBack) {
  const serverId = randomUUID();
  const jumps = lastRun?.jumps ?? [];
  let startedAt = Date.now();
  let skew = skewNow();
  let mending = null;
  let isRunning = false;
  if (lastRun?.at - startedAt < UNSET_CLOCK) skew += lastRun.at - startedAt;

  async function mend(byMs) {
    // If it undoes an earlier jump forward, what was written before that jump is right.
    const undone = jumps.findLast((jump) => jump.byMs >= byMs - SMALLEST_STEP);
    await onStepBack({ serverId, byMs, wrongFrom: undone?.at ?? 0 });
    if (undone) undone.byMs -= byMs;
    skew -= byMs;
    if (isRunning && startedAt >= (undone?.at ?? 0)) startedAt -= byMs;
  }

  /** Settles once what is stored agrees with the clock. */
  function settle() {
    if (mending) return mending.then(settle);
    const change = Math.round(skewNow() - skew);
    if (change <= -SMALLEST_STEP) return (mending = mend(-change).finally(() => (mending = null)));
    if (change >= SMALLEST_STEP) jumps.push({ at: Date.now() - SMALLEST_STEP, byMs: change });
    jumps.splice(0, jumps.length - JUMPS_REMEMBERED);
    skew += change;
    isRunning = true;
    return undefined;
  }

  return {
    settle,
    jumps,
    /** Makes transactions wait for that, and tells each when the server started. */
    guard: (transact) => async (work) => {
      await settle();
      return transact((tx) => work(Object.assign(tx, { serverStartedAt: startedAt })));
    },
  };
}
