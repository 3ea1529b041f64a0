import { finished } from 'node:stream/promises';
import { tooFast } from '../refusals.js';

const MB = 1024 * 1024;
const MOST_HELD = { inAll: 64 * MB, byOneUser: 24 * MB };

/**
 * This scope's routes get their JSON as bytes. Bodies past `smallBytes` share one budget of memory.
 * Gives a wrapper for handlers, since a body is held until its handler ends, even if the client has gone.
 */
export function takeLargeBodies(scope, smallBytes) {
  const holds = new Map();
  const heldBy = (isCounted) =>
    [...holds.values()].filter(isCounted).reduce((sum, { size }) => sum + size, 0);

  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) =>
    done(null, bytes),
  );

  scope.addHook('onRequest', async (request, reply) => {
    const { headers, userId, routeOptions } = request;
    const size = Number(headers['content-length'] ?? routeOptions.bodyLimit);
    if (size < smallBytes || size > routeOptions.bodyLimit) return;
    if (
      heldBy(() => true) + size > MOST_HELD.inAll ||
      heldBy((hold) => hold.userId === userId) + size > MOST_HELD.byOneUser
    )
      throw tooFast('Too many long trips are being sent. Try again shortly.');

    const hold = { userId, size, work: null };
    holds.set(request, hold);
    Promise.allSettled([finished(reply.raw)])
      .then(() => Promise.allSettled([hold.work]))
      .then(() => holds.delete(request));
  });

  return (handler) => (request, reply) => {
    const work = handler(request, reply);
    if (holds.has(request)) holds.get(request).work = work;
    return work;
  };
}
