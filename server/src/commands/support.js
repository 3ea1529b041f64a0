import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/connect.js';

/** npm runs scripts from the package's folder, but a path is meant from where it was typed. */
export const typedPath = (file) => path.resolve(process.env.INIT_CWD ?? '', file);

export const readText = async (file) => new TextDecoder().decode(await readFile(typedPath(file)));

/** Keeps a server running until the process is told to stop, then lets its work finish. */
export function closeOnSignal(server) {
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (closing ??= server.close()));
}

export async function withDatabase(work) {
  const db = await openDatabase(readConfig(process.env));
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export const describeCounts = ({ users, vehicles, trips }) =>
  `everything (accounts: ${users}, vehicles: ${vehicles}, trips: ${trips})`;
