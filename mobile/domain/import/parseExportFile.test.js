import { parseExportFile } from './parseExportFile';
import { buildClarityCsv, buildLibreViewCsv, buildMySugrCsv } from '../../test/exportFiles';

const parseFile = (text, options) =>
  parseExportFile(text, { profileId: 'profile', timeZone: 'Europe/London', ...options });
const listEntries = (text, options) => parseFile(text, options).entries;
const time = '2025-01-23T08:00:00';

test('an entry is a complete log entry that any edit supersedes', () => {
  expect(listEntries(buildClarityCsv([{ time, glucose: 90 }]))).toMatchObject([
    {
      profileId: 'profile',
      updatedAt: '1970-01-01T00:00:00.000Z',
      deleted: false,
      syncState: 'pending',
    },
  ]);
});

describe('a file gives the same entries and ids', () => {
  const ROWS = [
    { time, history: '5.6' },
    { time, recordType: 4, rapid: '1.125' },
    { time, recordType: 4, rapid: '4' },
  ];
  const CLEAN_TEXT = buildLibreViewCsv(ROWS);
  const getEntriesById = (text) =>
    Object.fromEntries(listEntries(text).map((entry) => [entry.id, entry]));

  test.each([
    [
      'semicolons and decimal commas',
      buildLibreViewCsv(ROWS, { delimiter: ';' }).replaceAll('.', ','),
    ],
    ['tabs', buildLibreViewCsv(ROWS, { delimiter: '\t' })],
    ['Chinese titles', buildLibreViewCsv(ROWS, { titles: { history: '历史葡萄糖（毫摩尔/升）' } })],
    ['upper case', CLEAN_TEXT.toUpperCase()],
    ['a byte order mark and title rows', `\uFEFFGlucose data\nMia,02-04-2017\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\r\n', '\r\n\n,,,\n')],
    ['CR line ends', CLEAN_TEXT.replaceAll('\n', '')],
    ['rows in reverse', buildLibreViewCsv([...ROWS].reverse())],
    ['record types with a decimal point', CLEAN_TEXT.replace(',0,', ',0.0,')],
  ])('with %s', (_, text) => {
    expect(listEntries(text)).toHaveLength(ROWS.length);
    expect(getEntriesById(text)).toEqual(getEntriesById(CLEAN_TEXT));
  });

  test.each([
    '23-01-2025 08:00',
    '1/23/25 8:00 AM',
    '23.01.2025 8.00',
    '2025年1月23日 上午8:00',
    '23 janv. 2025 08:00',
    '"Jan 23, 2025 8:00:00\u202fa.m."',
    '45680.3333333',
  ])('with the time written as %s', (timeText) => {
    expect(getEntriesById(CLEAN_TEXT.replaceAll(time, timeText))).toEqual(
      getEntriesById(CLEAN_TEXT),
    );
  });
});

describe('times', () => {
  const parseReading = (timeText, options) =>
    listEntries(buildLibreViewCsv([{ time: timeText, history: 5 }]), options)[0];

  test('the time zone changes the instant but not the id', () => {
    expect(parseReading(time, { timeZone: 'Asia/Shanghai' })).toMatchObject({
      id: parseReading(time).id,
      time: '2025-01-23T00:00:00.000Z',
      utcOffsetMinutes: 480,
    });
  });

  test('dropping the seconds does not change the id', () => {
    expect(parseReading('2025-01-23 08:00:42').id).toBe(parseReading('2025-01-23 08:00').id);
  });

  test.each([
    ['12:05 AM', '00:05'],
    ['12:05 PM', '12:05'],
    ['下午1:05', '13:05'],
  ])('%s is %s', (text, expectedTime) => {
    expect(parseReading(`01-23-2025 ${text}`).time).toBe(`2025-01-23T${expectedTime}:00.000Z`);
  });

  test('an ambiguous date order is reported and not guessed', () => {
    const result = parseFile(buildLibreViewCsv([{ time: '01-02-2025 08:00', history: 5 }]));

    expect(result).toMatchObject({ entries: [], ambiguousDate: { text: '01-02-2025' } });
  });

  test.each([
    ['dayFirst', '2025-02-01'],
    ['monthFirst', '2025-01-02'],
  ])('dateOrder %s settles an ambiguous date', (dateOrder, expectedDay) => {
    expect(parseReading('01-02-2025 08:00', { dateOrder }).time).toContain(expectedDay);
  });

  test.each([
    [
      'in sequence',
      [
        ['01:10', 5],
        ['01:40', 6],
        ['01:10', 7],
        ['01:40', 8],
      ],
    ],
    [
      'interleaved',
      [
        ['01:10', 5],
        ['01:10', 7],
        ['01:40', 6],
        ['01:40', 8],
      ],
    ],
    [
      'newest first',
      [
        ['01:40', 8],
        ['01:10', 7],
        ['01:40', 6],
        ['01:10', 5],
      ],
    ],
  ])('both passes of a repeated hour are kept when written %s', (_, readings) => {
    const text = buildLibreViewCsv(
      readings.map(([clock, history]) => ({ time: `26-10-2025 ${clock}`, history })),
    );

    expect(
      listEntries(text).map((entry) => `${entry.time.slice(11, 16)} ${entry.glucoseMmol}`),
    ).toEqual(['00:10 5', '00:40 6', '01:10 7', '01:40 8']);
  });

  test('a time that daylight saving skipped keeps its clock time', () => {
    expect(parseReading('30-03-2025 01:30')).toMatchObject({
      time: '2025-03-30T01:30:00.000Z',
      utcOffsetMinutes: 0,
    });
  });
});

describe('Clarity', () => {
  const buildReadings = (values) =>
    buildClarityCsv(
      values.map((glucose, index) => ({ time: `2025-01-23T0${index}:00:00`, glucose })),
    );

  test.each([
    [100, 'Low', 'low', 2.2222],
    [100, 'HIGH', 'high', 22.2222],
    [43, 'Niedrig', 'low', 2.2222],
    [391, '高', 'high', 22.2222],
  ])(
    'after %i mg/dL, %s is the %s limit',
    (previousValue, word, deviceLimitExceeded, glucoseMmol) => {
      expect(listEntries(buildReadings([previousValue, word]))[1]).toMatchObject({
        deviceLimitExceeded,
        glucoseMmol,
      });
    },
  );

  test('an unknown word among ordinary readings is skipped', () => {
    expect(parseFile(buildReadings([100, 'Fehler', 104])).skippedRows).toEqual([
      { rowNumber: 3, reason: 'invalidValue', text: 'Fehler' },
    ]);
  });

  test("an alert's threshold is not a reading", () => {
    expect(
      listEntries(buildClarityCsv([{ time, event: 'Alert', subtype: 'High', glucose: 250 }])),
    ).toEqual([]);
  });

  test('a calibration is a meter reading', () => {
    expect(
      listEntries(buildClarityCsv([{ time, event: 'Kalibrierung', glucose: 90 }])),
    ).toMatchObject([{ readingKind: 'meter', glucoseMmol: 5 }]);
  });

  const buildDose = (subtype) => buildClarityCsv([{ time, event: 'Insulin', subtype, insulin: 9 }]);

  test('an unknown insulin label is reported and not guessed', () => {
    expect(parseFile(buildDose('Pitkä'))).toMatchObject({
      entries: [],
      unknownInsulinLabels: ['pitkä'],
    });
  });

  test('an unanswered insulin label skips only its own row', () => {
    const text = buildClarityCsv([
      { time, glucose: 100 },
      { time, event: 'Insulin', subtype: 'Pitkä', insulin: 9 },
    ]);

    expect(parseFile(text)).toMatchObject({
      entries: [{ type: 'glucose' }],
      skippedRows: [{ reason: 'missingValue' }],
    });
  });

  test('an answered insulin label gives the entry of an English file', () => {
    const entries = listEntries(buildDose('Pitkä'), { insulinKinds: { pitkä: 'basal' } });

    expect(entries).toMatchObject([
      { insulinKind: 'basal', id: listEntries(buildDose('Long-Acting'))[0].id },
    ]);
  });
});

describe('LibreView', () => {
  test.each([
    [
      { recordType: 2, strip: 6.1 },
      { readingKind: 'meter', glucoseMmol: 6.1 },
    ],
    [{ recordType: 3, ketones: 0 }, { ketonesMmol: 0 }],
    [
      { recordType: 4, basal: 11 },
      { insulinKind: 'basal', insulinUnits: 11 },
    ],
    [{ recordType: 4, meal: 4, correction: 1.5, userChange: -0.5 }, { insulinUnits: 5 }],
    [{ recordType: 4, rapid: 5, meal: 4, correction: 1 }, { insulinUnits: 5 }],
    [{ recordType: 5, carbs: 45 }, { carbsG: 45 }],
  ])('%j gives %j', (row, expectedFields) => {
    expect(listEntries(buildLibreViewCsv([{ time, ...row }]))).toMatchObject([expectedFields]);
  });

  test.each([
    [{ recordType: 1, scan: 5 }, 'scan'],
    [{ recordType: 5, servings: 3 }, 'noAmount'],
    [{ recordType: 6, note: 'Swim' }, 'unsupported'],
    [{ history: '5.6.1' }, 'invalidValue'],
    [{ history: 101 }, 'outOfRange'],
    [{ history: 5, time: '31-02-2025 08:00' }, 'invalidTime'],
    [{ history: 5, time: '23-01-2999 08:00' }, 'futureTime'],
  ])('%j is skipped as %s', (row, reason) => {
    expect(parseFile(buildLibreViewCsv([{ time, ...row }]))).toMatchObject({
      entries: [],
      skippedRows: [{ rowNumber: 2, reason }],
    });
  });

  test('no row is lost or repeated where a long file is split into chunks', () => {
    const rows = Array.from({ length: 3000 }, () => ({ time, history: 5, note: 'One,\n"two"' }));

    expect(listEntries(buildLibreViewCsv(rows))).toHaveLength(3000);
  });
});

describe('mySugr', () => {
  const parseRow = (row, options) =>
    listEntries(buildMySugrCsv([{ date: 'Jan 23, 2025', time: '8:00:00 AM', ...row }], options));

  test.each([[{ meal: 4, correction: 1 }], [{ pen: 5 }], [{ pen: 5, meal: 4, correction: 1 }]])(
    '%j is one dose of 5 units',
    (row) => {
      expect(parseRow(row)).toMatchObject([{ insulinKind: 'rapid', insulinUnits: 5 }]);
    },
  );

  test('carb exchanges are converted to grams', () => {
    const titles = { carbs: 'Mahlzeitkohlenhydrate (Broteinheiten, Faktor 12)' };

    expect(parseRow({ carbs: '2,5' }, { titles })).toMatchObject([{ carbsG: 30 }]);
  });

  test("a row's own offset replaces the chosen time zone", () => {
    expect(parseRow({ glucose: 5, timeZone: 'GMT+05:30' })).toMatchObject([
      { time: '2025-01-23T02:30:00.000Z', utcOffsetMinutes: 330 },
    ]);
  });
});

test.each([
  ['import_file_empty', '\uFEFF\n'],
  ['import_file_not_csv', '%PDF-1.7'],
  ['import_file_too_large', ' '.repeat(50_000_001)],
  ['import_format_unknown', 'time,glucose\n08:00,5.6'],
  ['import_file_damaged', `${buildLibreViewCsv([])}\n"Reader,1\nReader,2`],
  ['import_carb_unit_unknown', buildMySugrCsv([], { titles: { carbs: 'Exchanges' } })],
  [
    'import_date_orders_mixed',
    buildLibreViewCsv([{ time: '23-01-2025 08:00' }, { time: '01-24-2025 08:00' }]),
  ],
])('a file is refused with %s', (code, text) => {
  expect(() => parseFile(text)).toThrow(expect.objectContaining({ code }));
});
