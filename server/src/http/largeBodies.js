import { finished } from 'node:stream';
import { tooFast } from '../refusals.js';

const MOST_BYTES_HELD = 64 * 1024 * 1024;

/** This scope's routes get their JSON as bytes. Bodies past `smallBytes` share one budget of memory. */
export function takeLargeBodies(scope, smallBytes) {
  let held = 0;
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) =>
    done(null, bytes),
  );

  scope.addHook('onRequest', async ({ headers, routeOptions: { bodyLimit } }, reply) => {
    const size = Number(headers['content-length'] ?? bodyLimit);
    if (size < smallBytes || size > bodyLimit) return;
    if (held + size > MOST_BYTES_HELD)
      throw tooFast('Too many long trips are being sent. Try again shortly.');
    held += size;
    finished(reply.raw, () => (held -= size));
  });
}
