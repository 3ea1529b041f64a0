import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * Copies SQLite's log into its file from another thread. The commit that finds the log full then
 * has little left to copy, where it would otherwise stall every request. Gives a function to stop.
 */
export function startCheckpoints({ databaseUrl, sqliteFile }, log) {
  if (databaseUrl || sqliteFile === ':memory:') return async () => {};
  const worker = new Worker(new URL('checkpointWorker.js', import.meta.url), {
    workerData: sqliteFile,
    execArgv: [],
  });
  const exited = once(worker, 'exit').catch((error) =>
    log.error({ err: error }, 'Background checkpoints stopped'),
  );
  return async function stop() {
    worker.postMessage('stop');
    await exited;
  };
}
