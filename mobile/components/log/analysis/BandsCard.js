import { useTranslation } from 'react-i18next';

import { formatBandLimits } from '../../../locales/bandFormatters';
import { formatBandPercent } from '../../../locales/formatters';
import { Card } from '../../Card';
import { BandBar } from '../../charts/BandBar';
import { Column, Row } from '../../Layout';
import { Quantity } from '../../Quantity';
import { Text } from '../../Text';

function BandRow({ band, percent, limits }) {
  const { t } = useTranslation();
  return (
    <Row accessible>
      <Column fill>
        <Text variant="bodyStrong" color={band}>
          {t(`common.bands.${band}`)}
          <Text variant="caption" color="textMuted">{`  ${limits}`}</Text>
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
          {Object.entries(formatBandLimits(unit)).map(([band, limits]) => (
            <BandRow key={band} band={band} percent={bandPercents[band]} limits={limits} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}
