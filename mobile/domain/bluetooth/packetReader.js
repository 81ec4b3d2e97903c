import { AppError } from '../errors';

const SPECIAL_SFLOATS = new Map([
  [0x07fe, Infinity],
  [0x07ff, NaN],
  [0x0800, NaN], // Not at this resolution.
  [0x0801, NaN], // Reserved.
  [0x0802, -Infinity],
]);
const CRC_POLYNOMIAL = 0x8408;
// Some i-SENS firmware sends January as month 13.
const ALTERNATIVE_JANUARY = 13;

/** `reason` is invalid_length or crc_mismatch. */
export class PacketError extends AppError {
  constructor(reason, message) {
    super('device_data_invalid', message);
    this.reason = reason;
  }
}

export function hasBit(value, bitIndex) {
  return (value & (1 << bitIndex)) !== 0;
}

/** Returns the CRC-16/MCRF4XX of `bytes`. */
export function computeCrc(bytes) {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = crc & 1 ? (crc >> 1) ^ CRC_POLYNOMIAL : crc >> 1;
    }
  }
  return crc;
}

export function encodeUint16(value) {
  return [value & 0xff, (value >> 8) & 0xff];
}

function convertToSigned(value, bitCount) {
  return hasBit(value, bitCount - 1) ? value - (1 << bitCount) : value;
}

/** Reads the little-endian fields of a GATT value in order. */
export class PacketReader {
  constructor(bytes) {
    this.bytes = bytes;
    this.offset = 0;
  }

  hasRemainingBytes() {
    return this.offset < this.bytes.length;
  }

  readUint8() {
    if (!this.hasRemainingBytes()) {
      throw new PacketError('invalid_length', `Packet of ${this.bytes.length} bytes is truncated`);
    }
    this.offset += 1;
    return this.bytes[this.offset - 1];
  }

  readUint16() {
    return this.readUint8() | (this.readUint8() << 8);
  }

  readUint24() {
    return this.readUint16() | (this.readUint8() << 16);
  }

  readInt8() {
    return convertToSigned(this.readUint8(), 8);
  }

  readInt16() {
    return convertToSigned(this.readUint16(), 16);
  }

  /** Returns `[lowNibble, highNibble]`. */
  readNibbles() {
    const byte = this.readUint8();
    return [byte & 0x0f, byte >> 4];
  }

  /** Returns an IEEE 11073 16-bit float, multiplied by 10 to the power of `unitExponent`. */
  readSfloat(unitExponent = 0) {
    const word = this.readUint16();
    if (SPECIAL_SFLOATS.has(word)) return SPECIAL_SFLOATS.get(word);
    const mantissa = convertToSigned(word & 0x0fff, 12);
    const exponent = convertToSigned(word >> 12, 4) + unitExponent;
    // Negative powers of 10 are inexact: multiplying by one can turn 70 mg/dL into 69.999.
    return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
  }

  /** Returns the timestamp whose UTC fields are the device's clock, or null if it is no date. */
  readClockMs() {
    const year = this.readUint16();
    const [month, day, hour, minute, second] = Array.from({ length: 5 }, () => this.readUint8());
    const monthIndex = month === ALTERNATIVE_JANUARY ? 0 : month - 1;
    const date = new Date(Date.UTC(year, monthIndex, day, hour, minute, second));
    const isValid =
      date.getUTCFullYear() === year && date.getUTCDate() === day && minute < 60 && second < 60;
    return isValid ? date.getTime() : null;
  }

  /** Checks the CRC that follows the bytes read so far, and returns whether there is one. */
  verifyCrc(isRequired) {
    if (!isRequired && !this.hasRemainingBytes()) return false;
    const expectedCrc = computeCrc(this.bytes.slice(0, this.offset));
    const crc = this.readUint16();
    if (crc !== expectedCrc) {
      throw new PacketError('crc_mismatch', `crc must be ${expectedCrc}, got ${crc}`);
    }
    return true;
  }
}
