import { useTranslation } from 'react-i18next';

import { EntriesChart } from './EntriesChart';
import { findNewestEntry, isReading } from '../../domain/entries';
import { listTimeTicksMs } from '../../domain/glucose/chartGeometry';
import { computeExtent } from '../../domain/numbers';
import { DAY_MS, getEntryDay, getEntryHour, HOUR_MS } from '../../domain/time';
import { formatDay, formatEntryTime } from '../../locales/formatters';

const CHART_HEIGHT = 108;
const MIN_DURATION_MS = 3 * HOUR_MS;
// A label this close to the left edge could not be centred on its time.
const UNLABELLED_START_RATIO = 0.05;

const getTimeMs = (entry) => Date.parse(entry.time);

function computeDomain(entries) {
  const [firstMs, lastMs] = computeExtent(entries.map(getTimeMs));
  return [Math.min(firstMs, lastMs - MIN_DURATION_MS), lastMs];
}

function listTicks(t, [startMs, endMs], utcOffsetMinutes) {
  const spansDays = endMs - startMs > DAY_MS;
  const firstLabelMs = startMs + (endMs - startMs) * UNLABELLED_START_RATIO;
  return listTimeTicksMs([firstLabelMs, endMs], utcOffsetMinutes).map((value) => {
    const tickTime = { time: new Date(value).toISOString(), utcOffsetMinutes };
    const label =
      spansDays && getEntryHour(tickTime) === 0
        ? formatDay(t, getEntryDay(tickTime), 'short')
        : formatEntryTime(tickTime);
    return { value, label };
  });
}

/**
 * Plots `entries` over elapsed time, or nothing if they include no reading. The axis spans the
 * entries, or `liveDomain` of `[startMs, nowMs]`, whose end is labelled as now.
 */
export function TrendChart({ entries, profile, liveDomain }) {
  const { t } = useTranslation();
  const latestReading = findNewestEntry(entries.filter(isReading));
  if (!latestReading) return null;
  const domain = liveDomain ?? computeDomain(entries);
  const endTicks = liveDomain ? [{ value: domain[1], label: t('log.chart.now') }] : [];
  const ticks = [...endTicks, ...listTicks(t, domain, latestReading.utcOffsetMinutes)];
  return (
    <EntriesChart
      entries={entries}
      profile={profile}
      timeAxis={{ domain, ticks, getValue: getTimeMs }}
      height={CHART_HEIGHT}
      highlightedId={latestReading.id}
    />
  );
}
