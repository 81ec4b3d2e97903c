const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;

/** Doubles with each failure. The jitter spreads out the clients of a restarted server. */
function computeRetryDelayMs(failureCount) {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * A WebSocket of JSON events that reconnects with backoff. A phone that changes networks gets no
 * close event, so a silent connection is pinged, and replaced if it does not answer.
 */
export class ReconnectingSocket {
  /** `onDisconnect` is also called after each failed attempt. */
  constructor({ getAccessToken, openSocket, onConnect, onDisconnect, onEvent }) {
    this.getAccessToken = getAccessToken;
    this.openSocket = openSocket;
    this.onConnect = onConnect;
    this.onDisconnect = onDisconnect;
    this.onEvent = onEvent;
    this.socket = null;
    this.isOpen = false;
    this.attemptId = 0;
    this.failureCount = 0;
    this.timeoutId = null;
  }

  /** Connects now, replacing the current connection or a scheduled retry. */
  async connect() {
    this.disconnect();
    const { attemptId } = this;
    try {
      const accessToken = await this.getAccessToken();
      if (attemptId === this.attemptId) this.attachSocket(this.openSocket(accessToken));
    } catch {
      if (attemptId === this.attemptId) this.handleFailure();
    }
  }

  disconnect() {
    this.attemptId += 1;
    this.isOpen = false;
    clearTimeout(this.timeoutId);
    const { socket } = this;
    if (!socket) return;
    // Android ignores close() during the handshake, so the socket may still open.
    Object.assign(socket, { onopen: () => socket.close(), onmessage: null, onclose: null });
    socket.close();
    this.socket = null;
  }

  /** Sends `event` if the socket is open, and otherwise drops it. */
  sendEvent(event) {
    if (this.isOpen) this.socket.send(JSON.stringify(event));
  }

  attachSocket(socket) {
    this.socket = socket;
    this.replaceTimeout(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
    socket.onopen = () => {
      this.isOpen = true;
      this.failureCount = 0;
      this.scheduleHeartbeat();
      this.onConnect();
    };
    socket.onmessage = ({ data }) => {
      this.scheduleHeartbeat();
      this.onEvent(JSON.parse(data));
    };
    socket.onclose = () => this.handleFailure();
  }

  scheduleHeartbeat() {
    this.replaceTimeout(() => {
      this.sendEvent({ type: 'ping' });
      this.replaceTimeout(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
    }, HEARTBEAT_INTERVAL_MS);
  }

  handleFailure() {
    this.disconnect();
    this.replaceTimeout(() => this.connect(), computeRetryDelayMs(this.failureCount));
    this.failureCount += 1;
    this.onDisconnect();
  }

  replaceTimeout(callback, delayMs) {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(callback, delayMs);
  }
}
