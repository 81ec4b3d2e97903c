import { randomUUID } from 'node:crypto';

import {
  allowRequests,
  getButton,
  getRadio,
  getText,
  openTab,
  refuseRequests,
  signIn,
  stallRequests,
} from '../support/actions';
import { createPatientAccount } from '../support/api';
import {
  acceptConsultation,
  buildRecentReadings,
  closeConsultation,
  createConsultation,
  createDoctorAccount,
  fillQuestion,
  getAcceptButton,
  getComposer,
  openConsultationList,
  postMessage,
  sendChatMessage,
} from '../support/consultationActions';
import { addEntry } from '../support/entryActions';
import { expect, t, test } from '../support/fixtures';
import { getRow } from '../support/profileActions';

// Parallel tests share one queue.
const createSubject = () => `Lows after swimming ${randomUUID().slice(0, 8)}`;

async function openAssignedChat(page) {
  const patient = await createPatientAccount();
  const doctor = await createDoctorAccount();
  const consultation = await createConsultation(patient, createSubject());
  await acceptConsultation(doctor, consultation);
  await signIn(page, patient.user.phone);
  await openConsultationList(page);
  await getRow(page, consultation.subject).click();
  await expect(getComposer(page)).toBeVisible();
  return { consultation, doctor };
}

test('acceptance 8: staff accept a question, answer in real time, and are rated after close', async ({
  page,
  openDevice,
}) => {
  const subject = createSubject();
  const patient = await createPatientAccount({ entries: buildRecentReadings() });
  const staffPage = await openDevice();
  await signIn(staffPage, (await createDoctorAccount()).user.phone);
  await openTab(staffPage, 'Staff');
  await signIn(page, patient.user.phone);
  await openConsultationList(page);
  const fiveStars = getRadio(page, t('consultations.rating.stars', { count: 5 }));

  await getButton(page, t('consultations.list.ask')).click();
  await fillQuestion(page, subject, 'What can we change?');
  await getButton(page, t('consultations.form.submit')).click();
  await expect(getText(page, t('consultations.waiting.title'))).toBeVisible();

  await getAcceptButton(staffPage, subject).click();
  await expect(getText(staffPage, 'What can we change?')).toBeVisible();
  await expect(getText(staffPage, t('consultations.attachment.title'))).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Dr Chen' })).toBeVisible();

  // With HTTP fetches failing, only the socket can deliver the answer.
  await page.route(/\/messages\?after=/, (route) => route.abort());
  await getComposer(staffPage).fill('When');
  await expect(getText(page, t('consultations.chat.typing'))).toBeVisible();
  await sendChatMessage(staffPage, 'When does she swim?');
  await expect(getText(page, 'When does she swim?')).toBeVisible();
  await expect(fiveStars).toBeHidden();

  await closeConsultation(staffPage);
  await fiveStars.click();
  await expect(getText(page, t('consultations.rating.saved'))).toBeVisible();
});

test('a message that was sent while the phone was offline arrives on reconnect', async ({
  page,
}) => {
  const { consultation, doctor } = await openAssignedChat(page);
  await page.context().setOffline(true);
  await expect(getText(page, t('common.offline'))).toBeVisible();
  await postMessage(doctor, consultation, 'Are you still there?');

  await page.context().setOffline(false);

  await expect(getText(page, 'Are you still there?')).toBeVisible();
});

test('an unsent message can be sent after an app restart', async ({ page }) => {
  await openAssignedChat(page);
  await page.context().setOffline(true);
  await sendChatMessage(page, 'She swims at four.');
  await expect(getText(page, t('consultations.chat.failed'))).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await openConsultationList(page);

  await getText(page, t('consultations.list.unsent')).click();
  await getButton(page, t('common.retry')).click();

  await expect(page.getByText(`· ${t('consultations.chat.sent')}`)).toHaveCount(2);
});

test('the attachment includes a reading that had not synced yet', async ({ page }) => {
  await signIn(page, (await createPatientAccount()).user.phone);
  await refuseRequests(page, '/sync', { status: 503, code: 'server_error' });
  await addEntry(page, { value: '6.2' });
  await openConsultationList(page);
  await getButton(page, t('consultations.list.ask')).click();
  await fillQuestion(page, createSubject(), 'Is this in range?');
  await allowRequests(page, '/sync');

  await getButton(page, t('consultations.form.submit')).click();

  await expect(getText(page, t('consultations.attachment.title'))).toBeVisible();
});

test('the staff side of a chat opens the care plan editor', async ({ page }) => {
  const consultation = await createConsultation(await createPatientAccount(), createSubject());
  await signIn(page, (await createDoctorAccount()).user.phone);
  await getAcceptButton(page, consultation.subject).click();

  await getButton(page, t('consultations.chat.carePlan')).click();

  await expect(getButton(page, t('care.editor.start'))).toBeVisible();
});

test('the second staff member to accept is told that a colleague has the question', async ({
  page,
}) => {
  const consultation = await createConsultation(await createPatientAccount(), createSubject());
  await signIn(page, (await createDoctorAccount()).user.phone);
  await openTab(page, 'Staff');
  await expect(getAcceptButton(page, consultation.subject)).toBeVisible();
  await stallRequests(page, '/consultations/queue');
  await acceptConsultation(await createDoctorAccount(), consultation);

  await getAcceptButton(page, consultation.subject).click();

  await expect(getText(page, t('errors.consultation_not_open'))).toBeVisible();
});
