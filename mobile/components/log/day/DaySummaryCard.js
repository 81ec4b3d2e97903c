import { useTranslation } from 'react-i18next';

import { isReading } from '../../../domain/entries';
import { summarizeReadings } from '../../../domain/glucose/daySummary';
import { computeTotals } from '../../../domain/glucose/totals';
import {
  formatCarbsQuantity,
  formatGlucoseQuantity,
  formatInsulinQuantity,
} from '../../../locales/entryFormatters';
import { MISSING_VALUE } from '../../../locales/formatters';
import { Card } from '../../Card';
import { CLOCK_AXIS } from '../../charts/axes';
import { ChartLegend } from '../../charts/ChartLegend';
import { EntriesChart } from '../../charts/EntriesChart';
import { Divider } from '../../Divider';
import { Pill } from '../../Pill';
import { Text } from '../../Text';
import { useTheme } from '../../ThemeProvider';
import { Figure, FigureRow } from '../Figures';
import { TimeInRangeHeadline } from '../TimeInRangeHeadline';

const CHART_HEIGHT = 128;
// Nothing logged does not mean that nothing was eaten or injected.
const UNLOGGED_QUANTITY = { value: MISSING_VALUE };

export function DaySummaryCard({ entries, profile }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const summary = summarizeReadings(entries.filter(isReading), profile);
  const totals = computeTotals(entries);
  const hasCarbs = entries.some((entry) => entry.type === 'carbs');
  const hasInsulin = entries.some((entry) => entry.type === 'insulin');
  const legendItems = [
    hasCarbs && { label: t('log.chart.meals'), fill: colors.carbs, isRound: true },
    hasInsulin && { label: t('log.chart.doses', totals), fill: colors.insulin },
  ].filter(Boolean);
  return (
    <Card>
      {summary.readingCount > 0 ? (
        <TimeInRangeHeadline inRangePercent={summary.inRangePercent}>
          {summary.lowCount > 0 && (
            <Pill
              tone="low"
              icon="caret-down"
              label={t('log.lowCount', { count: summary.lowCount })}
            />
          )}
        </TimeInRangeHeadline>
      ) : (
        <Text variant="section">{t('log.noReadings')}</Text>
      )}
      <EntriesChart
        entries={entries}
        profile={profile}
        timeAxis={CLOCK_AXIS}
        height={CHART_HEIGHT}
      />
      {legendItems.length > 0 && <ChartLegend items={legendItems} />}
      <Divider />
      <FigureRow>
        <Figure
          label={t('analysis.mean')}
          quantity={formatGlucoseQuantity(t, summary.meanMmol, profile.unit)}
        />
        <Figure
          label={t('log.totalCarbs')}
          quantity={hasCarbs ? formatCarbsQuantity(t, totals.carbsG) : UNLOGGED_QUANTITY}
        />
        <Figure
          label={t('log.totalInsulin')}
          quantity={hasInsulin ? formatInsulinQuantity(t, totals.insulinUnits) : UNLOGGED_QUANTITY}
        />
      </FigureRow>
    </Card>
  );
}
