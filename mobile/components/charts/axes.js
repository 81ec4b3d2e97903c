import { computeGlucoseAxis } from '../../domain/glucose/chartGeometry';
import { formatGlucose } from '../../domain/glucose/units';
import { getEntryHour } from '../../domain/time';
import { formatHour } from '../../locales/formatters';

/** Midnight to midnight on the patient's clock. */
export const CLOCK_AXIS = {
  domain: [0, 24],
  ticks: [6, 12, 18, 0, 24].map((hour) => ({ value: hour, label: formatHour(hour) })),
  getValue: getEntryHour,
};

export function createGlucoseAxis(valuesMmol, profile) {
  const { domain, tickValues } = computeGlucoseAxis(valuesMmol, profile);
  return {
    domain,
    ticks: tickValues.map((value) => ({ value, label: formatGlucose(value, profile.unit) })),
    targetRange: [profile.targetLow, profile.targetHigh],
  };
}
