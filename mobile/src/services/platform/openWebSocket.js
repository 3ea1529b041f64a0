export const openWebSocket = (url, token) =>
  new WebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
