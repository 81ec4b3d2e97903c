import { renderEmptyMessage, renderFacts, renderSection, renderTable } from './layout';
import { classifyKetones } from '../../../domain/alerts';
import { BAND_LIMITS_MGDL } from '../../../domain/glucose/classification';
import { convertMgdlToMmol } from '../../../domain/glucose/units';
import { markup } from '../../../domain/reports/markup';
import { getEntryDay } from '../../../domain/time';
import { formatEntryQuantity, joinQuantity } from '../../../locales/entryFormatters';
import {
  formatDay,
  formatEntryTime,
  joinDetails,
  MISSING_VALUE,
} from '../../../locales/formatters';
import { formatGlucoseWithUnit } from '../reportFormatters';

const MAX_LISTED_LOW_COUNT = 15;

function formatDateTime(t, entry) {
  return joinDetails([formatDay(t, getEntryDay(entry), 'full'), formatEntryTime(entry)]);
}

function formatValue({ t, profile }, entry) {
  return joinQuantity(formatEntryQuantity(t, entry, profile.unit));
}

function formatLimit({ t, profile }, band) {
  return formatGlucoseWithUnit(t, convertMgdlToMmol(BAND_LIMITS_MGDL[band]), profile.unit);
}

function renderLowList(context, lows) {
  const { t } = context;
  const counts = renderFacts([
    [t('reports.record.lows.all'), lows.length],
    [
      t('reports.record.lows.veryLow', { limit: formatLimit(context, 'veryLow') }),
      lows.filter(({ band }) => band === 'veryLow').length,
    ],
    [t('reports.record.lows.night'), lows.filter(({ isAtNight }) => isAtNight).length],
  ]);
  const renderLevel = ({ band }) => {
    const label = t(`reports.record.lows.levels.${band}`);
    return band === 'veryLow' ? markup`<b class="low">${label}</b>` : label;
  };
  const table = renderTable(lows.slice(-MAX_LISTED_LOW_COUNT), [
    [t('reports.columns.start'), ({ readings }) => formatDateTime(t, readings[0])],
    [
      t('reports.columns.end'),
      ({ readings }) => (readings.length > 1 ? formatEntryTime(readings.at(-1)) : MISSING_VALUE),
    ],
    [t('reports.columns.readings'), ({ readings }) => readings.length],
    [t('reports.columns.lowest'), ({ lowestReading }) => formatValue(context, lowestReading)],
    [t('reports.columns.level'), renderLevel],
  ]);
  const limitNote = t('reports.record.lows.latest', { lowCount: MAX_LISTED_LOW_COUNT });
  return markup`<div class="panel">${counts}</div>
    <small>${lows.length > MAX_LISTED_LOW_COUNT && limitNote}</small>${table}`;
}

export function renderLows(context, lows) {
  const { t } = context;
  const subtitle = t('reports.record.lows.subtitle', { limit: formatLimit(context, 'low') });
  return renderSection(
    { title: t('reports.record.lows.title'), subtitle },
    lows.length > 0
      ? renderLowList(context, lows)
      : renderEmptyMessage(t('reports.record.lows.empty')),
  );
}

export function renderKetones(context, ketoneTests) {
  const { t } = context;
  const renderLevel = ({ ketonesMmol }) => {
    const level = classifyKetones(ketonesMmol);
    const label = t(`entry.ketoneLevels.${level}`);
    return level === 'normal' ? label : markup`<b class="ketones">${label}</b>`;
  };
  const table = renderTable(ketoneTests, [
    [t('reports.columns.time'), (entry) => formatDateTime(t, entry)],
    [t('common.entryTypes.ketones'), (entry) => formatValue(context, entry)],
    [t('reports.columns.level'), renderLevel],
  ]);
  return renderSection(
    { title: t('reports.record.ketones.title'), subtitle: t('reports.record.ketones.subtitle') },
    ketoneTests.length > 0 ? table : renderEmptyMessage(t('reports.record.ketones.empty')),
  );
}
