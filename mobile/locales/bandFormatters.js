import { BAND_LIMITS_MGDL } from '../domain/glucose/classification';
import { convertMgdlToMmol, formatGlucose } from '../domain/glucose/units';

/** Returns the limits of each band in `unit`, highest band first. */
export function formatBandLimits(unit) {
  const { veryLow, low, high, veryHigh } = BAND_LIMITS_MGDL;
  const formatLimit = (limitMgdl) => formatGlucose(convertMgdlToMmol(limitMgdl), unit);
  return {
    veryHigh: `>${formatLimit(veryHigh)}`,
    high: `${formatLimit(high + 1)}–${formatLimit(veryHigh)}`,
    inRange: `${formatLimit(low)}–${formatLimit(high)}`,
    low: `${formatLimit(veryLow)}–${formatLimit(low - 1)}`,
    veryLow: `<${formatLimit(veryLow)}`,
  };
}
