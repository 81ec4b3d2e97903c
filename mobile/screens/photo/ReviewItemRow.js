import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ItemHeading } from './ItemHeading';
import { ItemPortion } from './ItemPortion';
import { UnpreparedNotice } from './UnpreparedNotice';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { swapItemFood } from '../../domain/photoReview';
import { formatFoodName } from '../../locales/foodFormatters';

function AlternativeChips({ foods, onSwap, onOtherFoodPress }) {
  const { t, i18n } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScrollView}
    >
      <Row style={styles.chips}>
        <Chip icon="search" label={t('photo.item.otherFood')} onPress={onOtherFoodPress} />
        {foods.map((food) => (
          <Chip
            key={food.id}
            label={t('photo.item.alternative', { name: formatFoodName(i18n.language, food) })}
            onPress={() => onSwap(food)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

export function ReviewItemRow({ item, onChange, onPortionPress, onOtherFoodPress }) {
  const { i18n } = useTranslation();
  const name = formatFoodName(i18n.language, item.food);
  return (
    <Column role="group" aria-label={name} gap="xs" style={styles.item}>
      <ItemHeading
        item={item}
        name={name}
        onPress={onPortionPress}
        onRemove={() => onChange({ ...item, isRemoved: true })}
      />
      <UnpreparedNotice food={item.food} />
      <AlternativeChips
        foods={item.alternatives}
        onSwap={(food) => onChange(swapItemFood(item, food))}
        onOtherFoodPress={onOtherFoodPress}
      />
      <ItemPortion item={item} name={name} onChange={onChange} />
    </Column>
  );
}

export function RemovedItemRow({ item, onChange }) {
  const { t, i18n } = useTranslation();
  return (
    <Row style={styles.removedItem}>
      <Column fill>
        <Text variant="caption" color="textMuted">
          {t('photo.item.removed', { name: formatFoodName(i18n.language, item.food) })}
        </Text>
      </Column>
      <Button
        isCompact
        variant="plain"
        label={t('common.undo')}
        onPress={() => onChange({ ...item, isRemoved: false })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  chipScrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg },
  removedItem: { paddingVertical: SPACING.xs },
});
