import { useTranslation } from 'react-i18next';

import { HBA1C_REQUIRED_DAY_COUNT } from '../../../domain/glucose/hba1c';
import { Card } from '../../Card';
import { Text } from '../../Text';
import { Hba1cEstimate } from '../Hba1cEstimate';

function formatExplanation(t, { percent, qualifyingDayCount }, dayCount) {
  if (dayCount < HBA1C_REQUIRED_DAY_COUNT) return t('analysis.hba1c.periodTooShort');
  if (percent === null) return t('analysis.hba1c.requirement');
  return t('analysis.hba1c.basis', { dayCount: qualifyingDayCount });
}

export function Hba1cCard({ hba1c, dayCount }) {
  const { t } = useTranslation();
  return (
    <Card title={t('analysis.hba1c.title')}>
      <Hba1cEstimate hba1c={hba1c} />
      <Text variant="caption" color="textMuted">
        {formatExplanation(t, hba1c, dayCount)}
      </Text>
    </Card>
  );
}
