import { randomUUID } from 'node:crypto';

export const TEST_USER = {
  id: '11111111-1111-4111-8111-111111111111',
  phone: '+8613800138000',
  displayName: 'Mum',
  language: 'en',
  role: 'patient',
  staffKind: '',
  verified: false,
};

export const TEST_APP_CONFIG = {
  helplinePhone: '+1 202 555 0199',
  emergencyPhone: '120',
  clinicName: 'Test Clinic',
  clinicAddress: '1 Example Road',
  clinicPhone: '+1 202 555 0198',
  bankTransferDetails: 'Test Bank 0000 1111',
};

export function buildProfile(overrides) {
  return {
    id: randomUUID(),
    ownerUserId: TEST_USER.id,
    name: 'Mia',
    birthDate: '2017-04-02',
    diagnosisDate: '2024-09-20',
    sex: 'female',
    unit: 'mmolL',
    targetLow: 3.9,
    targetHigh: 10,
    isGuardian: true,
    communityTag: 'none',
    shareLogWithCareTeam: false,
    keepMealPhotos: true,
    insulinConfirmationUnits: 15,
    accessRole: 'owner',
    authors: [{ id: TEST_USER.id, displayName: TEST_USER.displayName }],
    ...overrides,
  };
}

/** Builds a meter reading on 2026-01-05, or with `overrides` any other entry. */
export function buildEntry(overrides = {}) {
  const isReading = (overrides.type ?? 'glucose') === 'glucose';
  return {
    id: randomUUID(),
    time: '2026-01-05T08:00:00.000Z',
    utcOffsetMinutes: 0,
    mealTag: 'other',
    source: 'manual',
    updatedAt: '2026-01-05T08:00:00.000Z',
    deleted: false,
    ...(isReading && { type: 'glucose', glucoseMmol: 5.6, readingKind: 'meter' }),
    ...overrides,
  };
}
