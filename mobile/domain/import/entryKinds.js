export const ENTRY_TYPE_BY_KIND = {
  sensor: 'glucose',
  meter: 'glucose',
  rapid: 'insulin',
  basal: 'insulin',
  carbs: 'carbs',
  ketones: 'ketones',
  exercise: 'exercise',
  note: 'note',
};

/** Returns a key of ENTRY_TYPE_BY_KIND, or undefined for insulin whose kind is not known. */
export function getEntryKind({ type, readingKind, insulinKind }) {
  if (type === 'glucose') return readingKind;
  return type === 'insulin' ? insulinKind : type;
}

export function getEntryAmount(entry) {
  return entry.glucoseMmol ?? entry.insulinUnits ?? entry.carbsG ?? entry.ketonesMmol ?? 0;
}
