import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { IconBadge } from '../../components/IconBadge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { summarizeFoodHistory } from '../../domain/foods/mealHistory';
import { formatGlucoseQuantity, formatInsulinQuantity } from '../../locales/entryFormatters';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { HISTORY_DAY_COUNT } from '../../store/foods/useFoodUsage';

function describeGlucoseChange(t, { medianChangeMmol, measuredMealCount }, unit) {
  if (medianChangeMmol === null) return t('foods.history.noReadings');
  const values = {
    ...formatGlucoseQuantity(t, Math.abs(medianChangeMmol), unit),
    count: measuredMealCount,
  };
  if (Number(values.value) === 0) return t('foods.history.unchanged', values);
  return medianChangeMmol > 0 ? t('foods.history.up', values) : t('foods.history.down', values);
}

/** What happened after this profile's past meals with the food. Renders nothing if there were none. */
export function FoodHistory({ foodId, profile, pastMeals }) {
  const { t } = useTranslation();
  const summary = summarizeFoodHistory(pastMeals, foodId);
  if (summary.mealCount === 0) return null;
  return (
    <>
      <Divider />
      <Row accessible gap="md" align="flex-start">
        <IconBadge icon="analytics" />
        <Column fill gap="xs">
          <Text variant="bodyStrong">
            {t('foods.history.title', getProfileTextOptions(profile))}
          </Text>
          <Text variant="caption">{describeGlucoseChange(t, summary, profile.unit)}</Text>
          {summary.insulinMealCount > 0 && (
            <Text variant="caption">
              {t('foods.history.insulin', {
                ...formatInsulinQuantity(t, summary.medianInsulinUnits),
                carbsG: Math.round(summary.medianCarbsG),
                count: summary.insulinMealCount,
              })}
            </Text>
          )}
          {summary.lowCount > 0 && (
            <Text variant="caption" color="low">
              {t('foods.history.lows', { lowCount: summary.lowCount, count: summary.mealCount })}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {t('foods.history.note', { dayCount: HISTORY_DAY_COUNT })}
          </Text>
        </Column>
      </Row>
    </>
  );
}
