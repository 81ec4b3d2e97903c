import { hasBit, PacketReader } from './packetReader';
import { MINUTE_MS } from '../time';

const RECORD_FLAGS = { trend: 0, quality: 1, warning: 5, calibration: 6, status: 7 };
const CRC_FEATURE_BIT = 12;
const UNKNOWN_TIME_ZONE = -128;
const UNKNOWN_DST_OFFSET = 255;
const QUARTER_HOUR_MINUTES = 15;

function decodeRecord(bytes, isCrcRequired) {
  const reader = new PacketReader(bytes);
  reader.readUint8(); // The record's size.
  const flags = reader.readUint8();
  const hasFlag = (name) => hasBit(flags, RECORD_FLAGS[name]);
  const readOctet = (name) => (hasFlag(name) ? reader.readUint8() : 0);
  return {
    glucoseMgdl: reader.readSfloat(),
    timeOffsetMinutes: reader.readUint16(),
    status: readOctet('status') | (readOctet('calibration') << 8) | (readOctet('warning') << 16),
    trendMgdlPerMinute: hasFlag('trend') ? reader.readSfloat() : null,
    qualityPercent: hasFlag('quality') ? reader.readSfloat() : null,
    hasCrc: reader.verifyCrc(isCrcRequired),
  };
}

/** Decodes the records of a CGM Measurement (2AA7), each of which starts with its size. */
export function decodeCgmMeasurement(bytes, isCrcRequired) {
  const records = [];
  for (let offset = 0; offset < bytes.length; offset += bytes[offset]) {
    records.push(decodeRecord(bytes.slice(offset, offset + bytes[offset]), isCrcRequired));
  }
  return records;
}

/** Decodes CGM Feature (2AA8). */
export function decodeCgmFeature(bytes) {
  const reader = new PacketReader(bytes);
  const features = reader.readUint24();
  const [sampleType, sampleLocation] = reader.readNibbles();
  const isCrcRequired = hasBit(features, CRC_FEATURE_BIT);
  if (isCrcRequired) reader.verifyCrc(isCrcRequired);
  return { features, sampleType, sampleLocation, isCrcRequired };
}

/** Decodes CGM Status (2AA9). */
export function decodeCgmStatus(bytes, isCrcRequired) {
  const reader = new PacketReader(bytes);
  const fields = { timeOffsetMinutes: reader.readUint16(), status: reader.readUint24() };
  reader.verifyCrc(isCrcRequired);
  return fields;
}

/** Decodes CGM Session Start Time (2AAA). `startTimeMs` is null if any part is unknown. */
export function decodeCgmStartTime(bytes, isCrcRequired) {
  const reader = new PacketReader(bytes);
  const startClockMs = reader.readClockMs();
  const timeZone = reader.readInt8();
  const dstOffset = reader.readUint8();
  reader.verifyCrc(isCrcRequired);
  const timeZoneMinutes = timeZone === UNKNOWN_TIME_ZONE ? null : timeZone * QUARTER_HOUR_MINUTES;
  const dstMinutes = dstOffset === UNKNOWN_DST_OFFSET ? null : dstOffset * QUARTER_HOUR_MINUTES;
  const isKnown = ![startClockMs, timeZoneMinutes, dstMinutes].includes(null);
  const startTimeMs = isKnown ? startClockMs - (timeZoneMinutes + dstMinutes) * MINUTE_MS : null;
  return { startClockMs, timeZoneMinutes, dstMinutes, startTimeMs };
}
