import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP link to a port of this machine. While it is cut, an `impostor` is what answers in its place. */
export async function openLink(port) {
  const open = new Set();
  let [isUp, impostor] = [true, undefined];

  const server = createServer((near) => {
    if (impostor)
      return near.on('error', () => near.destroy()).once('data', () => near.end(impostor));
    if (!isUp) return near.destroy();
    const far = connect(port, '127.0.0.1');
    open.add(near).add(far);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ])
      from
        .on('error', () => to.destroy())
        .on('close', () => to.destroy())
        .pipe(to);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setUp(isNowUp, answer) {
    [isUp, impostor] = [isNowUp, answer];
    if (!isUp) open.forEach((socket) => socket.destroy());
  }
  return {
    port: server.address().port,
    setUp,
    /** What is open stays open, and carries nothing. */
    freeze: () => open.forEach((socket) => socket.unpipe().pause()),
    close() {
      setUp(false);
      server.close();
    },
  };
}
