import moment from 'moment';

import { formatDay } from '../../mobile/locales/formatters';
import {
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  signIn,
} from '../support/actions';
import { buildEntry } from '../support/api';
import {
  createConsultingFamily,
  createDoctor,
  fetchLatestPlan,
  getRow,
  openPatientList,
  runCareJobs,
  startCarePlan,
} from '../support/careActions';
import { expect, t, test } from '../support/fixtures';
import { openLogView } from '../support/logActions';

test('acceptance 9: after 31 days a plan is in follow-up, with the next one 2 months out', async ({
  page,
  openDevice,
}) => {
  const doctor = await createDoctor();
  const family = await createConsultingFamily(doctor);
  await openPatientList(page, doctor.user.phone);
  await getRow(page, 'Nora').click();
  await getRow(page, t('care.title')).click();
  await getRadio(page, t('care.editor.monthCount', { count: 2 })).click();
  await getButton(page, t('care.editor.start')).click();
  await expect(getText(page, t('care.timeline.events.started'))).toBeVisible();

  const jobDay = await runCareJobs(await fetchLatestPlan(family), 31);

  const nextFollowUp = moment.utc(jobDay).add(2, 'months').format('YYYY-MM-DD');
  expect(await fetchLatestPlan(family)).toMatchObject({ phase: 'followUp', nextFollowUp });
  const familyPage = await openDevice();
  await signIn(familyPage, family.user.phone);
  await expect(getRow(familyPage, t('care.nextFollowUp'))).toContainText(
    formatDay(t, nextFollowUp),
  );
});

test('recording a follow-up keeps its notes and plans the next one', async ({ page }) => {
  const doctor = await createDoctor();
  await runCareJobs(await startCarePlan(doctor, await createConsultingFamily(doctor)), 31);
  await openPatientList(page, doctor.user.phone);
  await getRow(page, 'Nora').click();
  await getRow(page, t('care.title')).click();

  await getButton(page, t('care.notes.complete.title')).click();
  await getTextbox(page, t('care.notes.label')).fill('Fewer night lows');
  await getButton(page, t('common.save')).click();

  await expect(getText(page, t('care.timeline.events.done'))).toBeVisible();
  await expect(getText(page, 'Fewer night lows')).toBeVisible();
  await expect(getText(page, t('care.timeline.events.scheduled'))).toBeVisible();
});

test('staff find a patient by name and read the shared log', async ({ page }) => {
  const doctor = await createDoctor();
  const entries = [buildEntry({ note: 'Before swimming' })];
  await createConsultingFamily(doctor);
  await createConsultingFamily(doctor, { profile: { name: '王小雨' }, entries });
  await openPatientList(page, doctor.user.phone);
  await expect(getRow(page, 'Nora')).toBeVisible();

  await page.getByRole('searchbox').fill('小雨');
  await expect(getRow(page, 'Nora')).toBeHidden();
  await getRow(page, '王小雨').click();
  await openLogView(page, 'day');

  await expect(getText(page, 'Before swimming')).toBeVisible();
});

test('the owner ends the plan and keeps its history', async ({ page }) => {
  const doctor = await createDoctor();
  const family = await createConsultingFamily(doctor);
  await startCarePlan(doctor, family, 'Check at bedtime');
  await signIn(page, family.user.phone);
  await getRow(page, t('care.nextFollowUp')).click();

  await getButton(page, t('care.end.action')).click();
  await confirmDialog(page, t('care.end.action'));

  await expect(getText(page, t('care.timeline.events.ended'))).toBeVisible();
  await expect(getText(page, 'Check at bedtime')).toBeVisible();
});
