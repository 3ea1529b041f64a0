import { LIMITS } from '@tracker/shared';

// A socket that reads nothing must not grow the server's memory. It catches up on reconnecting.
const MOST_UNREAD_BYTES = 1024 * 1024;
const SIGNED_OUT = 4401;

/** The sockets that are open on this server. */
export function createHub() {
  const connectionsByUser = new Map();
  const everyConnection = () =>
    [...connectionsByUser.values()].flatMap((connections) => [...connections]);

  function add(session, socket) {
    const connection = { session, socket };
    const connections = connectionsByUser.get(session.userId) ?? new Set();
    connectionsByUser.set(session.userId, connections.add(connection));
    // The oldest are the likeliest to be dead already.
    [...connections]
      .slice(0, -LIMITS.socketsPerUser)
      .forEach((oldest) => oldest.socket.terminate());
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) connectionsByUser.delete(session.userId);
    });
  }

  function deliver({ userIds, frame, endedSessionIds }) {
    if (endedSessionIds) {
      const ended = everyConnection().filter(({ session }) => endedSessionIds.includes(session.id));
      ended.forEach(({ socket }) => socket.close(SIGNED_OUT));
      return;
    }
    let text;
    for (const userId of userIds) {
      for (const { socket } of connectionsByUser.get(userId) ?? [])
        sendText(socket, (text ??= JSON.stringify(frame)));
    }
  }

  return {
    add,
    deliver,
    dropAll: () => everyConnection().forEach(({ socket }) => socket.terminate()),
  };
}

export function sendText(socket, text) {
  if (socket.bufferedAmount > MOST_UNREAD_BYTES) socket.terminate();
  else socket.send(text);
}
