import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../components/Layout';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { listAmountNutrients } from '../../domain/foods/portions';

export function NutrientSummary({ food, amount }) {
  const { t } = useTranslation();
  const nutrients = listAmountNutrients(food, amount);
  if (nutrients.length === 0) return null;
  return (
    <Row align="flex-start">
      {nutrients.map(({ nutrient, grams }) => (
        <Column key={nutrient} accessible fill align="center">
          <Quantity
            variant="section"
            value={amount.quantity === null ? '–' : String(grams)}
            unit={t('common.units.grams')}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t(`foods.nutrients.${nutrient}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
