// A peripheral has readable `values`, and `records` of `[characteristic, bytes]` packets.
import {
  appendCrc,
  encodeCgmRecord,
  encodeClock,
  encodeMeterContext,
  encodeMeterMeasurement,
} from './packets';
import { encodeUint16 } from '../../domain/bluetooth/packetReader';
import { CHARACTERISTICS } from '../../domain/bluetooth/uuids';
import { createEntryTime, getEntryClockMs, MINUTE_MS } from '../../domain/time';

const CGM_INTERVAL_MINUTES = 5;
// The E2E-CRC feature, and interstitial fluid from subcutaneous tissue.
const CGM_FEATURE = [0x00, 0x10, 0x00, 0x59];
const RUNNING_STATUS = [0, 0, 0];
const UTC_WITH_UNKNOWN_DST = [0, 255];

const encodeText = (text) => Array.from(text, (character) => character.charCodeAt(0));

function listIdentityValues(model, serial) {
  return [
    [CHARACTERISTICS.manufacturer, encodeText('Demo')],
    [CHARACTERISTICS.model, encodeText(model)],
    [CHARACTERISTICS.serial, encodeText(serial)],
  ];
}

/** Each of `readings` is `{ timeMs, mgdl, meal?, status?, isControlSolution? }`. */
export function createSimulatedMeter({ readings, clockErrorMinutes = 0, serial = 'DM4820173' }) {
  const getClockMs = (timeMs) =>
    getEntryClockMs(createEntryTime(new Date(timeMs))) + clockErrorMinutes * MINUTE_MS;
  return {
    controlPoint: CHARACTERISTICS.meterRecordAccess,
    notifiers: [CHARACTERISTICS.meterMeasurement, CHARACTERISTICS.meterContext],
    values: new Map([
      ...listIdentityValues('Meter M1', serial),
      [CHARACTERISTICS.currentTime, encodeClock(getClockMs(Date.now()))],
    ]),
    records: readings.map((reading, index) => {
      const fields = { ...reading, position: index + 1, clockMs: getClockMs(reading.timeMs) };
      const packets = [[CHARACTERISTICS.meterMeasurement, encodeMeterMeasurement(fields)]];
      if (reading.meal) packets.push([CHARACTERISTICS.meterContext, encodeMeterContext(fields)]);
      return { position: fields.position, packets };
    }),
  };
}

export function createSimulatedCgm({ startTimeMs }) {
  const ageMinutes = Math.floor((Date.now() - startTimeMs) / MINUTE_MS);
  const length = Math.floor(ageMinutes / CGM_INTERVAL_MINUTES);
  return {
    controlPoint: CHARACTERISTICS.cgmRecordAccess,
    notifiers: [CHARACTERISTICS.cgmMeasurement],
    values: new Map([
      ...listIdentityValues('Sensor S1', 'DS7305518'),
      [CHARACTERISTICS.cgmFeature, appendCrc(CGM_FEATURE)],
      [CHARACTERISTICS.cgmStatus, appendCrc([...encodeUint16(ageMinutes), ...RUNNING_STATUS])],
      [
        CHARACTERISTICS.cgmStartTime,
        appendCrc([...encodeClock(startTimeMs), ...UTC_WITH_UNKNOWN_DST]),
      ],
    ]),
    records: Array.from({ length }, (_, index) => {
      const position = (index + 1) * CGM_INTERVAL_MINUTES;
      const mgdl = Math.round(140 + 45 * Math.sin(index / 11) + 20 * Math.sin(index / 37));
      const bytes = encodeCgmRecord({ position, mgdl });
      return { position, packets: [[CHARACTERISTICS.cgmMeasurement, bytes]] };
    }),
  };
}
