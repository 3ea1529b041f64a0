export const openWebSocket = (url, token) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
