import { keepSocketOpen, socketUrl } from '@tracker/shared';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { onNetworkChange } from '../platform/network';
import { openWebSocket } from '../platform/openWebSocket';
import { unattended } from '../unattended';

/**
 * The account's socket, and whether the server can be reached. `on` hears frames by their type,
 * `open` each time the socket connects, when whatever was missed should be fetched, and `close`.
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

  /** The screens start the socket. A background task has no use for one. */
  async function start() {
    const token = await account.readToken();
    if (socket || isClosed) return;
    socket = keepSocketOpen({
      connect: () => openWebSocket(socketUrl(account.serverUrl, '/socket'), token),
      onFrame: ({ type, data }) => emit(type, data),
      onStatus,
    });
    // A socket does not survive a change of network, but it can take a minute to notice.
    stopListening = onNetworkChange(socket.restart);
  }

  // Starting fails if iOS launched the app before the first unlock, so waking makes up for it.
  const wake = () => (socket ? socket.wake() : unattended(start()));

  function close() {
    isClosed = true;
    stopListening?.();
    socket?.close();
    socket = null;
    all.clear();
  }

  const send = (type, data) => Boolean(socket?.send(type, data));

  return { state, send, on, off, setReachable, start, close, wake };
}
