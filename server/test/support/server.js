import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { readConfig } from '../../src/config.js';
import { startServer } from '../../src/server.js';
import { startSession } from '../../src/services/accounts/sessions.js';
import { createClient, signIn } from './client.js';
import { emptyStorage } from './database.js';
import { runDueJobs } from './jobs.js';

export { skipTime } from './skippableClock.js';

/** A real server on an empty database, for the length of a test file. */
export function useServer(moreSettings = () => ({})) {
  const server = { printed: [], logged: [], routes: [] };
  const logStream = { write: (line) => server.logged.push(line) };

  server.startAnother = (settings) =>
    startServer(readConfig({ ...server.storage.settings, ...settings }), {
      print: (line) => server.printed.push(line),
      logStream,
      extend: (app) =>
        app.addHook('onRoute', ({ method, url }) => void server.routes.push({ method, url })),
    });
  server.start = async () => Object.assign(server, await server.startAnother(await moreSettings()));
  server.signIn = (...args) => signIn(server, ...args);

  /** Signs in with no code, which a server with real mail does not print. */
  server.enter = async (displayName = 'Dana') => {
    const { token, user } = await server.context.transact((tx) =>
      startSession(tx, `${randomUUID()}@example.com`),
    );
    const client = Object.assign(createClient(server, token), { id: user.id, email: user.email });
    await client.patch('/account', { displayName });
    return client;
  };

  server.settle = () => runDueJobs(server.context);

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
