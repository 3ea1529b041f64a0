import { signIn } from '../../../server/test/support/client';
import { emptyStorage } from '../../../server/test/support/database';
import { openLink } from '../../../server/test/support/link';
import { spawnServer } from '../../../server/test/support/process';
import { skipTime } from '../../../server/test/support/skippableClock';

/** The real server in its own process, behind a link that can lose its signal, on a clock shared with the app. */
export function useWorld(moreSettings = () => ({})) {
  const world = {};
  let storage, link, server;
  const start = async (settings) => {
    server = await spawnServer({ ...storage.settings, ...moreSettings(), ...settings });
    return Object.assign(world, server);
  };

  beforeAll(async () => {
    storage = await emptyStorage();
    await start();
    link = await openLink(new URL(server.url).port);
    Object.assign(world, {
      settings: storage.settings,
      phoneUrl: `http://127.0.0.1:${link.port}`,
      signIn: (name, email) => signIn(world, name, email),
      async pass(ms) {
        await server.skipTime(ms);
        skipTime(ms);
      },
      /** With no signal, an `impostor` is what something else answers in the server's place. */
      setSignal: link.setUp,
      setFault: link.setFault,
      async restart() {
        await server.stop();
        await start({ PORT: new URL(server.url).port, CLOCK_SKIPPED_MS: String(skipTime(0)) });
      },
    });
  });
  beforeEach(() => {
    world.setSignal(true);
    world.setFault(null);
  });
  afterAll(async () => {
    link.close();
    await world.stop();
    await storage.remove();
  });
  return world;
}
