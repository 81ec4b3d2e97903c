import { buildFileStem } from './fileName';

const period = { firstDay: '2026-01-01', lastDay: '2026-01-30' };

test.each([
  ['王小明', 'Report-王小明'],
  ['Zoë O’Neil', 'Report-Zoë-O-Neil'],
  ['../a/b\\c:%20?#\n', 'Report-a-b-c-20'],
  ['❤️', 'Report'],
])('the name %j gives the label %s', (patientName, expectedLabel) => {
  expect(buildFileStem({ title: 'Report', patientName, period })).toBe(
    `Isletta-${expectedLabel}_2026-01-01_2026-01-30`,
  );
});

test('a long name of four-byte characters fits a file system', () => {
  const stem = buildFileStem({ title: '血糖报告', patientName: '𠮷'.repeat(100), period });

  expect(new TextEncoder().encode(`${stem}.pdf`).length).toBeLessThanOrEqual(255);
});
