import { MINUTE } from '@tracker/shared';
import Tinypool from 'tinypool';
import { tooFast } from '../refusals.js';

const MOST_WAITING = 50;
// A task that needs more ends the worker, and not the server.
const HEAP_MB = 192;

/** Runs a module's exports off the main thread. The worker ends when idle, to free its memory. */
export function createWorker(moduleUrl, log) {
  const pool = new Tinypool({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  pool.on('error', (error) => log.error({ err: error }, 'A worker failed'));

  return {
    async run(name, input) {
      if (pool.queueSize >= MOST_WAITING) throw tooFast('The server is busy. Try again shortly.');
      return pool.run(input, { name, signal: AbortSignal.timeout(MINUTE) });
    },
    close: () => pool.destroy(),
  };
}
