import { HEARTBEAT_MS, SILENCE_LIMIT_MS } from '@tracker/shared';
import { unconfirmedAlerts } from '../services/alerts.js';
import { tokenOf } from '../http/authentication.js';
import { sendText } from './hub.js';

const TRY_AGAIN_LATER = 1013;

export function socketChannel(app, { db, hub, relay, authenticate }) {
  app.get('/socket', { websocket: true }, async (socket, request) => {
    if (!relay.isListening()) return socket.close(TRY_AGAIN_LATER);
    const { session } = request;
    const send = (type, data) => sendText(socket, JSON.stringify({ type, data }));
    hub.add(session, socket);
    keepAlive(socket, () => send('heartbeat', {}));

    // A sign-out between the handshake and joining the hub would have missed this socket.
    await authenticate(tokenOf(request));
    const alerts = await unconfirmedAlerts(db, [session.id]);
    alerts(session.id).forEach((alert) => send('alert', alert));
  });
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
