import { classifyForDisplay, classifyGlucose } from './classification';
import { convertMgdlToMmol } from './units';

test.each([
  [53, 'veryLow'],
  [54, 'low'],
  [69, 'low'],
  [70, 'inRange'],
  [180, 'inRange'],
  [181, 'high'],
  [250, 'high'],
  [251, 'veryHigh'],
])('classifies %d mg/dL as %s', (glucoseMgdl, expected) => {
  expect(classifyGlucose(convertMgdlToMmol(glucoseMgdl))).toBe(expected);
});

test.each([
  [2.9, 'veryLow'],
  [3.0, 'low'],
  [3.8, 'low'],
  [3.9, 'inRange'],
  [10.0, 'inRange'],
  [10.1, 'high'],
  [13.9, 'high'],
  [14.0, 'veryHigh'],
])('classifies %d mmol/L as %s', (glucoseMmol, expected) => {
  expect(classifyGlucose(glucoseMmol)).toBe(expected);
});

test.each([
  [2.8, 'veryLow'],
  [4.2, 'low'],
  [8.5, 'high'],
])('labels %d mmol/L as %s against a target of 4.5-8', (glucoseMmol, expected) => {
  expect(classifyForDisplay(glucoseMmol, { targetLow: 4.5, targetHigh: 8 })).toBe(expected);
});
