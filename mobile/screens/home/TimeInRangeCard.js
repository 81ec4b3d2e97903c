import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { BAND_FILLS } from '../../constants/colors';
import { floorPercent } from '../../domain/numbers';

export function TimeInRangeCard({ statistics: { inRangePercent, readingCount } }) {
  const { t } = useTranslation();
  const hasReadings = readingCount > 0;
  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="caption" color="textMuted">
            {t('home.inRangeToday')}
          </Text>
          <Text variant="title">{hasReadings ? `${floorPercent(inRangePercent)}%` : '–'}</Text>
          <Text variant="caption" color="textMuted">
            {hasReadings
              ? t('home.readingCount', { count: readingCount })
              : t('home.noReadingsToday')}
          </Text>
        </Column>
        <Ring percent={inRangePercent} fill={BAND_FILLS.inRange} />
      </Row>
    </Card>
  );
}
