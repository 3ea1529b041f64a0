import { backoffMs } from './backoff.js';

export const HEARTBEAT_MS = 25_000;
export const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;
const LONGEST_RETRY_MS = 30_000;

export const socketUrl = (serverUrl, path) => serverUrl.replace(/^http/, 'ws') + path;

/**
 * A socket that keeps itself open. `connect()` makes the platform's WebSocket, and
 * `onStatus(isOpen)` hears of each opening and each failure.
 */
export function keepSocketOpen({ connect, onFrame, onStatus }) {
  let socket = null;
  let failures = 0;
  let heardAt, heartbeatTimer, retryTimer;

  function open() {
    release();
    socket = connect();
    heardAt = Date.now();
    heartbeatTimer = setInterval(beat, HEARTBEAT_MS);
    socket.onopen = () => {
      failures = 0;
      onStatus(true);
    };
    socket.onmessage = ({ data }) => {
      heardAt = Date.now();
      onFrame(JSON.parse(data));
    };
    socket.onclose = retry;
    // A close always follows, and that is where the retry starts.
    socket.onerror = () => {};
  }

  const isAlive = () => socket?.readyState === 1 && Date.now() - heardAt < SILENCE_LIMIT_MS;

  function beat() {
    if (isAlive()) socket.send(JSON.stringify({ type: 'heartbeat' }));
    else retry();
  }

  function retry() {
    release();
    retryTimer = setTimeout(open, backoffMs(failures++, LONGEST_RETRY_MS));
    onStatus(false);
  }

  function release() {
    clearInterval(heartbeatTimer);
    clearTimeout(retryTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  open();
  return {
    /** Skips the backoff, as when the app returns to the foreground or the network comes back. */
    wake() {
      if (!isAlive() && socket?.readyState !== 0) open();
    },
    /** Gives whether the socket was open to take it. */
    send(type, data) {
      if (isAlive()) socket.send(JSON.stringify({ type, data }));
      return isAlive();
    },
    restart: open,
    close: release,
  };
}
