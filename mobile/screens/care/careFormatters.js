import { computeIntensiveDayNumber, INTENSIVE_DAY_COUNT } from '../../domain/carePlans';
import { countDaysBetween } from '../../domain/time';
import { formatAge, formatDay, joinDetails } from '../../locales/formatters';

export function formatDaysUntil(t, dueDate, today) {
  const count = countDaysBetween(today, dueDate);
  if (count < 0) return t('care.due.overdue', { count: -count });
  if (count === 0) return t('care.due.today');
  return count === 1 ? t('care.due.tomorrow') : t('care.due.inDays', { dayCount: count });
}

/** Describes the next follow-up of an active `plan`, which may be absent, in one line. */
export function formatNextFollowUp(t, plan, today) {
  if (!plan) return t('care.noPlan.title');
  if (plan.phase === 'followUp') {
    const { nextFollowUp } = plan;
    return joinDetails([formatDay(t, nextFollowUp), formatDaysUntil(t, nextFollowUp, today)]);
  }
  return joinDetails([
    t('care.aroundDate', { date: formatDay(t, plan.nextFollowUp, 'short') }),
    t('care.intensive.progress', {
      dayNumber: computeIntensiveDayNumber(plan, today),
      dayCount: INTENSIVE_DAY_COUNT,
    }),
  ]);
}

export function formatStaffName(t, staff) {
  return staff?.displayName || t('care.unnamedStaff');
}

export function formatLastReading(t, { isLogShared, lastReadingAt }, now) {
  if (!isLogShared) return t('care.logNotShared.title');
  if (!lastReadingAt) return t('home.noReadingsYet');
  return t('care.patients.lastReading', { age: formatAge(t, lastReadingAt, now) });
}
