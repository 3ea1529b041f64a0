import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { signIn } from '../../../server/test/support/client';
import { emptyStorage } from '../../../server/test/support/database';
import { spawnServer } from '../../../server/test/support/process';
import { skipTime } from '../../../server/test/support/skippableClock';

/** The real server in its own process, behind a link that can lose its signal, on a clock shared with the app. */
export function useWorld(args) {
  const world = { hasSignal: true };
  const open = new Set();
  let storage;

  const link = createServer((near) => {
    if (world.impostor)
      return near.on('error', () => near.destroy()).once('data', () => near.end(world.impostor));
    if (!world.hasSignal) return near.destroy();
    const far = connect(new URL(world.url).port, '127.0.0.1');
    open.add(near);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ])
      from
        .on('error', () => to.destroy())
        .on('close', () => to.destroy())
        .pipe(to);
  });

  beforeAll(async () => {
    storage = await emptyStorage();
    const server = await spawnServer(storage.settings, args);
    await once(link.listen(0, '127.0.0.1'), 'listening');
    Object.assign(world, server, {
      settings: storage.settings,
      phoneUrl: `http://127.0.0.1:${link.address().port}`,
      signIn: (name, email) => signIn(world, name, email),
      async pass(ms) {
        await server.skipTime(ms);
        skipTime(ms);
      },
      /** With no signal, an `impostor` is what something else answers in the server's place. */
      setSignal(hasSignal, impostor) {
        Object.assign(world, { hasSignal, impostor });
        if (!hasSignal) open.forEach((socket) => socket.destroy());
      },
    });
  });
  beforeEach(() => world.setSignal(true));
  afterAll(async () => {
    world.setSignal(false);
    link.close();
    await world.stop();
    await storage.remove();
  });
  return world;
}
