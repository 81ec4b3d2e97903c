import { randomUUID } from 'node:crypto';

import { confirmDialog, getButton, getTextbox } from './actions';
import { buildEntry, callApi, createPhoneNumber, createSession } from './api';
import { t } from './fixtures';
import { getRow } from './profileActions';

export function createDoctorAccount() {
  const user = { role: 'staff', staffKind: 'doctor', verified: true, displayName: 'Dr Chen' };
  return createSession(createPhoneNumber(), user);
}

/** Builds a reading every half hour for almost three days. */
export function buildRecentReadings() {
  return Array.from({ length: 140 }, (_, index) => {
    const glucoseMmol = Number(
      (7.4 + 2.6 * Math.sin(index / 2.5) + 1.2 * Math.sin(index / 7.6)).toFixed(1),
    );
    return buildEntry({ minutesAgo: 10 + index * 30, glucoseMmol, readingKind: 'sensor' });
  });
}

export function createConsultation(account, subject) {
  const body = {
    id: randomUUID(),
    profileId: account.profile.id,
    subject,
    text: 'Nora went low twice after swimming this week. What can we change?',
    attachedDayCount: 3,
  };
  return callApi('POST', '/consultations', { account, body });
}

export function acceptConsultation(account, consultation) {
  return callApi('POST', `/consultations/${consultation.id}/accept`, { account });
}

export function postMessage(account, consultation, text) {
  const body = { clientId: randomUUID(), text };
  return callApi('POST', `/consultations/${consultation.id}/messages`, { account, body });
}

export async function openConsultationList(page) {
  await getRow(page, t('home.askCareTeam.title')).click();
}

export async function fillQuestion(page, subject, text) {
  await getTextbox(page, t('consultations.form.subject')).fill(subject);
  await getTextbox(page, t('consultations.form.text')).fill(text);
}

export const getComposer = (page) => getTextbox(page, t('consultations.chat.message'));

export function getAcceptButton(page, subject) {
  return getButton(page, t('consultations.queue.acceptLabel', { subject }));
}

export async function sendChatMessage(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, t('consultations.chat.send')).click();
}

export async function closeConsultation(page) {
  await getButton(page, t('consultations.close.action')).click();
  await confirmDialog(page, t('consultations.close.action'));
}
