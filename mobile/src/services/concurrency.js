/**
 * Runs `work` once at a time. Calls made during a run share one more run after it, so the last
 * caller always gets a result that is newer than its call.
 */
export function coalesced(work) {
  let running = null;
  let next = null;
  function run() {
    if (!running) return (running = work().finally(() => (running = null)));
    const again = () => {
      next = null;
      return run();
    };
    return (next ??= running.then(again, again));
  }
  return run;
}

/** An answer that was on its way while a write landed would undo that write, so it is fetched again. */
export function writeWatch() {
  let writes = 0;
  return {
    note: () => writes++,
    async fetchAfter(fetch) {
      const before = writes;
      const answer = await fetch();
      return before === writes ? answer : this.fetchAfter(fetch);
    },
  };
}
