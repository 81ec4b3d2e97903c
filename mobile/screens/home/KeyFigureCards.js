import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Hba1cEstimate } from '../../components/log/Hba1cEstimate';
import { Quantity } from '../../components/Quantity';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { BAND_FILLS } from '../../constants/colors';
import { formatTimeInRange } from '../../locales/formatters';

const MIN_CARD_WIDTH = 156;

function KeyFigureCard({ label, children }) {
  // The cards stack on a narrow phone or with large text.
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible style={[styles.card, { flexBasis }]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
    </Card>
  );
}

export function KeyFigureCards({ todayStatistics: { inRangePercent, readingCount }, hba1c }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md" align="stretch">
      <KeyFigureCard label={t('home.inRangeToday')}>
        <Row gap="xs">
          <Column fill>
            <Quantity variant="title" value={formatTimeInRange(inRangePercent)} />
            <Text variant="caption" color="textMuted">
              {readingCount > 0
                ? t('log.readingCount', { count: readingCount })
                : t('log.noReadings')}
            </Text>
          </Column>
          <Ring percent={inRangePercent} fill={BAND_FILLS.inRange} size={46} strokeWidth={7} />
        </Row>
      </KeyFigureCard>
      <KeyFigureCard label={t('analysis.hba1c.title')}>
        <Hba1cEstimate hba1c={hba1c} />
      </KeyFigureCard>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 2, padding: 14 },
});
