import { randomInt, randomUUID } from 'node:crypto';

import { API_URL, UTC_OFFSET_MINUTES } from './environment';

export async function callApi(method, path, { account, body } = {}) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.tokens.access}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function createPhoneNumber() {
  return `+86138${String(randomInt(1e8)).padStart(8, '0')}`;
}

export async function readSignInCode(phone) {
  const { message } = await callApi('GET', `/dev/sms?${new URLSearchParams({ phone })}`);
  return message.text.match(/\d{6}/)[0];
}

/** Returns `{ tokens, user }`. It uses no code, so parallel tests can share a test login. */
export function createSession(phone, newUserFields) {
  return callApi('POST', '/dev/sessions', { body: { phone, user: newUserFields } });
}

/** Builds a meter reading, or with `overrides` any other entry. */
export function buildEntry({ minutesAgo = 0, ...overrides } = {}) {
  const time = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  const isReading = (overrides.type ?? 'glucose') === 'glucose';
  return {
    id: randomUUID(),
    time,
    updatedAt: time,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    ...(isReading && { type: 'glucose', glucoseMmol: 5.6, readingKind: 'meter' }),
    ...overrides,
  };
}

export function uploadEntries(account, entries) {
  const body = { profileId: account.profile.id, cursor: 0, entries };
  return callApi('POST', '/sync', { account, body });
}

/** Creates a new guardian with one profile, and returns `{ tokens, user, profile }`. */
export async function createPatientAccount({ profile: profileOverrides, entries = [] } = {}) {
  const session = await createSession(createPhoneNumber());
  const body = {
    id: randomUUID(),
    name: 'Nora',
    birthDate: '2017-04-02',
    diagnosisDate: '2025-09-20',
    sex: 'female',
    targetLow: 3.9,
    targetHigh: 10,
    isGuardian: true,
    ...profileOverrides,
  };
  const profile = await callApi('POST', '/profiles', { account: session, body });
  const account = { ...session, profile };
  await uploadEntries(account, entries);
  return account;
}
