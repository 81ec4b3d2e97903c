import { useTranslation } from 'react-i18next';

import { createGlucoseAxis } from './axes';
import { Chart } from './Chart';
import { EntryMarkers, MARKER_OFFSETS, MARKER_ROWS_HEIGHT } from './EntryMarkers';
import { ReadingDots } from './ReadingDots';
import { isReading } from '../../domain/entries';
import { findNearestPoint } from '../../domain/glucose/chartGeometry';
import { computeGlucoseStatistics, listGlucoseValues } from '../../domain/glucose/statistics';
import { getEntryDay } from '../../domain/time';
import {
  formatEntryQuantity,
  formatEntryTitle,
  formatReadingExtremes,
  joinQuantity,
} from '../../locales/entryFormatters';
import { formatDay, formatEntryTime, formatTimeInRange } from '../../locales/formatters';

// A touch selects by time. Height only separates entries at about the same time.
const VERTICAL_DISTANCE_WEIGHT = 0.1;

function formatSummary(t, readings, profile) {
  if (readings.length === 0) return t('log.chart.noReadings');
  return t('log.chart.summary', {
    readings: t('log.readingCount', { count: readings.length }),
    extremes: formatReadingExtremes(t, readings, profile.unit),
    percent: formatTimeInRange(computeGlucoseStatistics(readings, profile).inRangePercent),
  });
}

/** Readings as dots, with carbs and insulin below. `timeAxis.getValue(entry)` positions each. */
export function EntriesChart({ entries, profile, timeAxis, height, highlightedId }) {
  const { t } = useTranslation();
  const readings = entries.filter(isReading);
  const markerEntries = entries.filter((entry) => entry.type in MARKER_OFFSETS);

  function locateEntries(plot, selectedEntries) {
    return selectedEntries.map((entry) => ({
      entry,
      x: plot.scaleX(timeAxis.getValue(entry)),
      y: isReading(entry)
        ? plot.scaleY(entry.glucoseMmol)
        : plot.bottom + MARKER_OFFSETS[entry.type],
    }));
  }

  function findSelection(plot, touch) {
    const isOnMarkers = touch.y > plot.bottom && markerEntries.length > 0;
    const point = findNearestPoint(
      locateEntries(plot, isOnMarkers ? markerEntries : readings),
      ({ x, y }) => Math.abs(x - touch.x) + Math.abs(y - touch.y) * VERTICAL_DISTANCE_WEIGHT,
    );
    if (!point) return null;
    const { x, y, entry } = point;
    const time = `${formatDay(t, getEntryDay(entry), 'short')} ${formatEntryTime(entry)}`;
    return {
      x,
      y,
      title: joinQuantity(formatEntryQuantity(t, entry, profile.unit)),
      detail: `${time}\n${formatEntryTitle(t, entry, profile)}`,
    };
  }

  return (
    <Chart
      height={height}
      footerHeight={markerEntries.length > 0 ? MARKER_ROWS_HEIGHT : 0}
      summary={formatSummary(t, readings, profile)}
      xAxis={timeAxis}
      yAxis={createGlucoseAxis(listGlucoseValues(readings), profile)}
      findSelection={findSelection}
    >
      {(plot) => (
        <>
          <ReadingDots
            points={locateEntries(plot, readings)}
            profile={profile}
            highlightedId={highlightedId}
          />
          <EntryMarkers points={locateEntries(plot, markerEntries)} />
        </>
      )}
    </Chart>
  );
}
