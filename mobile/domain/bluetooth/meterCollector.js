import { interpretMeterMeasurement } from './interpretation';
import { decodeMeterContext, decodeMeterMeasurement } from './meterPackets';
import { hasBit } from './packetReader';
import { CHARACTERISTICS } from './uuids';

const TIME_FAULT_BIT = 11;

/** @returns {import('./recordTransfer').DeviceRecord} */
export function buildMeterRecord(measurement, context) {
  return {
    position: measurement.sequenceNumber,
    clockMs: hasBit(measurement.status ?? 0, TIME_FAULT_BIT) ? null : measurement.clockMs,
    ...interpretMeterMeasurement(measurement, context),
  };
}

/** @returns {import('./recordTransfer').RecordCollector} */
export function createMeterCollector(connection) {
  // Android delivers each characteristic on its own thread, so a context can arrive first.
  const measurements = new Map();
  const contexts = new Map();
  const storePacket = (packets, packet) => packets.set(packet.sequenceNumber, packet);
  const subscriptions = [
    {
      characteristic: CHARACTERISTICS.meterMeasurement,
      onPacket: (bytes) => storePacket(measurements, decodeMeterMeasurement(bytes)),
    },
    {
      characteristic: CHARACTERISTICS.meterContext,
      onPacket: (bytes) => storePacket(contexts, decodeMeterContext(bytes)),
    },
  ];
  return {
    controlPoint: CHARACTERISTICS.meterRecordAccess,
    subscriptions: subscriptions.filter(({ characteristic }) =>
      connection.hasCharacteristic(characteristic),
    ),
    countRecords: () => measurements.size,
    listRecords: () =>
      [...measurements.values()].map((measurement) =>
        buildMeterRecord(measurement, contexts.get(measurement.sequenceNumber)),
      ),
  };
}
