export const webSocket = {
  // A browser cannot set headers. server/dev/asgi.py converts these subprotocols into one.
  openSocket: (url, accessToken) => new WebSocket(url, ['bearer', accessToken]),
};
