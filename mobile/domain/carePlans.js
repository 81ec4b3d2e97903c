import { addDays, countDaysBetween } from './time';

export const INTENSIVE_DAY_COUNT = 30;
export const INTERVAL_MONTH_COUNTS = [1, 2, 3];
export const MAX_CARE_NOTES_LENGTH = 2000;
const MAX_RESCHEDULE_DAY_COUNT = 180;

export function findActivePlan(plans) {
  return plans.find((plan) => plan.phase !== 'ended');
}

export function findScheduledFollowUp(plan) {
  return plan.followUps.find((followUp) => followUp.status === 'scheduled');
}

/** Returns the latest past follow-up if it was missed. */
export function findMissedFollowUp(plan) {
  const latestFollowUp = plan.followUps.find((followUp) => followUp.status !== 'scheduled');
  return latestFollowUp?.status === 'missed' ? latestFollowUp : undefined;
}

export function getIntensiveRange(intensiveStart) {
  return { firstDay: intensiveStart, lastDay: addDays(intensiveStart, INTENSIVE_DAY_COUNT - 1) };
}

/** Returns the days that a scheduled follow-up can be moved to. */
export function getRescheduleRange(clinicToday) {
  return { firstDay: clinicToday, lastDay: addDays(clinicToday, MAX_RESCHEDULE_DAY_COUNT) };
}

/** Returns 1 to 30. It is clamped because the phone's date can differ from the clinic's. */
export function computeIntensiveDayNumber({ intensiveStart }, today) {
  return Math.min(Math.max(countDaysBetween(intensiveStart, today) + 1, 1), INTENSIVE_DAY_COUNT);
}

/** Returns missed, due, upcoming, intensive or noPlan for an item of the patient list. */
export function getPatientStatus({ planPhase, nextFollowUp, missedFollowUp }, today) {
  if (!planPhase) return 'noPlan';
  if (planPhase === 'intensive') return 'intensive';
  if (missedFollowUp) return 'missed';
  return nextFollowUp <= today ? 'due' : 'upcoming';
}
