import { computeAgeYears } from '../../../domain/profiles';
import { getLocalDay } from '../../../domain/time';
import { formatAge } from '../../../locales/formatters';

export function formatPatientAge(t, { birthDate }, now) {
  return t('profiles.age', { count: computeAgeYears(birthDate, getLocalDay(now)) });
}

export function formatLastReading(t, { isLogShared, lastReadingAt }, now) {
  if (!isLogShared) return t('care.logNotShared.title');
  if (!lastReadingAt) return t('home.noReadingsYet');
  return t('care.patients.lastReading', { age: formatAge(t, lastReadingAt, now) });
}
