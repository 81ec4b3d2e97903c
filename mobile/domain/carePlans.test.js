import {
  computeIntensiveDayNumber,
  findMissedFollowUp,
  getPatientStatus,
  INTERVAL_MONTH_COUNTS,
  MAX_CARE_NOTES_LENGTH,
} from './carePlans';
import { getFieldSchema } from '../test/openApi';

test.each([
  ['2025-12-31', 1],
  ['2026-01-01', 1],
  ['2026-01-12', 12],
  ['2026-01-30', 30],
  ['2026-02-03', 30],
])('on %s an intensive month from 1 January is at day %i', (today, expected) => {
  expect(computeIntensiveDayNumber({ intensiveStart: '2026-01-01' }, today)).toBe(expected);
});

test.each([
  ['noPlan', { planPhase: null }],
  ['intensive', { planPhase: 'intensive', nextFollowUp: '2026-03-01' }],
  ['upcoming', { planPhase: 'followUp', nextFollowUp: '2026-01-06' }],
  ['due', { planPhase: 'followUp', nextFollowUp: '2026-01-05' }],
  ['missed', { planPhase: 'followUp', nextFollowUp: '2026-02-01', missedFollowUp: '2025-12-01' }],
])('a patient has status %s', (expected, patient) => {
  expect(getPatientStatus(patient, '2026-01-05')).toBe(expected);
});

test.each([
  [['scheduled', 'missed', 'done'], { status: 'missed' }],
  [['scheduled', 'done', 'missed'], undefined],
  [['scheduled'], undefined],
])('the missed follow-up among %j is %j', (statuses, expected) => {
  const followUps = statuses.map((status) => ({ status }));

  expect(findMissedFollowUp({ followUps })).toEqual(expected);
});

test('the intervals match the server', () => {
  expect(getFieldSchema('NewCarePlanRequest', 'intervalMonths')).toMatchObject({
    minimum: INTERVAL_MONTH_COUNTS[0],
    maximum: INTERVAL_MONTH_COUNTS.at(-1),
  });
});

test.each(['NewCarePlanRequest', 'FollowUpRequest', 'CheckInRequest'])(
  'the length limit of %s.notes matches the server',
  (componentName) => {
    expect(getFieldSchema(componentName, 'notes').maxLength).toBe(MAX_CARE_NOTES_LENGTH);
  },
);
