import { buildGlucoseReportHtml } from './glucoseReportHtml';
import { buildMedicalRecordHtml } from './medicalRecordHtml';
import { createI18n } from '../../../locales/i18n';
import { buildCarePlan, buildFollowUp } from '../../../test/careFactories';
import { buildEntry, buildProfile } from '../../../test/factories';
import { createReadOnlyLog } from '../../../test/readOnlyLog';

function buildDocument(buildHtml, { entries = [buildEntry()], ...overrides }) {
  return buildHtml(createReadOnlyLog(entries), {
    t: createI18n('en').t,
    profile: buildProfile(),
    period: { firstDay: '2026-01-01', lastDay: '2026-01-05' },
    today: '2026-01-05',
    carePlansQuery: { currentData: [buildCarePlan()] },
    ...overrides,
  });
}

describe.each([
  ['glucose report', buildGlucoseReportHtml],
  ['medical record', buildMedicalRecordHtml],
])('a %s', (_, buildHtml) => {
  test.each(['en', 'zh-CN'])(
    'of one reading has no missing value or text in %s',
    async (language) => {
      const html = await buildDocument(buildHtml, { t: createI18n(language).t });

      expect(html).not.toMatch(
        /NaN|undefined|null|Infinity|\{\{|(reports|analysis|care|common)\.\w/,
      );
    },
  );

  test('never has markup that a user typed', async () => {
    const text = '</style></title><script>';
    const plan = buildCarePlan({
      notes: text,
      staff: { displayName: text },
      followUps: [buildFollowUp({ notes: text })],
    });

    const html = await buildDocument(buildHtml, {
      profile: buildProfile({ name: text }),
      entries: [buildEntry({ note: text })],
      carePlansQuery: { currentData: [plan] },
    });

    expect(html).not.toContain('<script');
  });

  test("uses the profile's unit", async () => {
    const html = await buildDocument(buildHtml, {
      profile: buildProfile({ unit: 'mgdL' }),
      entries: [buildEntry({ glucoseMmol: 3.5 })],
    });

    expect(html).toContain('63 mg/dL');
  });

  test("shows a meter's LO as the word", async () => {
    const entries = [buildEntry({ glucoseMmol: 1.1, deviceLimitExceeded: 'low' })];

    expect(await buildDocument(buildHtml, { entries })).toContain('>LO');
  });

  test('says when the log was only partly downloaded', async () => {
    expect(await buildDocument(buildHtml, { isLogIncomplete: true })).toContain(
      'entries may be missing',
    );
  });
});

test.each([
  ['No care plan has been started', { currentData: [] }],
  ['doesn’t show whether there is one', { error: new Error('Offline') }],
  ['the copy last saved on this phone', { currentData: [], error: new Error('Offline') }],
  ['Fewer night lows', { currentData: [buildCarePlan({ staff: null })] }],
])('the care plan section says "%s"', async (expectedText, carePlansQuery) => {
  expect(await buildDocument(buildMedicalRecordHtml, { carePlansQuery })).toContain(expectedText);
});

test('plans that were never loaded are not reported as no plan', async () => {
  expect(await buildDocument(buildMedicalRecordHtml, { carePlansQuery: {} })).not.toContain(
    'No care plan',
  );
});
