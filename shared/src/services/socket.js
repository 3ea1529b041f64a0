import { backoffMs } from './backoff.js';

export const HEARTBEAT_MS = 25_000;
export const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;
const LONGEST_RETRY_MS = 30_000;

export const socketUrl = (serverUrl, path) => serverUrl.replace(/^http/, 'ws') + path;

/**
 * A socket that keeps itself open. `connect()` makes the platform's WebSocket, and
 * `onStatus(isOpen)` hears of each opening and each failure. Android runs no timers between
 * background tasks, so a heartbeat is answered as it comes, and `tick` does what a timer would.
 */
export function keepSocketOpen({ connect, onFrame, onStatus }) {
  let socket = null;
  let failures = 0;
  let heardAt, timer;
  let retryAt = Infinity;

  function open() {
    release();
    socket = connect();
    heardAt = Date.now();
    timer = setInterval(tick, HEARTBEAT_MS);
    socket.onopen = () => {
      failures = 0;
      onStatus(true);
    };
    socket.onmessage = ({ data }) => {
      heardAt = Date.now();
      const frame = JSON.parse(data);
      if (frame.type === 'heartbeat') send('heartbeat');
      else onFrame(frame);
    };
    socket.onclose = retry;
    // A close always follows, and that is where the retry starts.
    socket.onerror = () => {};
  }

  const isSilent = () => Date.now() - heardAt >= SILENCE_LIMIT_MS;
  const isAlive = () => socket?.readyState === 1 && !isSilent();

  function tick() {
    if (socket && isSilent()) retry();
    else if (Date.now() >= retryAt) open();
  }

  function retry() {
    release();
    const wait = backoffMs(failures++, LONGEST_RETRY_MS);
    retryAt = Date.now() + wait;
    timer = setTimeout(open, wait);
    onStatus(false);
  }

  function release() {
    clearInterval(timer);
    retryAt = Infinity;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  /** Gives whether the socket was open to take it. */
  function send(type, data) {
    if (isAlive()) socket.send(JSON.stringify({ type, data }));
    return isAlive();
  }

  open();
  return {
    /** Skips the backoff, as when the app returns to the foreground or the network comes back. */
    wake() {
      if (!isAlive() && socket?.readyState !== 0) open();
    },
    send,
    tick,
    isAlive,
    restart: open,
    close: release,
  };
}
