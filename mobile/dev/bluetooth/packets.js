// Encoders for the packets that a meter or a CGM sends.
import { computeCrc, encodeUint16 } from '../../domain/bluetooth/packetReader';

const SPECIAL_SFLOATS = new Map([
  [Infinity, 0x07fe],
  [-Infinity, 0x0802],
  [NaN, 0x07ff],
]);
const MGDL_TO_KG_PER_L_EXPONENT = -5;
const FINGER_BLOOD_SAMPLE = 0x11;
const CONTROL_SOLUTION_SAMPLE = 0x4a;
// Time offset, concentration in kg/L, and status.
const MEASUREMENT_FLAGS = 0x0b;
const CONTEXT_FOLLOWS_FLAG = 0x10;
const MEAL_FLAG = 0x02;
const CGM_RECORD_SIZE = 8;

function encodeSfloat(mantissa, exponent) {
  const word = ((exponent & 0x0f) << 12) | (mantissa & 0x0fff);
  return encodeUint16(SPECIAL_SFLOATS.get(mantissa) ?? word);
}

export function encodeClock(clockMs) {
  const date = new Date(clockMs);
  return [
    ...encodeUint16(date.getUTCFullYear()),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
  ];
}

export function appendCrc(bytes) {
  return [...bytes, ...encodeUint16(computeCrc(bytes))];
}

export function encodeMeterMeasurement(reading) {
  const { position, clockMs, mgdl, meal, isControlSolution, status = 0 } = reading;
  return [
    MEASUREMENT_FLAGS | (meal ? CONTEXT_FOLLOWS_FLAG : 0),
    ...encodeUint16(position),
    ...encodeClock(clockMs),
    ...encodeUint16(0),
    ...encodeSfloat(mgdl, MGDL_TO_KG_PER_L_EXPONENT),
    isControlSolution ? CONTROL_SOLUTION_SAMPLE : FINGER_BLOOD_SAMPLE,
    ...encodeUint16(status),
  ];
}

export function encodeMeterContext({ position, meal }) {
  return [MEAL_FLAG, ...encodeUint16(position), meal];
}

export function encodeCgmRecord({ position, mgdl }) {
  return appendCrc([CGM_RECORD_SIZE, 0, ...encodeSfloat(mgdl, 0), ...encodeUint16(position)]);
}
