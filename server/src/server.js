import { LIMITS } from '@tracker/shared';
import Fastify from 'fastify';
import { createHub } from './channels/hub.js';
import { openRelay } from './channels/relay.js';
import { openDatabase } from './db/connect.js';
import { createTransactor } from './db/transactions.js';
import { loggerOptions } from './http/logging.js';
import { startJobs } from './jobs/index.js';
import { createMailer } from './mailers/transport.js';
import { addRoutes } from './routes.js';
import { createAuthenticator } from './services/sessions.js';
import { createVinDecoder } from './vin/decoder.js';

/** Starts the whole server. `print` shows a line to whoever runs it. */
export async function startServer(settings, { print = console.log, logStream, extend } = {}) {
  const config = { ...settings };
  const app = Fastify({
    logger: loggerOptions(config.logLevel, logStream),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    // One hop: any earlier address in X-Forwarded-For is the caller's own claim.
    trustProxy: config.trustProxy && ((address, hop) => hop === 0),
  });

  const db = await openDatabase(config);
  const hub = createHub();
  const relay = await openRelay(config, hub);
  const context = {
    startedAt: Date.now(),
    config,
    db,
    hub,
    relay,
    print,
    log: app.log,
    mailer: createMailer(config),
    vins: createVinDecoder(config, app.log),
    transact: createTransactor(db, relay),
    authenticate: createAuthenticator(db),
  };

  let stopJobs;
  async function close() {
    hub.dropAll();
    await app.close();
    await stopJobs?.();
    await context.vins.close();
    await relay.close();
    await db.destroy();
  }

  try {
    await addRoutes(app, context, extend);
    const url = await app.listen({ port: config.port, host: config.host });
    config.publicUrl ??= url;
    stopJobs = await startJobs(context);
    return { url, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
