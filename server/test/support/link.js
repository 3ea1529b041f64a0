import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Transform } from 'node:stream';

const errorAnswer = (status) =>
  `HTTP/1.1 ${status} Fault\r\nX-Family-Tracker: 1\r\nConnection: close\r\nContent-Length: 2\r\n\r\n{}`;

/** A TCP link to a port of this machine. While it is cut, an `impostor` is what answers in its place. */
export async function openLink(port) {
  const open = new Set();
  let [isUp, impostor] = [true, undefined];
  let fault = null;

  const server = createServer((near) => {
    if (impostor)
      return near.on('error', () => near.destroy()).once('data', () => near.end(impostor));
    if (!isUp) return near.destroy();
    const far = connect(port, '127.0.0.1');
    open.add(near).add(far);
    let isFaulted = false;
    const filter = new Transform({
      transform(bytes, encoding, done) {
        const isHit = !isFaulted && fault?.request.test(bytes.toString('latin1', 0, 100));
        if (isHit && fault.status) near.end(errorAnswer(fault.status));
        isFaulted ||= isHit;
        done(null, isFaulted ? undefined : bytes);
      },
    });
    near.pipe(filter).pipe(far).pipe(near);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ])
      from.on('error', () => to.destroy()).on('close', () => to.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setUp(isNowUp, answer) {
    [isUp, impostor] = [isNowUp, answer];
    if (!isUp) open.forEach((socket) => socket.destroy());
  }
  return {
    port: server.address().port,
    setUp,
    /** Requests whose first line matches `request` get this `status`, or with none no answer at all. */
    setFault: (wanted) => (fault = wanted),
    /** What is open stays open, and carries nothing. */
    freeze: () => open.forEach((socket) => socket.unpipe().pause()),
    close() {
      setUp(false);
      server.close();
    },
  };
}
