import { getButton, getRadio, getText, openTab, saveScreenshot, signIn } from '../support/actions';
import { createPatientAccount } from '../support/api';
import { expect, t, test, testLogins } from '../support/fixtures';
import { buildPastEntry, openLogView, scrollToTopOf } from '../support/logActions';

const METER_SCHEDULE = [
  { hour: 3, mealTag: 'night', baseMmol: 3.2 },
  { hour: 7, mealTag: 'fasting', baseMmol: 4.8 },
  { hour: 9, mealTag: 'afterMeal', baseMmol: 9 },
  { hour: 17, mealTag: 'beforeMeal', baseMmol: 4.4 },
  { hour: 21, mealTag: 'bedtime', baseMmol: 6.5 },
];

function buildMeterDay(daysAgo) {
  return METER_SCHEDULE.map(({ hour, mealTag, baseMmol }) =>
    buildPastEntry({
      daysAgo,
      mealTag,
      hour: hour + (daysAgo % 4) / 4,
      glucoseMmol: baseMmol + ((daysAgo + hour) % 3) * 2 + daysAgo / 20,
    }),
  );
}

function touchChart(page, name) {
  return page.getByRole('img', { name }).click({ position: { x: 110, y: 60 } });
}

test('log with sensor data', async ({ page }) => {
  test.slow();
  await signIn(page, testLogins.guardian);
  await expect(getText(page, t('home.inRangeToday'))).toBeVisible({ timeout: 90_000 });
  await openTab(page, 'Log');
  await getButton(page, t('log.previousDay')).click();
  await expect(getText(page, t('log.totalCarbs'))).toBeVisible();
  await saveScreenshot(page, 'log-day');

  await getRadio(page, t('log.filters.sensor')).click();
  await touchChart(page, t('common.units.mmolL'));
  await saveScreenshot(page, 'log-day-sensor');

  await openLogView(page, 'calendar');
  await getButton(page, t('log.calendar.previousMonth')).click();
  await expect(getText(page, t('log.totalCarbs'))).toBeVisible();
  await saveScreenshot(page, 'log-calendar');

  await openLogView(page, 'analysis');
  await expect(getText(page, t('analysis.overlay.title'))).toBeVisible();
  await saveScreenshot(page, 'log-analysis');

  await scrollToTopOf(getText(page, t('analysis.overlay.title')));
  await touchChart(page, t('analysis.overlay.title'));
  await saveScreenshot(page, 'log-analysis-patterns');

  await scrollToTopOf(getText(page, t('analysis.bands.title')));
  await saveScreenshot(page, 'log-analysis-bands');

  await scrollToTopOf(getText(page, t('analysis.totals.carbs')));
  await saveScreenshot(page, 'log-analysis-totals');

  await getRadio(page, t('analysis.dayCount', { count: 90 })).click();
  await scrollToTopOf(getText(page, t('analysis.totals.carbs')));
  await saveScreenshot(page, 'log-analysis-totals-90-days');
});

test('log with meter readings in mg/dL', async ({ page }) => {
  const entries = [1, 2, 3, 4, 5, 6, 8, 9, 10].flatMap(buildMeterDay);
  const { user } = await createPatientAccount({ entries, profile: { unit: 'mgdL' } });
  await signIn(page, user.phone);
  await openTab(page, 'Log');
  await getButton(page, t('log.previousDay')).click();
  await expect(getText(page, t('log.totalCarbs'))).toBeVisible();
  await saveScreenshot(page, 'log-meter-day');

  await openLogView(page, 'calendar');
  await saveScreenshot(page, 'log-meter-calendar');

  await openLogView(page, 'analysis');
  await expect(getText(page, t('analysis.overlay.pointsSubtitle'))).toBeVisible();
  await saveScreenshot(page, 'log-meter-analysis');

  await scrollToTopOf(getText(page, t('analysis.overlay.title')));
  await saveScreenshot(page, 'log-meter-patterns');
});

test('log without entries', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await openTab(page, 'Log');
  await expect(getText(page, t('log.emptyDay.title'))).toBeVisible();
  await saveScreenshot(page, 'log-empty-day');

  await openLogView(page, 'analysis');
  await expect(getText(page, t('analysis.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'log-empty-analysis');
});
