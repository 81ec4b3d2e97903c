import { renderSection } from './layout';
import { BAND_FILLS } from '../../../constants/colors';
import { HBA1C_REQUIRED_DAY_COUNT } from '../../../domain/glucose/hba1c';
import { HIGH_VARIABILITY_PERCENT } from '../../../domain/glucose/statistics';
import { floorPercent, roundOutOfRangePercents } from '../../../domain/numbers';
import { markup } from '../../../domain/reports/markup';
import { formatBandLimits } from '../../../locales/bandFormatters';
import {
  formatBandPercent,
  formatDayRange,
  formatTimeInRange,
  formatTimeOutOfRange,
} from '../../../locales/formatters';
import { formatCount, formatDecimalPercent, formatGlucoseWithUnit } from '../reportFormatters';

function renderFigure({ label, detail, value }) {
  return markup`<div class="figure row">
    <div>${label} <small>${detail}</small></div> <div class="value">${value}</div>
  </div>`;
}

export function renderBands({ t, profile: { unit } }, bandPercents) {
  const segments = Object.entries(bandPercents)
    .filter(([, percent]) => percent > 0)
    .map(
      ([band, percent]) =>
        markup`<div style="flex: ${percent} 0 3px; background: ${BAND_FILLS[band]}"></div>`,
    );
  const figures = Object.entries(formatBandLimits(unit)).map(([band, limits]) =>
    renderFigure({
      label: markup`<b class="${band}">${t(`common.bands.${band}`)}</b> ${limits}`,
      detail: t(`analysis.bands.goals.${band}`),
      value: formatBandPercent(bandPercents[band]),
    }),
  );
  const subtitle = t('analysis.bands.subtitle', { unit: t(`common.units.${unit}`) });
  return renderSection(
    { title: t('analysis.bands.title'), subtitle },
    markup`<div class="bands"><figure>${segments}</figure><div>${figures}</div></div>`,
  );
}

function describeHba1c(t, hba1c) {
  const dayCount = hba1c.qualifyingDayCount;
  if (hba1c.percent === null) {
    return {
      detail: t('analysis.hba1c.progress', {
        dayCount,
        requiredDayCount: HBA1C_REQUIRED_DAY_COUNT,
      }),
      value: t('analysis.hba1c.notEnoughData'),
    };
  }
  return {
    detail: t('reports.figures.hba1cBasis', { dayCount, dates: formatDayRange(t, hba1c) }),
    value: formatDecimalPercent(hba1c.percent),
  };
}

export function renderStatistics({ t, profile: { unit } }, { statistics, hba1c }, coverage) {
  const { sensorCount, sensorHourPercent } = coverage;
  const { belowRangePercent, aboveRangePercent } = roundOutOfRangePercents(statistics);
  const meterCount = statistics.readingCount - sensorCount;
  const figures = [
    {
      label: t('reports.summary.readings'),
      detail: t('reports.figures.readingKinds', { sensorCount, meterCount }),
      value: formatCount(t, statistics.readingCount),
    },
    {
      label: t('reports.figures.days'),
      detail:
        sensorCount > 0 &&
        t('reports.figures.sensorHours', { percent: floorPercent(sensorHourPercent) }),
      value: `${coverage.readingDayCount} / ${coverage.dayCount}`,
    },
    {
      label: t('reports.figures.inTarget'),
      detail: t('reports.figures.outOfTarget', {
        below: formatTimeOutOfRange(belowRangePercent),
        above: formatTimeOutOfRange(aboveRangePercent),
      }),
      value: formatTimeInRange(statistics.inRangePercent),
    },
    {
      label: t('reports.figures.mean'),
      value: formatGlucoseWithUnit(t, statistics.meanMmol, unit),
    },
    {
      label: t('reports.figures.deviation'),
      value: formatGlucoseWithUnit(t, statistics.standardDeviationMmol, unit),
    },
    {
      label: t('reports.figures.variation'),
      detail: t('reports.figures.variationGoal', { percent: HIGH_VARIABILITY_PERCENT }),
      value: formatDecimalPercent(statistics.coefficientOfVariationPercent),
    },
    { label: t('analysis.hba1c.title'), ...describeHba1c(t, hba1c) },
  ];
  return renderSection(
    { title: t('reports.figures.title'), subtitle: t('reports.figures.subtitle') },
    figures.map(renderFigure),
  );
}
