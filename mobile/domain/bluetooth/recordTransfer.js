import { advanceCursor, isCursorRecord } from './cursor';
import { OPCODES, RESPONSE_CODES } from './recordAccessPackets';
import { RecordAccessSession } from './recordAccessSession';
import { waitForDelay } from './waitForDelay';
import { AppError } from '../errors';

/**
 * @typedef {object} DeviceRecord It has either the `fields` of a log entry or a `skipReason`.
 * @property {number} position A meter's sequence number, or a sensor's time offset.
 * @property {?number} clockMs The timestamp whose UTC fields are the device's own clock.
 * @property {number} [timeMs] The instant, which only a sensor provides.
 *
 * @typedef {object} RecordCollector Assembles the packets of one GATT service into records.
 * @property {string[]} controlPoint
 * @property {{ characteristic: string[], onPacket: Function }[]} subscriptions
 * @property {() => number} countRecords
 * @property {() => DeviceRecord[]} listRecords In order of arrival.
 */

// The Bluetooth library does not report when a subscription has become active.
const SUBSCRIPTION_DELAY_MS = 500;
// On Android the final response can overtake the last records.
const TRAILING_PACKET_DELAY_MS = 300;
const PROGRESS_INTERVAL_MS = 100;
const COMPLETION_CODES = [RESPONSE_CODES.success, RESPONSE_CODES.noRecords];

/** Resolves to complete, refused, or unconfirmed if records arrived without a final response. */
async function requestRecords({ session, collector, onExpectedCount }, firstPosition) {
  const countResponse = await session.sendRequest(OPCODES.reportCount, firstPosition);
  const expectedCount = countResponse?.recordCount;
  onExpectedCount(expectedCount);
  const response = await session.sendRequest(OPCODES.reportRecords, firstPosition);
  await waitForDelay(TRAILING_PACKET_DELAY_MS);
  if (response) return COMPLETION_CODES.includes(response.responseCode) ? 'complete' : 'refused';
  // Some meters send their whole memory on subscription and never respond.
  if (collector.countRecords() >= (expectedCount ?? 1)) return 'unconfirmed';
  throw new AppError('device_not_responding', 'Report Stored Records timed out');
}

/**
 * The request includes the cursor's own record. If that does not come back, the device has been
 * reset, renumbers its records or cannot filter, so all records are requested.
 */
async function requestNewRecords(transfer, cursor) {
  if (cursor) {
    const outcome = await requestRecords(transfer, cursor.position);
    const records = transfer.collector.listRecords();
    const hasCursorRecord = records.some((record) => isCursorRecord(record, cursor));
    if (outcome !== 'refused' && hasCursorRecord) return outcome;
  }
  const outcome = await requestRecords(transfer);
  if (outcome !== 'refused') return outcome;
  throw new AppError('device_not_responding', 'Report Stored Records was refused');
}

/**
 * Downloads the records from `cursor` on. Resolves to `{ records, malformedPacketCount, nextCursor,
 * error }`; after an `error`, `records` holds what had arrived.
 */
export async function transferRecords({ connection, collector, cursor, onProgress }) {
  const session = new RecordAccessSession(connection, collector.controlPoint);
  let expectedCount;
  const onExpectedCount = (count) => {
    expectedCount = count;
  };
  session.startSubscriptions(collector.subscriptions);
  const progressIntervalId = setInterval(() => {
    const receivedCount = collector.countRecords();
    if (receivedCount > 0) onProgress({ receivedCount, expectedCount });
  }, PROGRESS_INTERVAL_MS);
  await waitForDelay(SUBSCRIPTION_DELAY_MS);

  let isComplete = false;
  let error = null;
  try {
    const outcome = await requestNewRecords({ session, collector, onExpectedCount }, cursor);
    isComplete = outcome === 'complete';
  } catch (transferError) {
    error = transferError;
  }
  clearInterval(progressIntervalId);
  const records = collector.listRecords();
  const { malformedPacketCount } = session;
  const nextCursor = advanceCursor(cursor, { records, isComplete, malformedPacketCount });
  return { records, malformedPacketCount, nextCursor, error };
}
