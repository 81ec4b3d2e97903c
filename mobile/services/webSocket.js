export const webSocket = {
  /** React Native's WebSocket takes the handshake's headers in a third argument. */
  openSocket(url, accessToken) {
    return new WebSocket(url, null, { headers: { Authorization: `Bearer ${accessToken}` } });
  },
};
