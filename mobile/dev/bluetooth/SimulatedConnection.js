import { encodeUint16 } from '../../domain/bluetooth/packetReader';
import {
  decodeRecordAccessPacket,
  OPCODES,
  RESPONSE_CODES,
} from '../../domain/bluetooth/recordAccessPackets';
import { waitForDelay } from '../../domain/bluetooth/waitForDelay';
import { AppError } from '../../domain/errors';

/**
 * The interface of services/bluetoothConnection.js over a simulated peripheral. `behavior` has the
 * optional `packetIntervalMs`, `disconnectAfterPacketCount`, `refusesFilters` and `omitsResponses`.
 */
export class SimulatedConnection {
  constructor(peripheral, behavior = {}) {
    this.peripheral = peripheral;
    this.behavior = behavior;
    this.listeners = new Map();
  }

  hasCharacteristic(characteristic) {
    const { controlPoint, notifiers, values } = this.peripheral;
    return [controlPoint, ...notifiers, ...values.keys()].includes(characteristic);
  }

  async readValue(characteristic) {
    return Uint8Array.from(this.peripheral.values.get(characteristic));
  }

  monitorValue(characteristic, listener) {
    this.listeners.set(characteristic, listener);
  }

  async writeValue(characteristic, bytes) {
    if (!this.listeners.has(characteristic)) {
      throw new AppError('device_disconnected', 'The control point has no subscription');
    }
    this.handleRequest(decodeRecordAccessPacket(bytes));
  }

  closeConnection() {
    const error = new AppError('device_disconnected', 'The simulated peripheral disconnected');
    for (const { onError } of this.listeners.values()) onError(error);
    this.listeners.clear();
  }

  handleRequest({ opcode, operands }) {
    const records = this.peripheral.records.filter(
      ({ position }) => !operands || position >= operands[0],
    );
    if (operands && this.behavior.refusesFilters) {
      this.sendResponse(OPCODES.response, [opcode, RESPONSE_CODES.operatorNotSupported]);
    } else if (opcode === OPCODES.reportCount) {
      this.sendResponse(OPCODES.countResponse, encodeUint16(records.length));
    } else {
      this.sendRecords(records);
    }
  }

  async sendRecords(records) {
    const { packetIntervalMs, disconnectAfterPacketCount } = this.behavior;
    const packets = records.flatMap((record) => record.packets);
    for (const [characteristic, bytes] of packets.slice(0, disconnectAfterPacketCount)) {
      if (packetIntervalMs) await waitForDelay(packetIntervalMs);
      this.sendPacket(characteristic, bytes);
    }
    if (packets.length > disconnectAfterPacketCount) this.closeConnection();
    const responseCode = records.length > 0 ? RESPONSE_CODES.success : RESPONSE_CODES.noRecords;
    this.sendResponse(OPCODES.response, [OPCODES.reportRecords, responseCode]);
  }

  sendResponse(opcode, operand) {
    if (this.behavior.omitsResponses) return;
    this.sendPacket(this.peripheral.controlPoint, [opcode, 0, ...operand]);
  }

  sendPacket(characteristic, bytes) {
    this.listeners.get(characteristic)?.onValue(Uint8Array.from(bytes));
  }
}
