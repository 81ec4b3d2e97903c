import { randomUUID } from 'node:crypto';

import { getButton, openTab, signIn } from './actions';
import { callApi, createPatientAccount, createPhoneNumber, createSession } from './api';
import { API_PORT } from './environment';
import { t } from './fixtures';

// The test server has no TLS, so playing this URL fails.
export const FAILING_VIDEO_URL = `https://127.0.0.1:${API_PORT}/video.mp4`;

export function createDoctor() {
  return createSession(createPhoneNumber(), {
    role: 'staff',
    staffKind: 'doctor',
    verified: true,
    displayName: 'Dr Lin',
  });
}

export function createLecture(account, { title, startAt = new Date() }) {
  const body = { title, startAt, streamUrl: FAILING_VIDEO_URL };
  return callApi('PUT', `/lectures/${randomUUID()}`, { account, body });
}

export function selectHeaderTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function openLearnAsPatient(page, profile) {
  await signIn(page, (await createPatientAccount({ profile })).user.phone);
  await openTab(page, 'Learn');
}

export async function openCompose(page, account) {
  await signIn(page, account.user.phone);
  await openTab(page, 'Learn');
  await getButton(page, t('learn.compose.title')).click();
}
