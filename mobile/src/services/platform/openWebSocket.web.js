// A browser cannot set a header on a socket, and a token must stay out of the URL.
export const openWebSocket = (url, token) => new WebSocket(url, ['bearer', token]);
