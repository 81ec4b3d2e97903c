import { listLastDoses } from './lastDoses';
import { buildEntry } from '../test/factories';

const buildDose = (insulinKind, clockTime) =>
  buildEntry({
    type: 'insulin',
    insulinUnits: 2,
    insulinKind,
    time: `2026-01-05T${clockTime}:00.000Z`,
  });

test('a newer basal dose does not hide the last rapid dose', () => {
  const lastRapidDose = buildDose('rapid', '19:00');
  const basalDose = buildDose('basal', '20:00');
  const entries = [lastRapidDose, basalDose, buildDose('rapid', '12:00'), buildEntry()];

  expect(listLastDoses(entries)).toEqual([basalDose, lastRapidDose]);
});
