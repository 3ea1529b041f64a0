import { MINUTE } from '@tracker/shared';
import Tinypool from 'tinypool';
import { tooFast } from '../refusals.js';

const MOST_WAITING = 20;

/** Decoding takes a fifth of a second, so it runs in a worker, which ends when idle to free its memory. */
export function createVinDecoder({ dataDir }, log) {
  const pool = new Tinypool({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE,
    execArgv: [],
  });
  pool.on('error', (error) => log.error({ err: error }, 'The VIN decoder failed'));

  return {
    /** Gives `{year, make, model, engine}`, or null. */
    async decode(vin) {
      if (pool.queueSize >= MOST_WAITING)
        throw tooFast('Too many VINs are being looked up. Try again shortly.');
      return pool.run({ vin, dataDir }, { signal: AbortSignal.timeout(MINUTE) });
    },
    close: () => pool.destroy(),
  };
}
