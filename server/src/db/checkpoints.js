import { once } from 'node:events';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const INTERVAL_MS = 200;

/**
 * Copies SQLite's log into its file from another thread. The commit that finds the log full then
 * has little left to copy, where it would otherwise stall every request. Gives a function to stop.
 */
export function startCheckpoints({ databaseUrl, sqliteFile }, log) {
  if (databaseUrl || sqliteFile === ':memory:') return async () => {};
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { checkpointsOf: sqliteFile },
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

if (!isMainThread && workerData?.checkpointsOf) {
  const database = new Sqlite(workerData.checkpointsOf, { fileMustExist: true });
  database.pragma('synchronous = FULL');
  const timer = setInterval(() => {
    try {
      database.pragma('wal_checkpoint(PASSIVE)');
    } catch {
      // A full disk, which the requests report. The log is safe meanwhile.
    }
  }, INTERVAL_MS);
  parentPort.once('message', () => {
    clearInterval(timer);
    database.close();
  });
}
