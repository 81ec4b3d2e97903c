import { useTranslation } from 'react-i18next';

import { formatBandPercent } from '../../../locales/formatters';
import { Card } from '../../Card';
import { BandBar } from '../../charts/BandBar';
import { Column, Row } from '../../Layout';
import { Quantity } from '../../Quantity';
import { Text } from '../../Text';

// The limits as the consensus publishes them in each unit, highest band first.
const BAND_RANGE_LABELS = {
  veryHigh: { mmolL: '>13.9', mgdL: '>250' },
  high: { mmolL: '10.1–13.9', mgdL: '181–250' },
  inRange: { mmolL: '3.9–10.0', mgdL: '70–180' },
  low: { mmolL: '3.0–3.8', mgdL: '54–69' },
  veryLow: { mmolL: '<3.0', mgdL: '<54' },
};

function BandRow({ band, percent, unit }) {
  const { t } = useTranslation();
  return (
    <Row accessible>
      <Column fill>
        <Text variant="bodyStrong" color={band}>
          {t(`common.bands.${band}`)}
          <Text variant="caption" color="textMuted">{`  ${BAND_RANGE_LABELS[band][unit]}`}</Text>
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`analysis.bands.goals.${band}`)}
        </Text>
      </Column>
      <Quantity variant="section" value={formatBandPercent(percent)} />
    </Row>
  );
}

export function BandsCard({ bandPercents, unit }) {
  const { t } = useTranslation();
  const subtitle = t('analysis.bands.subtitle', { unit: t(`common.units.${unit}`) });
  return (
    <Card title={t('analysis.bands.title')} subtitle={subtitle}>
      <Row gap="lg" align="stretch">
        <BandBar isVertical percents={bandPercents} />
        <Column fill gap="sm">
          {Object.keys(BAND_RANGE_LABELS).map((band) => (
            <BandRow key={band} band={band} percent={bandPercents[band]} unit={unit} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}
