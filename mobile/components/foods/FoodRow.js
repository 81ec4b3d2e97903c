import { useTranslation } from 'react-i18next';

import { CUSTOM_FOOD_ICON, FOOD_CATEGORY_ICONS } from './categoryIcons';
import { isUnprepared } from '../../domain/foods/catalog';
import {
  formatCarbDensity,
  formatFoodName,
  formatPortionCarbs,
} from '../../locales/foodFormatters';
import { joinDetails } from '../../locales/formatters';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Quantity } from '../Quantity';
import { Text } from '../Text';

function describeFood(t, language, food) {
  const [portion] = food.portions;
  if (food.custom) return t('foods.collections.custom');
  if (!portion) return t(`foods.collections.${food.category}`);
  return formatPortionCarbs(t, language, food, portion);
}

/** `usage`, from useFoodUsage, is optional. */
export function FoodRow({ food, usage, onPress }) {
  const { t, i18n } = useTranslation();
  const name = formatFoodName(i18n.language, food);
  const density = formatCarbDensity(t, food);
  const useCount = usage?.useCountsByFoodId[food.id];
  const detail = useCount
    ? t('foods.useCount', { count: useCount })
    : describeFood(t, i18n.language, food);
  const stateLabel = isUnprepared(food) && t(`foods.states.${food.state}`);
  const retiredLabel = food.retired && t('foods.admin.retired');
  return (
    <ListRow
      icon={food.custom ? CUSTOM_FOOD_ICON : FOOD_CATEGORY_ICONS[food.category]}
      tone={food.retired ? 'neutral' : 'carbs'}
      title={name}
      aria-label={joinDetails([
        name,
        stateLabel,
        retiredLabel,
        t('foods.density', density),
        detail,
      ])}
      onPress={() => onPress(food)}
      trailing={
        <Column align="flex-end">
          <Quantity value={density.value} unit={t('common.units.grams')} />
          <Text variant="small" color="textMuted">
            {density.basis}
          </Text>
        </Column>
      }
    >
      <Row gap="xs" wrap>
        {retiredLabel ? <Pill tone="neutral" label={retiredLabel} /> : null}
        {stateLabel ? <Pill tone="warning" label={stateLabel} /> : null}
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Row>
    </ListRow>
  );
}
