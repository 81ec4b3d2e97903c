import { getUtcOffsetMinutes } from '../../domain/import/timeZones';
import { formatDay } from '../../locales/formatters';

export const CITIES_KEY = 'fileImport.timeZone.cities';
export const FORMAT_ICONS = {
  clarity: 'pulse',
  libreView: 'radio-button-on',
  mySugr: 'water',
  isletta: 'leaf',
};

/** Includes years, since an export can be old or span several. */
export function formatFullDayRange(t, { firstDay, lastDay }) {
  return [...new Set([firstDay, lastDay])].map((day) => formatDay(t, day, 'full')).join(' – ');
}

/** Formats the zone's present offset. */
export function formatUtcOffset(timeZone) {
  const offsetMinutes = getUtcOffsetMinutes(timeZone, Date.now());
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** Returns null for a zone that is a fixed offset. */
export function formatZoneCity(t, timeZone) {
  if (/^(Etc\/|UTC)/.test(timeZone)) return null;
  const city = timeZone.split('/').at(-1);
  return t(`${CITIES_KEY}.${city}`, { defaultValue: city.replaceAll('_', ' ') });
}
