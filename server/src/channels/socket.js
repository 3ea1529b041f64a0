import { HEARTBEAT_MS, LIMITS, SECOND, SILENCE_LIMIT_MS } from '@tracker/shared';
import { tokenOf } from '../http/authentication.js';
import { unconfirmedAlerts } from '../services/delivery/phonePath.js';
import { chatChannel } from './chat.js';
import { sendText } from './hub.js';

const TRY_AGAIN_LATER = 1013;

export function socketChannel(app, context) {
  const { db, hub, relay, authenticate } = context;

  app.get('/socket', { websocket: true }, async (socket, request) => {
    if (!relay.isListening()) return socket.close(TRY_AGAIN_LATER);
    const { session } = request;
    const send = (type, data, marks) => sendText(socket, JSON.stringify({ type, data, ...marks }));
    hub.add(session, socket);
    limitFrames(socket);
    keepAlive(socket, () => send('heartbeat', {}));
    hearFrames(socket, { 'chat.send': chatChannel(context, session.userId, send) });

    // A sign-out between the handshake and joining the hub would have missed this socket.
    await authenticate(tokenOf(request));
    const alerts = await unconfirmedAlerts(db, [session.id]);
    alerts(session.id).forEach((alert, i, all) =>
      send('alert', alert, { hasMore: i < all.length - 1 }),
    );
  });
}

// Pings count too, since each is answered whether or not the client reads.
function limitFrames(socket) {
  let [count, since] = [0, performance.now()];
  function countFrame() {
    if (performance.now() - since > 10 * SECOND) [count, since] = [0, performance.now()];
    if (++count > LIMITS.socketFramesIn10s) socket.terminate();
  }
  for (const event of ['message', 'ping', 'pong']) socket.on(event, countFrame);
}

/** Hands each frame's data to the handler of its type. What is not a known frame is passed over. */
function hearFrames(socket, handlers) {
  socket.on('message', (bytes) => {
    if (socket.readyState !== socket.OPEN) return;
    const frame = parseFrame(bytes);
    if (typeof frame?.type === 'string' && Object.hasOwn(handlers, frame.type))
      handlers[frame.type](frame.data);
  });
}

function parseFrame(bytes) {
  try {
    return JSON.parse(bytes);
  } catch {
    return null;
  }
}

function keepAlive(socket, sendHeartbeat) {
  let heardAt = performance.now();
  const hear = () => (heardAt = performance.now());
  // Android stops an app's timers in the background, but its socket still answers pings.
  socket.on('message', hear).on('pong', hear);
  const timer = setInterval(() => {
    if (performance.now() - heardAt > SILENCE_LIMIT_MS) return socket.terminate();
    sendHeartbeat();
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('close', () => clearInterval(timer));
}
