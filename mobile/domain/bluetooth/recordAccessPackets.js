// Packets of the Record Access Control Point (2A52).
import { encodeUint16, PacketReader } from './packetReader';

export const OPCODES = { reportRecords: 1, reportCount: 4, countResponse: 5, response: 6 };
export const RESPONSE_CODES = { success: 1, operatorNotSupported: 4, noRecords: 6 };
const OPERATORS = { all: 1, atLeast: 3 };
// A meter's sequence number, or a CGM's time offset.
const POSITION_FILTER_TYPE = 1;

/** Encodes a request for the records from `firstPosition`, or for all if that is undefined. */
export function encodeRecordRequest(opcode, firstPosition) {
  if (firstPosition === undefined) return [opcode, OPERATORS.all];
  return [opcode, OPERATORS.atLeast, POSITION_FILTER_TYPE, ...encodeUint16(firstPosition)];
}

export function decodeRecordAccessPacket(bytes) {
  const reader = new PacketReader(bytes);
  const header = { opcode: reader.readUint8(), operator: reader.readUint8() };
  if (header.opcode === OPCODES.countResponse) {
    return { ...header, recordCount: reader.readUint16() };
  }
  if (header.opcode === OPCODES.response) {
    return { ...header, requestOpcode: reader.readUint8(), responseCode: reader.readUint8() };
  }
  if (!reader.hasRemainingBytes()) return header;
  const filterType = reader.readUint8();
  const operands = [];
  while (reader.hasRemainingBytes()) operands.push(reader.readUint16());
  return { ...header, filterType, operands };
}
