import { removeImport, saveImport } from './fileImports';
import { ImportHistory } from './importHistory';
import {
  countOverlappingDays,
  planImport,
  selectPlannedEntries,
} from '../domain/import/importPlan';
import { createTestClient } from '../test/createTestClient';
import { buildEntry } from '../test/factories';

const ignoreProgress = () => {};
const buildDose = (overrides) =>
  buildEntry({ type: 'insulin', insulinKind: 'rapid', insulinUnits: 4, ...overrides });

function createImporter() {
  const { repository: log, listEntries } = createTestClient();
  const history = new ImportHistory({ storage: log.storage, userId: 'user', profileId: 'profile' });
  return {
    log,
    history,
    listEntries,
    async importFile(id, entries, choices = {}) {
      const selection = selectPlannedEntries(await planImport(log, entries), choices);
      return saveImport({ log, history }, { id }, selection, ignoreProgress);
    },
    removeFile: (id) => removeImport({ log, history }, id, ignoreProgress),
  };
}

async function planAgainst(loggedEntries, fileEntries) {
  const { log } = createImporter();
  await log.addEntries(loggedEntries);
  return planImport(log, fileEntries);
}

describe('beside a dose logged by hand', () => {
  test.each([
    ['the same dose', {}, 0],
    ['a similar dose 20 minutes later', { time: '2026-01-05T08:20:00.000Z', insulinUnits: 4.5 }, 0],
    ['the same dose an hour later', { time: '2026-01-05T09:00:00.000Z' }, 1],
    ['another amount', { insulinUnits: 1 }, 1],
    ['another kind', { insulinKind: 'basal' }, 1],
  ])('%s (%j) adds %i entries', async (_, overrides, expectedCount) => {
    const plan = await planAgainst([buildDose()], [buildDose(overrides)]);

    expect(selectPlannedEntries(plan, {}).addedEntries).toHaveLength(expectedCount);
  });

  test('a duplicate is found across midnight', async () => {
    const plan = await planAgainst(
      [buildDose({ time: '2026-01-04T23:55:00.000Z' })],
      [buildDose({ time: '2026-01-05T00:05:00.000Z' })],
    );

    expect(plan.duplicates).toHaveLength(1);
  });

  test('only one of two equal doses is a duplicate', async () => {
    const plan = await planAgainst([buildDose()], [buildDose(), buildDose()]);

    expect(plan.duplicates).toHaveLength(1);
  });

  test('a duplicate is added on request', async () => {
    const plan = await planAgainst([buildDose()], [buildDose()]);

    expect(selectPlannedEntries(plan, { shouldAddDuplicates: true }).addedEntries).toHaveLength(1);
  });

  test('an unmatched dose counts its day as overlapping', async () => {
    const plan = await planAgainst([buildDose()], [buildDose({ insulinUnits: 7 })]);

    expect(countOverlappingDays(plan, plan.newEntries)).toBe(1);
  });
});

test('removing an import keeps what an earlier file added', async () => {
  const { importFile, removeFile, listEntries } = createImporter();
  const sharedEntry = buildEntry({ readingKind: 'sensor' });
  await importFile('first', [sharedEntry]);
  await importFile('second', [sharedEntry, buildDose()]);

  await removeFile('second');

  expect(await listEntries()).toMatchObject([{ id: sharedEntry.id }]);
});

test('removing an import keeps an entry that was edited since', async () => {
  const { log, importFile, removeFile, listEntries } = createImporter();
  const dose = buildDose();
  await importFile('first', [dose]);
  await log.updateEntry(dose, { note: 'Pizza' });

  await removeFile('first');

  expect(await listEntries()).toMatchObject([{ note: 'Pizza' }]);
});

describe('after an import was removed', () => {
  const reading = buildEntry({ readingKind: 'sensor' });

  async function createImporterWithTombstone() {
    const importer = createImporter();
    await importer.importFile('first', [reading]);
    await importer.removeFile('first');
    return importer;
  }

  test('it is no longer listed', async () => {
    const { history } = await createImporterWithTombstone();

    expect(await history.listImports()).toEqual([]);
  });

  test('its entries are not restored by default', async () => {
    const { importFile, listEntries } = await createImporterWithTombstone();

    await importFile('second', [reading, buildDose()]);

    expect(await listEntries()).toMatchObject([{ type: 'insulin' }]);
  });

  test('restoring applies a corrected time zone', async () => {
    const { importFile, listEntries } = await createImporterWithTombstone();
    const correctedTime = { time: '2026-01-05T00:00:00.000Z', utcOffsetMinutes: 480 };

    await importFile('second', [{ ...reading, ...correctedTime }], { shouldRestore: true });

    expect(await listEntries()).toMatchObject([correctedTime]);
  });

  test("restoring takes the file's value over one that a wrong date order put there", async () => {
    const { importFile, listEntries } = await createImporterWithTombstone();

    await importFile('second', [{ ...reading, glucoseMmol: 12 }], { shouldRestore: true });

    expect(await listEntries()).toMatchObject([{ glucoseMmol: 12 }]);
  });

  test('restored entries can be removed again', async () => {
    const { importFile, removeFile } = await createImporterWithTombstone();
    await importFile('second', [reading], { shouldRestore: true });

    expect(await removeFile('second')).toBe(1);
  });
});

test("a year's references fit the size limit of a key", async () => {
  const { history } = createImporter();

  await history.addImport({ id: 'year' }, { added: Array(365 * 288).fill(buildEntry()) });

  expect((await history.listReferences('year', 'added')).length).toBe(105_120);
});
