import { hasBit, PacketReader } from './packetReader';
import { MINUTE_MS } from '../time';

const MEASUREMENT_FLAGS = { timeOffset: 0, concentration: 1, molar: 2, status: 3, context: 4 };
const CONTEXT_FLAGS = {
  carbs: 0,
  meal: 1,
  testerAndHealth: 2,
  exercise: 3,
  medication: 4,
  medicationInLitres: 5,
  hba1c: 6,
  extendedFlags: 7,
};
const KG_PER_L_TO_MGDL_EXPONENT = 5;
const MILLI_EXPONENT = 3;

function readConcentration(reader, isMolar) {
  const value = reader.readSfloat(isMolar ? MILLI_EXPONENT : KG_PER_L_TO_MGDL_EXPONENT);
  const [sampleType, sampleLocation] = reader.readNibbles();
  return { value, unit: isMolar ? 'mmolL' : 'mgdL', sampleType, sampleLocation };
}

/** Decodes Glucose Measurement (2A18). `clockMs` is the time that the meter displays. */
export function decodeMeterMeasurement(bytes) {
  const reader = new PacketReader(bytes);
  const flags = reader.readUint8();
  const hasFlag = (name) => hasBit(flags, MEASUREMENT_FLAGS[name]);
  const sequenceNumber = reader.readUint16();
  const baseClockMs = reader.readClockMs();
  const timeOffsetMinutes = hasFlag('timeOffset') ? reader.readInt16() : null;
  return {
    sequenceNumber,
    baseClockMs,
    timeOffsetMinutes,
    clockMs: baseClockMs === null ? null : baseClockMs + (timeOffsetMinutes ?? 0) * MINUTE_MS,
    ...(hasFlag('concentration') && readConcentration(reader, hasFlag('molar'))),
    status: hasFlag('status') ? reader.readUint16() : null,
    hasContext: hasFlag('context'),
  };
}

/** Decodes Glucose Measurement Context (2A34). */
export function decodeMeterContext(bytes) {
  const reader = new PacketReader(bytes);
  const flags = reader.readUint8();
  const hasFlag = (name) => hasBit(flags, CONTEXT_FLAGS[name]);
  const context = { sequenceNumber: reader.readUint16() };
  if (hasFlag('extendedFlags')) reader.readUint8();
  if (hasFlag('carbs')) {
    context.carbohydrateId = reader.readUint8();
    context.carbohydrateG = reader.readSfloat(MILLI_EXPONENT);
  }
  if (hasFlag('meal')) context.meal = reader.readUint8();
  if (hasFlag('testerAndHealth')) [context.tester, context.health] = reader.readNibbles();
  if (hasFlag('exercise')) {
    context.exerciseSeconds = reader.readUint16();
    context.exerciseIntensityPercent = reader.readUint8();
  }
  if (hasFlag('medication')) {
    context.medicationId = reader.readUint8();
    const fieldName = hasFlag('medicationInLitres') ? 'medicationMl' : 'medicationG';
    context[fieldName] = reader.readSfloat(MILLI_EXPONENT);
  }
  if (hasFlag('hba1c')) context.hba1cPercent = reader.readSfloat();
  return context;
}
