import { parentPort, workerData as sqliteFile } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const INTERVAL_MS = 200;

const database = new Sqlite(sqliteFile, { fileMustExist: true });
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
