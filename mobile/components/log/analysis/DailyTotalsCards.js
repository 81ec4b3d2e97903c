import { useTranslation } from 'react-i18next';

import { computeDailyAverage } from '../../../domain/glucose/totals';
import { roundToDecimals } from '../../../domain/numbers';
import {
  formatCarbsQuantity,
  formatInsulinQuantity,
  joinQuantity,
} from '../../../locales/entryFormatters';
import { formatDay } from '../../../locales/formatters';
import { Card } from '../../Card';
import { ChartLegend } from '../../charts/ChartLegend';
import { DailyBarChart } from '../../charts/DailyBarChart';
import { useTheme } from '../../ThemeProvider';

function formatAverage(t, quantity, dayCount) {
  return t('analysis.totals.average', { amount: joinQuantity(quantity), count: dayCount });
}

export function DailyCarbsCard({ dailyTotals }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { average, dayCount } = computeDailyAverage(dailyTotals, 'carbsG');
  if (dayCount === 0) return null;
  const summary = formatAverage(t, formatCarbsQuantity(t, Math.round(average)), dayCount);
  const describeRow = ({ day, carbsG }) => ({
    title: carbsG > 0 ? joinQuantity(formatCarbsQuantity(t, carbsG)) : t('log.emptyDay.title'),
    detail: formatDay(t, day),
  });
  const series = [{ field: 'carbsG', fill: colors.carbs, opacity: 0.8 }];
  return (
    <Card title={t('analysis.totals.carbs')} subtitle={summary}>
      <DailyBarChart
        rows={dailyTotals}
        series={series}
        summary={summary}
        describeRow={describeRow}
      />
    </Card>
  );
}

export function DailyInsulinCard({ dailyTotals }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { average, dayCount } = computeDailyAverage(dailyTotals, 'insulinUnits');
  if (dayCount === 0) return null;
  const summary = formatAverage(t, formatInsulinQuantity(t, roundToDecimals(average, 1)), dayCount);
  const series = [
    {
      field: 'basalUnits',
      label: t('common.insulinKinds.basal'),
      fill: colors.insulin,
      opacity: 0.4,
    },
    { field: 'rapidUnits', label: t('common.insulinKinds.rapid'), fill: colors.insulin },
  ];

  function describeRow(totals) {
    const dayLabel = formatDay(t, totals.day);
    if (totals.insulinUnits === 0) return { title: t('log.emptyDay.title'), detail: dayLabel };
    return {
      title: joinQuantity(formatInsulinQuantity(t, totals.insulinUnits)),
      detail: `${dayLabel}\n${t('analysis.totals.insulinKinds', totals)}`,
    };
  }

  return (
    <Card title={t('analysis.totals.insulin')} subtitle={summary}>
      <DailyBarChart
        rows={dailyTotals}
        series={series}
        summary={summary}
        describeRow={describeRow}
      />
      <ChartLegend items={series} />
    </Card>
  );
}
