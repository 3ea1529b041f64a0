const POLL_MS = 500;

/**
 * Keeps taking work from the database until stopped. `take(running)` claims what there is room
 * for beside the items that are running, and `run(item)` does one.
 */
export function startPolling({ log, clock }, { take, run }) {
  const running = new Map();
  let polling = null;
  let isStopped = false;
  let isWanted = false;

  const report = (error) => log.error({ err: error }, 'Jobs could not reach the database');

  async function takeAndRun() {
    await clock.settle();
    for (const item of await take([...running.keys()])) {
      const done = run(item)
        .catch(report)
        .finally(() => {
          running.delete(item);
          setImmediate(poll);
        });
      running.set(item, done);
    }
  }

  function poll() {
    isWanted = Boolean(polling);
    if (isStopped || polling) return;
    polling = takeAndRun()
      .catch(report)
      .finally(() => {
        polling = null;
        if (isWanted) setImmediate(poll);
      });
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
      await Promise.all(running.values());
    },
  };
}
