import { classifyGlucose } from './glucose/classification';
import { HOUR_MS, MINUTE_MS } from './time';

const KETONE_LIMITS_MMOL = { raised: 0.6, high: 1.6, veryHigh: 3 };
// An entry dated "1 h ago" still alerts, although it is slightly older by the time it is saved.
const ALERT_AGE_LIMIT_MS = HOUR_MS + MINUTE_MS;
const GLUCOSE_ALERT_KINDS = { veryLow: 'veryLow', low: 'low', veryHigh: 'high' };
const KETONE_ALERT_KINDS = {
  raised: 'ketonesRaised',
  high: 'ketonesHigh',
  veryHigh: 'ketonesVeryHigh',
};
const ALERT_KINDS_BY_URGENCY = [
  'veryLow',
  'low',
  'ketonesVeryHigh',
  'ketonesHigh',
  'ketonesRaised',
  'high',
];

/** Returns the level of blood ketones: normal, raised, high or veryHigh. */
export function classifyKetones(ketonesMmol) {
  if (ketonesMmol >= KETONE_LIMITS_MMOL.veryHigh) return 'veryHigh';
  if (ketonesMmol >= KETONE_LIMITS_MMOL.high) return 'high';
  if (ketonesMmol >= KETONE_LIMITS_MMOL.raised) return 'raised';
  return 'normal';
}

/** Returns the kind of alert that the value of `entry` calls for at any age, or undefined. */
export function getAlertKind(entry) {
  if (entry.type === 'glucose') return GLUCOSE_ALERT_KINDS[classifyGlucose(entry.glucoseMmol)];
  if (entry.type === 'ketones') return KETONE_ALERT_KINDS[classifyKetones(entry.ketonesMmol)];
  return undefined;
}

/** Returns which of the `entries` saved together open an alert, most urgent first. */
export function listAlertEntries(entries, now) {
  const recentEntries = entries.filter(
    (entry) => now - Date.parse(entry.time) < ALERT_AGE_LIMIT_MS,
  );
  // The high alert asks for a ketone check.
  const hasKetones = entries.some((entry) => entry.type === 'ketones');
  const kinds = ALERT_KINDS_BY_URGENCY.filter((kind) => kind !== 'high' || !hasKetones);
  return kinds.flatMap((kind) => recentEntries.filter((entry) => getAlertKind(entry) === kind));
}
