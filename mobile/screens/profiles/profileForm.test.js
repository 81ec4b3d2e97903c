import {
  computeProfileChanges,
  convertFormUnit,
  convertToFormValues,
  convertToProfileFields,
} from './profileForm';
import { computeGlucoseStatistics } from '../../domain/glucose/statistics';
import { buildEntry, buildProfile } from '../../test/factories';

const MMOL_PROFILE = buildProfile({ unit: 'mmolL', targetLow: 4, targetHigh: 10 });
// 75-140 mg/dL. Its lower limit is displayed as 4.2 mmol/L, which is 76 mg/dL.
const MGDL_PROFILE = buildProfile({ unit: 'mgdL', targetLow: 4.1667, targetHigh: 7.7778 });

test('a target of 4.0-10.0 mmol/L becomes 72-180 mg/dL', () => {
  const values = convertFormUnit(convertToFormValues(MMOL_PROFILE), 'mgdL');

  expect(values).toMatchObject({ targetLow: '72', targetHigh: '180' });
});

test.each(['mmolL', 'mgdL'])('time in range at 4.0-10.0 is the same in %s', (unit) => {
  const readings = [3.9444, 4, 10, 10.0556].map((glucoseMmol) => buildEntry({ glucoseMmol }));

  const fields = convertToProfileFields(convertFormUnit(convertToFormValues(MMOL_PROFILE), unit));

  expect(computeGlucoseStatistics(readings, fields).inRangePercent).toBe(50);
});

test('switching the unit does not move a target of 75 mg/dL', () => {
  const values = convertFormUnit(convertToFormValues(MGDL_PROFILE), 'mmolL');

  expect(computeProfileChanges(MGDL_PROFILE, values)).toEqual({ unit: 'mmolL' });
});

test('editing another field does not move a target that is displayed rounded', () => {
  const profile = { ...MGDL_PROFILE, unit: 'mmolL' };
  const values = { ...convertToFormValues(profile), name: 'Amelia' };

  expect(computeProfileChanges(profile, values)).toEqual({ name: 'Amelia' });
});

test('every typed lower target in mg/dL survives switching the unit twice', () => {
  const typedTexts = Array.from({ length: 86 }, (_, index) => String(59 + index));

  const finalTexts = typedTexts.map((targetLow) => {
    const values = { ...convertToFormValues(MGDL_PROFILE), targetLow };
    return convertFormUnit(convertFormUnit(values, 'mmolL'), 'mgdL').targetLow;
  });

  expect(finalTexts).toEqual(typedTexts);
});

test('a retyped target is saved as typed', () => {
  const values = convertFormUnit(convertToFormValues(MGDL_PROFILE), 'mmolL');

  expect(convertToProfileFields({ ...values, targetLow: '4,5' }).targetLow).toBe(4.5);
});

test.each(['70', '', '4.0.1'])('switching to mg/dL keeps the text %j', (targetLow) => {
  const values = { ...convertToFormValues(MMOL_PROFILE), targetLow };

  expect(convertFormUnit(values, 'mgdL').targetLow).toBe(targetLow);
});
