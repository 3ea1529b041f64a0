import { keepSocketOpen, socketUrl } from '@tracker/shared';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { onNetworkChange } from '../platform/network';
import { openWebSocket } from '../platform/openWebSocket';
import { unattended } from '../unattended';

/**
 * The account's socket, and whether the server can be reached. `on` hears frames by their type,
 * `frame` every frame whole, `open` each time the socket connects, when whatever was missed should be fetched, and `close`.
 */
export function createConnection(account) {
  const state = createStore(() => ({ isOnline: true, contactAt: null }));
  const { on, off, emit, all } = mitt();
  let socket = null;
  let stopListening = null;
  let isClosed = false;

  function setReachable(isOnline) {
    const isBack = isOnline && !state.getState().isOnline;
    state.setState({ isOnline, ...(isOnline && { contactAt: Date.now() }) });
    if (isBack) socket?.wake();
  }

  // A refused handshake looks like an outage, and only HTTP can tell them apart.
  const probe = () => unattended(account.api.account.read());

  function onStatus(isOpen) {
    if (!isOpen) {
      emit('close');
      return probe();
    }
    setReachable(true);
    emit('open');
  }

  async function start() {
    // iOS can launch the app before the first unlock, when the keychain is shut. Waking tries again.
    const token = await account.readToken().catch(() => null);
    if (!token || socket || isClosed) return;
    socket = keepSocketOpen({
      connect: () => openWebSocket(socketUrl(account.serverUrl, '/socket'), token),
      onFrame(frame) {
        emit('frame', frame);
        emit(frame.type, frame.data);
      },
      onStatus,
    });
    // A socket does not survive a change of network, but it can take a minute to notice.
    stopListening = onNetworkChange(socket.restart);
  }

  const wake = () => (socket ? socket.wake() : unattended(start()));

  /** While the location task keeps the app alive, the socket stays open with no screen. */
  const keepOpen = () => (socket ? socket.tick() : unattended(start()));
  const isOpen = () => Boolean(socket?.isAlive());

  /** For listeners that have just come: if the socket opened before them, they hear of it now. */
  const join = async () => (isOpen() ? emit('open') : wake());

  function close() {
    isClosed = true;
    stopListening?.();
    socket?.close();
    socket = null;
    all.clear();
  }

  const send = (type, data) => Boolean(socket?.send(type, data));

  return { state, send, on, off, setReachable, join, close, wake, keepOpen, isOpen };
}
