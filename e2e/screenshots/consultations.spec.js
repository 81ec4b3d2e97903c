import {
  allowRequests,
  getButton,
  getRadio,
  getText,
  openTab,
  refuseRequests,
  saveScreenshot,
  signIn,
  stallRequests,
} from '../support/actions';
import { createPatientAccount } from '../support/api';
import {
  buildRecentReadings,
  closeConsultation,
  createConsultation,
  createDoctorAccount,
  fillQuestion,
  getAcceptButton,
  getComposer,
  openConsultationList,
  sendChatMessage,
} from '../support/consultationActions';
import { expect, t, test } from '../support/fixtures';
import { createCaregiverAccount, getRow } from '../support/profileActions';

const SUBJECT = 'Lows after swimming';
const ANSWER = 'Thank you for the chart. What time is the lesson, and what does she eat before it?';

async function captureWhenVisible(page, text, name) {
  await getText(page, text).first().scrollIntoViewIfNeeded();
  await saveScreenshot(page, `consultations-${name}`);
}

test('a consultation from both sides', async ({ page, openDevice }) => {
  test.slow();
  await signIn(page, (await createPatientAccount({ entries: buildRecentReadings() })).user.phone);
  await openConsultationList(page);
  await captureWhenVisible(page, t('consultations.list.emptyTitle'), 'empty');

  await getButton(page, t('consultations.list.ask')).click();
  await getButton(page, t('consultations.form.submit')).click();
  await captureWhenVisible(page, t('common.validation.required'), 'form-invalid');
  await fillQuestion(page, SUBJECT, 'Nora went low twice after swimming. What can we change?');
  await page.getByRole('switch').click();
  await captureWhenVisible(page, t('common.referenceOnly'), 'form-attachment');
  await getButton(page, t('consultations.form.submit')).click();
  await expect(getText(page, t('consultations.attachment.title'))).toBeVisible();
  await saveScreenshot(page, 'consultations-waiting');

  const staffPage = await openDevice();
  await signIn(staffPage, (await createDoctorAccount()).user.phone);
  await openTab(staffPage, 'Staff');
  await staffPage.getByRole('switch').click();
  await captureWhenVisible(staffPage, t('consultations.queue.escalated'), 'queue');
  await getAcceptButton(staffPage, SUBJECT).click();
  await sendChatMessage(staffPage, ANSWER);
  await expect(getText(page, ANSWER)).toBeVisible();
  await saveScreenshot(staffPage, 'consultations-chat-staff');

  await sendChatMessage(page, 'At four. She has an apple on the way.');
  await getComposer(staffPage).pressSequentially('Let us', { delay: 500 });
  await captureWhenVisible(page, t('consultations.chat.typing'), 'chat');

  await page.context().setOffline(true);
  await sendChatMessage(page, 'The lesson lasts 45 minutes.');
  await captureWhenVisible(page, t('consultations.chat.failed'), 'chat-offline');
  await page.context().setOffline(false);
  await getButton(page, t('common.back')).click();
  await captureWhenVisible(page, t('consultations.list.unsent'), 'list');

  await getRow(page, SUBJECT).click();
  await getButton(page, t('common.retry')).click();
  await closeConsultation(page);
  await getRadio(page, t('consultations.rating.stars', { count: 4 })).click();
  await captureWhenVisible(page, t('consultations.rating.saved'), 'rated');

  await captureWhenVisible(staffPage, t('consultations.chat.closed'), 'closed-staff');
  await getButton(staffPage, t('common.back')).click();
  await getRadio(staffPage, t('consultations.queue.assigned.label')).click();
  await captureWhenVisible(staffPage, t('consultations.queue.assigned.emptyTitle'), 'queue-empty');
});

test('loading and failure states', async ({ page }) => {
  const patient = await createPatientAccount();
  const { id, subject } = await createConsultation(patient, 'Sick day plan');
  await signIn(page, patient.user.phone);
  await refuseRequests(page, '/consultations', { status: 503, code: 'server_error' });
  await openConsultationList(page);
  await captureWhenVisible(page, t('common.loadFailed'), 'error');

  await allowRequests(page, '/consultations');
  await refuseRequests(page, `/consultations/${id}`, { status: 404, code: 'not_found' });
  await getRow(page, subject).click();
  await captureWhenVisible(page, t('consultations.chat.unavailableTitle'), 'unavailable');

  await stallRequests(page, '/consultations');
  await page.reload();
  await openConsultationList(page);
  await saveScreenshot(page, 'consultations-loading');
});

test('a caregiver who owns no profile', async ({ page }) => {
  const caregiver = await createCaregiverAccount(await createPatientAccount());
  await signIn(page, caregiver.user.phone);
  await openConsultationList(page);
  await captureWhenVisible(page, t('consultations.ownerOnly.title'), 'owner-only');
});
