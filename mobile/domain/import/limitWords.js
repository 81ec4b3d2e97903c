import { buildLimitFields } from './measurements';
import { classifyGlucose } from '../glucose/classification';

// Letters of any script, and so not a placeholder such as "-", "N/A" or "#VALUE!".
const WORD_PATTERN = /^(?!(na|nan|null|none|inf|err|error)$)[a-z\u00c0-\u1fff\u3040-\ud7ff]+$/;
const LIMIT_BY_BAND = { veryLow: 'low', veryHigh: 'high' };

/**
 * Learns a file's translations of Low and High: a sensor leaves and re-enters its range through
 * very low or very high readings, so those stand beside the word.
 */
export class LimitWords {
  neighboursByWord = new Map();
  previousMeasurement = null;

  /** Takes every measurement of the file, in file order. */
  addMeasurement(measurement) {
    if ((measurement.fields ?? measurement.device)?.readingKind !== 'sensor') return;
    const previous = this.previousMeasurement;
    this.previousMeasurement = measurement;
    if (previous?.fields && !measurement.fields) this.addNeighbour(measurement, previous);
    if (previous && !previous.fields && measurement.fields)
      this.addNeighbour(previous, measurement);
  }

  addNeighbour({ text }, { fields }) {
    const word = text.toLowerCase();
    if (!WORD_PATTERN.test(word)) return;
    const counts = this.neighboursByWord.get(word) ?? { low: 0, high: 0, other: 0 };
    counts[LIMIT_BY_BAND[classifyGlucose(fields.glucoseMmol)] ?? 'other'] += 1;
    this.neighboursByWord.set(word, counts);
  }

  /** Returns the entry fields of a skipped measurement whose text means Low or High, or null. */
  findFields({ text, device }) {
    const counts = device && this.neighboursByWord.get(text.toLowerCase());
    if (!counts) return null;
    const totalCount = counts.low + counts.high + counts.other;
    const limit = ['low', 'high'].find((name) => counts[name] > totalCount / 2);
    return limit ? buildLimitFields(limit, device) : null;
  }
}
