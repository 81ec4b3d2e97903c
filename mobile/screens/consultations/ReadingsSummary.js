import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TrendChart } from '../../components/charts/TrendChart';
import { Figure, FigureRow } from '../../components/log/Figures';
import { computeGlucoseStatistics } from '../../domain/glucose/statistics';
import { roundOutOfRangePercents } from '../../domain/numbers';
import { formatGlucoseQuantity } from '../../locales/entryFormatters';
import { formatTimeInRange, formatTimeOutOfRange } from '../../locales/formatters';

// Memoised because two weeks of sensor data are 4,000 dots, and a chat rerenders on every event.
export const ReadingsSummary = memo(function ReadingsSummary({ readings, profile }) {
  const { t } = useTranslation();
  const statistics = roundOutOfRangePercents(computeGlucoseStatistics(readings, profile));
  return (
    <>
      <FigureRow>
        <Figure
          label={t('common.bands.inRange')}
          quantity={{ value: formatTimeInRange(statistics.inRangePercent) }}
        />
        <Figure
          label={t('consultations.attachment.belowRange')}
          quantity={{ value: formatTimeOutOfRange(statistics.belowRangePercent) }}
        />
        <Figure
          label={t('consultations.attachment.mean')}
          quantity={formatGlucoseQuantity(t, statistics.meanMmol, profile.unit)}
        />
      </FigureRow>
      <TrendChart entries={readings} profile={profile} />
    </>
  );
});
