import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Quantity } from '../../components/Quantity';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';

/** `stage` is a key of fileImport.progress, and `progress` a fraction from 0 to 1. */
export function ProgressCard({ stage, progress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`fileImport.progress.${stage}`);
  const percent = Math.floor(progress * 100);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row gap="md">
        <Ring percent={percent} fill={colors.primary} />
        <Column fill>
          <Text variant="bodyStrong">{label}</Text>
        </Column>
        <Quantity value={`${percent}%`} />
      </Row>
    </Card>
  );
}
