import { PacketError } from './packetReader';
import { decodeRecordAccessPacket, encodeRecordRequest, OPCODES } from './recordAccessPackets';

const IDLE_TIMEOUT_MS = 6000;

/** Sends one request at a time to a connection's Record Access Control Point. */
export class RecordAccessSession {
  constructor(connection, controlPoint) {
    this.connection = connection;
    this.controlPoint = controlPoint;
    this.malformedPacketCount = 0;
    this.connectionError = null;
    this.pendingRequest = null;
    this.idleTimeoutId = null;
  }

  /** Subscribes to the record characteristics and then the control point, as meters expect. */
  startSubscriptions(subscriptions) {
    const controlPointSubscription = {
      characteristic: this.controlPoint,
      onPacket: (bytes) => this.handleResponse(decodeRecordAccessPacket(bytes)),
    };
    for (const { characteristic, onPacket } of [...subscriptions, controlPointSubscription]) {
      this.connection.monitorValue(characteristic, {
        onValue: (bytes) => this.handlePacket(bytes, onPacket),
        onError: (error) => {
          this.connectionError ??= error;
          this.pendingRequest?.reject(error);
        },
      });
    }
  }

  /** Resolves to the decoded response, or to null once the device has been idle for too long. */
  async sendRequest(opcode, firstPosition) {
    if (this.connectionError) throw this.connectionError;
    try {
      return await new Promise((resolve, reject) => {
        this.pendingRequest = { opcode, resolve, reject };
        // The write can wait for the user to type a passkey, which is not idle time.
        this.connection
          .writeValue(this.controlPoint, encodeRecordRequest(opcode, firstPosition))
          .then(() => this.restartIdleTimeout(), reject);
      });
    } finally {
      this.pendingRequest = null;
      clearTimeout(this.idleTimeoutId);
    }
  }

  handlePacket(bytes, onPacket) {
    this.restartIdleTimeout();
    try {
      onPacket(bytes);
    } catch (error) {
      if (!(error instanceof PacketError)) throw error;
      this.malformedPacketCount += 1;
    }
  }

  handleResponse(response) {
    const requestOpcode =
      response.opcode === OPCODES.countResponse ? OPCODES.reportCount : response.requestOpcode;
    if (this.pendingRequest?.opcode === requestOpcode) this.pendingRequest?.resolve(response);
  }

  restartIdleTimeout() {
    clearTimeout(this.idleTimeoutId);
    if (!this.pendingRequest) return;
    this.idleTimeoutId = setTimeout(() => this.pendingRequest.resolve(null), IDLE_TIMEOUT_MS);
  }
}
