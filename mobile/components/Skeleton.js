import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { useTheme } from './ThemeProvider';
import { RADIUS } from '../constants/theme';

export function SkeletonBlock({ width = '100%', height = 14 }) {
  const { colors } = useTheme();
  const backgroundColor = colors.neutralTint;
  return <View style={{ width, height, backgroundColor, borderRadius: RADIUS.badge }} />;
}

/** A card that is announced as loading; fill it with SkeletonBlocks in the content's shape. */
export function SkeletonCard({ children }) {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </Card>
  );
}

export function ListSkeleton({ rowCount = 4 }) {
  return (
    <SkeletonCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={38} height={38} />
          <Column fill gap="sm">
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="80%" height={10} />
          </Column>
        </Row>
      ))}
    </SkeletonCard>
  );
}

export function ChartSkeleton() {
  return (
    <SkeletonCard>
      <SkeletonBlock width="45%" />
      <SkeletonBlock width="35%" height={44} />
      <SkeletonBlock height={96} />
    </SkeletonCard>
  );
}
