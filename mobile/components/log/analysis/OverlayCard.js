import { useTranslation } from 'react-i18next';

import { Card } from '../../Card';
import { CLOCK_AXIS } from '../../charts/axes';
import { EntriesChart } from '../../charts/EntriesChart';
import { PercentileChart } from '../../charts/PercentileChart';

const CHART_HEIGHT = 156;

/** All days folded onto 24 hours: percentile bands, or the readings themselves when sparse. */
export function OverlayCard({ overlay: { hourlyPercentiles, readings }, profile }) {
  const { t } = useTranslation();
  if (hourlyPercentiles) {
    return (
      <Card title={t('analysis.overlay.title')} subtitle={t('analysis.overlay.bandsSubtitle')}>
        <PercentileChart
          hourlyPercentiles={hourlyPercentiles}
          profile={profile}
          height={CHART_HEIGHT}
        />
      </Card>
    );
  }
  return (
    <Card title={t('analysis.overlay.title')} subtitle={t('analysis.overlay.pointsSubtitle')}>
      <EntriesChart
        entries={readings}
        profile={profile}
        timeAxis={CLOCK_AXIS}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}
