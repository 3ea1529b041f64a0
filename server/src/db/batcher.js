import { LIMITS } from '@tracker/shared';
import { gather } from './gather.js';
import { isOutage } from './outage.js';

/**
 * Lets requests that arrive together share one transaction, and so one sync to disk.
 * `work(tx, requests)` gives one result for each request; an Error among them refuses just that one.
 */
export function createBatcher({ transact, synced }, work) {
  const waiting = [];
  let isRunning = false;

  async function run(batch) {
    try {
      const results = await transact((tx) =>
        work(
          tx,
          batch.map(({ request }) => request),
        ),
      );
      const onDisk = synced();
      batch.forEach(({ resolve, reject }, i) =>
        onDisk.then(() => (results[i] instanceof Error ? reject : resolve)(results[i]), reject),
      );
    } catch (error) {
      if (batch.length === 1 || isOutage(error)) batch.forEach(({ reject }) => reject(error));
      // One caller's bad luck must not become another's.
      else for (const entry of batch) await run([entry]);
    }
  }

  function takeBatch() {
    let size = 0;
    const overflow = waiting.findIndex(({ request }, i) => {
      size += Math.max(1, request.items.length);
      return i > 0 && size > LIMITS.batchItems;
    });
    return waiting.splice(0, overflow < 0 ? waiting.length : overflow);
  }

  async function drain() {
    isRunning = true;
    while (waiting.length > 0) {
      await gather(() => waiting.length);
      await run(takeBatch());
    }
    isRunning = false;
  }

  return (request) =>
    new Promise((resolve, reject) => {
      waiting.push({ request, resolve, reject });
      if (!isRunning) drain();
    });
}
