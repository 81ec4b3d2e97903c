import NativeWebSocketModule from 'react-native/Libraries/WebSocket/NativeWebSocketModule';
import NativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';

import { webSocket } from './webSocket';

test('passes the bearer token to the native module as a handshake header', () => {
  global.WebSocket = NativeWebSocket;

  webSocket.openSocket('ws://localhost/events', 'token');

  expect(NativeWebSocketModule.connect).toHaveBeenCalledWith(
    'ws://localhost/events',
    null,
    { headers: { Authorization: 'Bearer token' } },
    expect.any(Number),
  );
});
