import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ItemAmount } from './ItemAmount';
import { UnpreparedNotice } from './UnpreparedNotice';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { requiresPortionCheck, swapItemFood } from '../../domain/photoReview';
import { formatFoodName } from '../../locales/foodFormatters';

function PortionCheckbox({ isChecked, ...props }) {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      role="checkbox"
      aria-checked={isChecked}
      variant="tinted"
      tone={isChecked ? 'success' : 'warning'}
      icon={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      label={isChecked ? t('photo.item.checked') : t('photo.item.check')}
      {...props}
    />
  );
}

function AlternativeChips({ foods, onSwap, onOtherFoodPress }) {
  const { t, i18n } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row>
        {foods.map((food) => (
          <Chip
            key={food.id}
            label={t('photo.item.alternative', { name: formatFoodName(i18n.language, food) })}
            onPress={() => onSwap(food)}
          />
        ))}
        <Chip icon="search" label={t('photo.item.otherFood')} onPress={onOtherFoodPress} />
      </Row>
    </ScrollView>
  );
}

export function ReviewItemRow({ item, onChange, onPortionPress, onOtherFoodPress }) {
  const { t, i18n } = useTranslation();
  const name = formatFoodName(i18n.language, item.food);
  return (
    <Column role="group" aria-label={name} gap="xs" style={styles.item}>
      <ItemAmount item={item} name={name} onChange={onChange} onPortionPress={onPortionPress} />
      <UnpreparedNotice food={item.food} />
      <Row gap="xs">
        <AlternativeChips
          foods={item.alternatives}
          onSwap={(food) => onChange(swapItemFood(item, food))}
          onOtherFoodPress={onOtherFoodPress}
        />
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('photo.item.remove', { name })}
          onPress={() => onChange({ ...item, isRemoved: true })}
        />
      </Row>
      {requiresPortionCheck(item) && (
        <PortionCheckbox
          aria-label={t('photo.item.checkLabel', { name })}
          isChecked={item.isChecked}
          onPress={() => onChange({ ...item, isChecked: !item.isChecked })}
        />
      )}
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
  item: { paddingVertical: SPACING.md },
  removedItem: { paddingVertical: SPACING.xs },
});
