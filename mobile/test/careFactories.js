import { randomUUID } from 'node:crypto';

export function buildFollowUp(overrides) {
  return {
    id: randomUUID(),
    dueDate: '2026-01-23',
    doneAt: null,
    status: 'scheduled',
    notes: '',
    ...overrides,
  };
}

export function buildCarePlan(overrides) {
  return {
    id: randomUUID(),
    phase: 'followUp',
    intensiveStart: '2025-08-24',
    intervalMonths: 2,
    nextFollowUp: '2026-01-23',
    endDate: null,
    notes: '',
    staff: { id: randomUUID(), displayName: 'Dr Lin', staffKind: 'doctor' },
    followUps: [
      buildFollowUp(),
      buildFollowUp({ status: 'done', doneAt: '2025-11-23T12:00:00Z', notes: 'Fewer night lows' }),
    ],
    ...overrides,
  };
}

export function buildPatient(overrides) {
  return {
    id: randomUUID(),
    name: 'Nora',
    birthDate: '2017-04-02',
    diagnosisDate: '2024-09-20',
    unit: 'mgdL',
    targetLow: 3.9,
    targetHigh: 10,
    isLogShared: true,
    lastReadingAt: '2026-01-05T08:00:00Z',
    carePlan: buildCarePlan(),
    hasColleaguePlan: false,
    clinicToday: '2026-01-05',
    ...overrides,
  };
}
