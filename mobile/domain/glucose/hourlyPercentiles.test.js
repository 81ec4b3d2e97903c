import { computeHourlyPercentiles } from './hourlyPercentiles';
import { groupValuesByDayAndHour } from './hourlyValues';
import { buildEntry } from '../../test/factories';
import { buildEntryAt } from '../../test/readings';

const computePercentiles = (readings) =>
  computeHourlyPercentiles(groupValuesByDayAndHour(readings));

test('percentiles interpolate linearly between sorted readings', () => {
  const readings = [12, 4, 10, 6].map((glucoseMmol) =>
    buildEntryAt('2026-01-05', 8.5, { glucoseMmol }),
  );

  expect(computePercentiles(readings)[8]).toMatchObject({
    p5: expect.closeTo(4.3),
    p25: 5.5,
    p50: 8,
    p75: 10.5,
    p95: expect.closeTo(11.7),
  });
});

test('a reading at 03:00 +08:00 stays in hour 3 for a viewer west of UTC', () => {
  const reading = buildEntry({ time: '2026-01-04T19:00:00.000Z', utcOffsetMinutes: 480 });

  expect(computePercentiles([reading])[3].p50).toBe(5.6);
});

test('an hour without readings has no median', () => {
  expect(computePercentiles([])[0].p50).toBeNull();
});
