import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { readConfig } from '../../src/config.js';
import { startServer } from '../../src/server.js';
import { eventually, signIn } from './client.js';
import { emptyStorage } from './database.js';

export { skipTime } from './skippableClock.js';

/** A real server on an empty database, for the length of a test file. */
export function useServer(moreSettings = () => ({})) {
  const server = { printed: [], logged: [] };
  const logStream = { write: (line) => server.logged.push(line) };

  server.startAnother = (settings) =>
    startServer(readConfig({ ...server.storage.settings, ...settings }), {
      print: (line) => server.printed.push(line),
      logStream,
    });
  server.start = async () => Object.assign(server, await server.startAnother(await moreSettings()));
  server.signIn = (...args) => signIn(server, ...args);

  /** Waits until every job that is due has run. */
  server.settle = () =>
    eventually(async () => {
      const jobs = await server.context.db.selectFrom('jobs').selectAll().execute();
      expect(
        jobs.filter(({ runAt, claim, failures }) => runAt <= Date.now() || (claim && !failures)),
      ).toEqual([]);
    });

  server.mailTo = async (email) => {
    const outbox = path.join(server.storage.settings.DATA_DIR, 'outbox');
    const mails = await Promise.all(
      (await readdir(outbox)).sort().map((name) => readFile(path.join(outbox, name), 'utf8')),
    );
    return mails.filter((mail) => mail.includes(`To: ${email}`) && !mail.includes('sign-in code'));
  };

  beforeAll(async () => {
    server.storage = await emptyStorage();
    await server.start();
  });
  afterAll(async () => {
    await server.close();
    await server.storage.remove();
  });
  return server;
}
