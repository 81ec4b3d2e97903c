import { ENTRY_TYPE_APPEARANCE } from '../../../constants/entryAppearance';
import { isSensorReading } from '../../../domain/entries';

// A filter is `all`, an entry type, or `sensor`. Only `sensor` lists sensor readings.
const NARROW_FILTERS = [...Object.keys(ENTRY_TYPE_APPEARANCE), 'sensor'];

const getEntryFilter = (entry) => (isSensorReading(entry) ? 'sensor' : entry.type);

/** Lists `all` and each other filter that matches any of `entries`. */
export function listFilters(entries) {
  const matchingFilters = new Set(entries.map(getEntryFilter));
  return ['all', ...NARROW_FILTERS.filter((filter) => matchingFilters.has(filter))];
}

export function applyFilter(entries, filter) {
  if (filter === 'all') return entries.filter((entry) => !isSensorReading(entry));
  return entries.filter((entry) => getEntryFilter(entry) === filter);
}

export function formatFilter(t, filter) {
  return t(
    filter in ENTRY_TYPE_APPEARANCE ? `common.entryTypes.${filter}` : `log.filters.${filter}`,
  );
}
