import { randomUUID } from 'node:crypto';

import { getButton, signIn } from './actions';
import { callApi, createPatientAccount, createPhoneNumber, createSession } from './api';
import { t } from './fixtures';

/** Finds the pressable row on the screen in front whose text starts with `text`. */
export const getRow = (page, text) => page.getByRole('button', { name: new RegExp(`^${text}`) });

export function createDoctor() {
  const fields = { role: 'staff', staffKind: 'doctor', verified: true, displayName: 'Dr Lin' };
  return createSession(createPhoneNumber(), fields);
}

/** Creates a family that shares its log and whose consultation `doctor` has accepted. */
export async function createConsultingFamily(doctor, { profile, entries } = {}) {
  const family = await createPatientAccount({
    profile: { shareLogWithCareTeam: true, ...profile },
    entries,
  });
  const body = {
    id: randomUUID(),
    profileId: family.profile.id,
    subject: 'Getting started',
    text: 'What should we do first?',
    attachedDayCount: 0,
  };
  await callApi('POST', '/consultations', { account: family, body });
  await callApi('POST', `/consultations/${body.id}/accept`, { account: doctor });
  return family;
}

export function startCarePlan(doctor, family, notes = '') {
  const body = { id: randomUUID(), intervalMonths: 2, notes };
  return callApi('POST', `/patients/${family.profile.id}/care-plans`, { account: doctor, body });
}

export async function fetchLatestPlan(family) {
  const path = `/profiles/${family.profile.id}/care-plans`;
  return (await callApi('GET', path, { account: family }))[0];
}

/** Runs the jobs for `plan` alone, and returns the date that they ran on. */
export async function runCareJobs(plan, daysAhead) {
  const path = `/dev/care-plans/${plan.id}/run-jobs`;
  return (await callApi('POST', path, { body: { daysAhead } })).today;
}

export async function openPatientList(page, phone) {
  await signIn(page, phone);
  await getButton(page, t('staff.shortcuts.Patients')).click();
}
