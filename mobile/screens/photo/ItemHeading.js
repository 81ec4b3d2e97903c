import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { computeAmountCarbs } from '../../domain/foods/portions';
import { findHouseholdAmount, hasValidAmount } from '../../domain/photoReview';
import { formatAmount } from '../../locales/foodFormatters';
import { useFoodPortions } from '../../store/foods/useFoodPortions';

function describePortion(t, language, amount, portions) {
  if (amount.portion) return formatAmount(t, language, amount);
  const householdAmount = amount.quantity && findHouseholdAmount(portions, amount.quantity);
  if (!householdAmount) return t('photo.item.portions');
  return t('photo.item.approximate', { amount: formatAmount(t, language, householdAmount) });
}

/** A food's name and carbs, which open its household portions, and its remove button. */
export function ItemHeading({ item, name, onPress, onRemove }) {
  const { t, i18n } = useTranslation();
  const { portions } = useFoodPortions(item.food);
  const carbsG = hasValidAmount(item) ? computeAmountCarbs(item.food, item.amount) : '–';
  return (
    <Row align="flex-start">
      <Touchable onPress={onPress} style={styles.name}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="primary">
          <Text variant="label" color="carbs">
            {t('photo.item.carbs', { carbsG })}
          </Text>
          {` · ${describePortion(t, i18n.language, item.amount, portions)}\u00A0`}
          <Icon name="chevron-down" size={12} color="primary" />
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('photo.item.remove', { name })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  removeButton: { marginRight: -SPACING.sm },
});
