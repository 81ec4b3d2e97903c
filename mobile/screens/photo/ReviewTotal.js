import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';

function ReviewStatus({ summary: { mealItems, uncheckedCount } }) {
  const { t } = useTranslation();
  if (uncheckedCount > 0) {
    const label = t('photo.review.uncheckedCount', { count: uncheckedCount });
    return <Pill tone="warning" icon="alert-circle" label={label} />;
  }
  if (mealItems.length === 0) return <Pill tone="neutral" label={t('photo.review.noFoods')} />;
  return <Pill tone="success" icon="checkmark-circle" label={t('photo.review.allChecked')} />;
}

export function ReviewTotal({ summary, carbsRange }) {
  const { t } = useTranslation();
  return (
    <Row aria-live="polite" style={styles.total}>
      <Column accessible style={styles.quantity}>
        <Text variant="caption" color="textMuted">
          {t('photo.review.total')}
        </Text>
        <Quantity
          variant="display"
          value={String(summary.carbsG ?? '–')}
          unit={t('common.units.grams')}
        />
      </Column>
      <Column fill align="flex-end" gap="xs">
        <ReviewStatus summary={summary} />
        <Text variant="caption" color="textMuted" align="right">
          {t('photo.review.range', carbsRange)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  quantity: { maxWidth: '62%' },
});
