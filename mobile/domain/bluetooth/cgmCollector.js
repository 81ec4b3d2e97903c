import {
  decodeCgmFeature,
  decodeCgmMeasurement,
  decodeCgmStartTime,
  decodeCgmStatus,
} from './cgmPackets';
import { interpretCgmRecord } from './interpretation';
import { hasBit } from './packetReader';
import { CHARACTERISTICS } from './uuids';
import { AppError } from '../errors';
import { MINUTE_MS } from '../time';

const SESSION_STOPPED_BIT = 0;

async function readSessionStart(connection, isCrcRequired) {
  const statusBytes = await connection.readValue(CHARACTERISTICS.cgmStatus);
  const { status, timeOffsetMinutes } = decodeCgmStatus(statusBytes, isCrcRequired);
  const startBytes = await connection.readValue(CHARACTERISTICS.cgmStartTime);
  const reportedStart = decodeCgmStartTime(startBytes, isCrcRequired);
  // A running sensor's age gives its start, whatever its clock and time zone were set to.
  const startTimeMs = hasBit(status, SESSION_STOPPED_BIT)
    ? reportedStart.startTimeMs
    : Date.now() - timeOffsetMinutes * MINUTE_MS;
  if (startTimeMs === null || reportedStart.startClockMs === null) {
    throw new AppError('sensor_start_unknown', 'CGM Session Start Time is unknown');
  }
  return { startClockMs: reportedStart.startClockMs, startTimeMs };
}

/** @returns {Promise<import('./recordTransfer').RecordCollector>} */
export async function createCgmCollector(connection) {
  const featureBytes = await connection.readValue(CHARACTERISTICS.cgmFeature);
  const { isCrcRequired } = decodeCgmFeature(featureBytes);
  const { startClockMs, startTimeMs } = await readSessionStart(connection, isCrcRequired);
  const records = new Map();

  function storeRecords(bytes) {
    for (const record of decodeCgmMeasurement(bytes, isCrcRequired)) {
      const position = record.timeOffsetMinutes;
      records.set(position, {
        position,
        clockMs: startClockMs + position * MINUTE_MS,
        timeMs: startTimeMs + position * MINUTE_MS,
        ...interpretCgmRecord(record),
      });
    }
  }

  return {
    controlPoint: CHARACTERISTICS.cgmRecordAccess,
    subscriptions: [{ characteristic: CHARACTERISTICS.cgmMeasurement, onPacket: storeRecords }],
    countRecords: () => records.size,
    listRecords: () => [...records.values()],
  };
}
