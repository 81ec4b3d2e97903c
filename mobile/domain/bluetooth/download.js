import { createCgmCollector } from './cgmCollector';
import { createMeterCollector } from './meterCollector';
import { PacketReader } from './packetReader';
import { transferRecords } from './recordTransfer';
import { CHARACTERISTICS } from './uuids';
import { AppError } from '../errors';
import { MAX_FUTURE_OFFSET_MS } from '../limits';
import { createEntryTime, getEntryClockMs } from '../time';

const MAX_IDENTITY_LENGTH = 80;
const CLOCK_CHARACTERISTICS = [CHARACTERISTICS.currentTime, CHARACTERISTICS.meterDateTime];
const REQUIRED_CHARACTERISTICS = {
  meter: ['meterMeasurement', 'meterRecordAccess'],
  cgm: ['cgmMeasurement', 'cgmRecordAccess', 'cgmFeature', 'cgmStatus', 'cgmStartTime'],
};

async function readOptionalValue(connection, characteristic) {
  const isPresent = connection.hasCharacteristic(characteristic);
  return isPresent ? connection.readValue(characteristic) : new Uint8Array();
}

async function readText(connection, characteristic) {
  const bytes = await readOptionalValue(connection, characteristic);
  // Devices pad fixed-length strings with NUL.
  return new TextDecoder().decode(bytes).replaceAll('\0', '').trim();
}

async function readSerial(connection) {
  const serial = await readText(connection, CHARACTERISTICS.serial);
  if (serial) return serial;
  const systemId = await readOptionalValue(connection, CHARACTERISTICS.systemId);
  return Array.from(systemId, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Resolves to the `{ kind, model, serial }` of a connected device, the same on every phone. */
export async function readIdentity(connection) {
  const kind = Object.keys(REQUIRED_CHARACTERISTICS).find((candidate) =>
    REQUIRED_CHARACTERISTICS[candidate].every((name) =>
      connection.hasCharacteristic(CHARACTERISTICS[name]),
    ),
  );
  if (!kind) throw new AppError('device_unsupported', 'No standard glucose service was found');
  const manufacturer = await readText(connection, CHARACTERISTICS.manufacturer);
  const modelNumber = await readText(connection, CHARACTERISTICS.model);
  const serial = await readSerial(connection);
  const model = `${manufacturer} ${modelNumber}`.trim() || serial;
  if (!model) throw new AppError('device_unsupported', 'Device Information is empty');
  return {
    kind,
    model: model.slice(0, MAX_IDENTITY_LENGTH),
    serial: serial.slice(0, MAX_IDENTITY_LENGTH),
  };
}

async function readDeviceClockMs(connection) {
  const characteristic = CLOCK_CHARACTERISTICS.find((item) => connection.hasCharacteristic(item));
  if (!characteristic) return null;
  try {
    return new PacketReader(await connection.readValue(characteristic)).readClockMs();
  } catch (error) {
    // An unreadable clock does not block the import. A disconnection fails the next operation too.
    if (error.code === 'device_bonding_failed') throw error;
    return null;
  }
}

/** Resolves to `{ deviceClockMs, phoneTimeMs }` if the meter has a clock that is wrong, or null. */
async function readClockMismatch(connection) {
  const deviceClockMs = await readDeviceClockMs(connection);
  const now = new Date();
  const differenceMs = Math.abs(deviceClockMs - getEntryClockMs(createEntryTime(now)));
  if (deviceClockMs === null || differenceMs <= MAX_FUTURE_OFFSET_MS) return null;
  return { deviceClockMs, phoneTimeMs: now.getTime() };
}

/** Resolves to transferRecords' result, `cursor` and `clockMismatch`. Rejects if nothing arrived. */
export async function downloadRecords({ connection, kind, cursor, onProgress }) {
  const isMeter = kind === 'meter';
  const clockMismatch = isMeter ? await readClockMismatch(connection) : null;
  const collector = isMeter
    ? createMeterCollector(connection)
    : await createCgmCollector(connection);
  const transfer = await transferRecords({ connection, collector, cursor, onProgress });
  if (transfer.error && transfer.records.length === 0) throw transfer.error;
  return { ...transfer, cursor, clockMismatch };
}
