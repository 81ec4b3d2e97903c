import { buildEntry } from './api';
import { UTC_OFFSET_MINUTES } from './environment';
import { t } from './fixtures';
import { addDays, getEntryDay, HOUR_MS, MINUTE_MS } from '../../mobile/domain/time';
import { formatDay } from '../../mobile/locales/formatters';

function getPastDay(daysAgo) {
  const now = { time: new Date().toISOString(), utcOffsetMinutes: UTC_OFFSET_MINUTES };
  return addDays(getEntryDay(now), -daysAgo);
}

/** Builds an entry at `hour` on the tests' clock, where it is now after 14:00. */
export function buildPastEntry({ daysAgo, hour, ...overrides }) {
  const timeMs = Date.parse(getPastDay(daysAgo)) + hour * HOUR_MS - UTC_OFFSET_MINUTES * MINUTE_MS;
  return buildEntry({ time: new Date(timeMs).toISOString(), ...overrides });
}

export function openLogView(page, viewName) {
  return page.getByRole('tab', { name: t(`log.views.${viewName}`), exact: true }).click();
}

export function getCalendarCell(page, daysAgo) {
  const date = formatDay(t, getPastDay(daysAgo), 'dayAndMonth');
  return page.getByRole('button', { name: new RegExp(`^${date}`) });
}

export function scrollToTopOf(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
