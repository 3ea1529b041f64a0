import { signIn } from '../../../server/test/support/client';
import { emptyStorage } from '../../../server/test/support/database';
import { openLink } from '../../../server/test/support/link';
import { spawnServer } from '../../../server/test/support/process';
import { skipTime } from '../../../server/test/support/skippableClock';

/** The real server in its own process, behind a link that can lose its signal, on a clock shared with the app. */
export function useWorld(args) {
  const world = {};
  let storage, link;

  beforeAll(async () => {
    storage = await emptyStorage();
    const server = await spawnServer(storage.settings, args);
    link = await openLink(new URL(server.url).port);
    Object.assign(world, server, {
      settings: storage.settings,
      phoneUrl: `http://127.0.0.1:${link.port}`,
      signIn: (name, email) => signIn(world, name, email),
      async pass(ms) {
        await server.skipTime(ms);
        skipTime(ms);
      },
      /** With no signal, an `impostor` is what something else answers in the server's place. */
      setSignal: link.setUp,
    });
  });
  beforeEach(() => world.setSignal(true));
  afterAll(async () => {
    link.close();
    await world.stop();
    await storage.remove();
  });
  return world;
}
