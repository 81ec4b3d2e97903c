import {
  confirmDialog,
  getButton,
  getText,
  refuseRequests,
  saveScreenshot,
  signIn,
  stallRequests,
} from '../support/actions';
import { buildEntry, callApi } from '../support/api';
import {
  createConsultingFamily,
  createDoctor,
  fetchLatestPlan,
  getRow,
  openPatientList,
  runCareJobs,
  startCarePlan,
} from '../support/careActions';
import { expect, t, test, testLogins } from '../support/fixtures';
import { openLogView, scrollToTopOf } from '../support/logActions';

const GOALS = 'Check before each meal and at bedtime. Keep fast-acting sugar in the school bag.';

async function saveScreenshotWithText(page, name, text) {
  await expect(getText(page, text).first()).toBeVisible();
  await saveScreenshot(page, name);
}

test('the family in the intensive month', async ({ page }) => {
  const doctor = await createDoctor();
  const family = await createConsultingFamily(doctor, { profile: { shareLogWithCareTeam: false } });
  await startCarePlan(doctor, family, GOALS);
  await signIn(page, family.user.phone);
  await expect(getText(page, t('home.empty.title'))).toBeVisible();
  await scrollToTopOf(getRow(page, t('care.nextFollowUp')));
  await saveScreenshot(page, 'care-home-intensive');

  await getRow(page, t('care.nextFollowUp')).click();
  await saveScreenshotWithText(page, 'care-plan-intensive', GOALS);

  await getButton(page, t('care.end.action')).click();
  await saveScreenshot(page, 'care-plan-end');

  await confirmDialog(page, t('care.end.action'));
  await getText(page, t('care.noPlan.title')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'care-plan-none');
});

test('the family between follow-ups', async ({ page }) => {
  const doctor = await createDoctor();
  const entries = [
    buildEntry({ minutesAgo: 130, type: 'insulin', insulinKind: 'rapid', insulinUnits: 3.5 }),
    buildEntry({ minutesAgo: 4, glucoseMmol: 6.4 }),
  ];
  const family = await createConsultingFamily(doctor, { entries });
  const plan = await startCarePlan(doctor, family, GOALS);
  await runCareJobs(plan, 31);
  const [followUp] = (await fetchLatestPlan(family)).followUps;
  const body = { notes: 'Fewer lows since the snack before swimming. Breakfast is next.' };
  await callApi('POST', `/follow-ups/${followUp.id}/complete`, { account: doctor, body });
  await signIn(page, family.user.phone);
  await expect(getRow(page, t('care.nextFollowUp'))).toBeVisible();
  await saveScreenshotWithText(page, 'care-home', t('home.inRangeToday'));

  await page.context().setOffline(true);
  await getRow(page, t('care.nextFollowUp')).click();
  await saveScreenshotWithText(page, 'care-plan-offline', GOALS);

  await scrollToTopOf(getText(page, t('care.clinic.title')));
  await saveScreenshot(page, 'care-plan-clinic');
});

test('the patient list and a shared log', async ({ page }) => {
  await openPatientList(page, testLogins.doctor);
  await saveScreenshotWithText(page, 'care-patients', t('care.patients.flags.missed'));

  await getRow(page, 'Mia').click();
  await saveScreenshotWithText(page, 'care-patient-analysis', t('analysis.hba1c.title'));
  await openLogView(page, 'calendar');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await saveScreenshot(page, 'care-patient-calendar');
  await openLogView(page, 'day');
  await saveScreenshotWithText(page, 'care-patient-day', t('log.totalCarbs'));
});

test('the editor after a missed follow-up', async ({ page }) => {
  await openPatientList(page, testLogins.doctor);
  await getRow(page, 'Ava').click();
  await saveScreenshotWithText(page, 'care-patient-unshared', t('care.logNotShared.staffTitle'));

  await getRow(page, t('care.title')).click();
  await saveScreenshotWithText(page, 'care-editor', t('care.timeline.title'));
  await scrollToTopOf(getText(page, t('care.timeline.title')));
  await saveScreenshot(page, 'care-editor-timeline');

  await getButton(page, t('care.editor.change')).click();
  await saveScreenshotWithText(page, 'care-editor-settings', t('care.editor.goalsHint'));
  await getButton(page, t('common.close')).click();

  await getButton(page, t('care.notes.complete.title')).click();
  await getButton(page, t('common.save')).click();
  await saveScreenshotWithText(page, 'care-editor-notes', t('common.validation.required'));
});

test('starting a plan', async ({ page }) => {
  const doctor = await createDoctor();
  await createConsultingFamily(doctor);
  await openPatientList(page, doctor.user.phone);
  await getRow(page, 'Nora').click();
  await getRow(page, t('care.title')).click();
  await saveScreenshotWithText(page, 'care-editor-start', t('care.editor.startHint'));

  await getButton(page, t('care.editor.start')).click();
  await saveScreenshotWithText(page, 'care-editor-started', t('care.timeline.title'));
});

test('a patient whose access has ended', async ({ page }) => {
  const doctor = await createDoctor();
  const { profile } = await createConsultingFamily(doctor);
  await refuseRequests(page, `/patients/${profile.id}`, { status: 404, code: 'not_found' });
  await openPatientList(page, doctor.user.phone);
  await getRow(page, 'Nora').click();
  await saveScreenshotWithText(page, 'care-patient-ended', t('care.patient.accessEnded.title'));
});

test('the patient list without results', async ({ page }) => {
  await openPatientList(page, (await createDoctor()).user.phone);
  await saveScreenshotWithText(page, 'care-patients-empty', t('care.patients.empty.title'));

  await page.getByRole('searchbox').fill('Zoe');
  await saveScreenshotWithText(page, 'care-patients-no-match', t('care.patients.noMatch.title'));

  await refuseRequests(page, '/patients', { status: 503, code: 'server_error' });
  await page.getByRole('searchbox').fill('Mia');
  await saveScreenshotWithText(page, 'care-patients-error', t('common.loadFailed'));

  await stallRequests(page, '/patients');
  await getButton(page, t('common.retry')).click();
  await saveScreenshot(page, 'care-patients-loading');
});
