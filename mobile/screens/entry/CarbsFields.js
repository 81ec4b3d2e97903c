import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isMealTotalOverridden } from './entryConversion';
import { ValueField } from './ValueField';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { formatDecimal } from '../../domain/numbers';
import { formatCarbsQuantity } from '../../locales/entryFormatters';

function MealItemRow({ item }) {
  const { t } = useTranslation();
  return (
    <Row accessible gap="md">
      <Column fill>
        <Text variant="bodyStrong">{item.name}</Text>
        {item.grams > 0 && (
          <Text variant="caption" color="textMuted">
            {t('entry.meal.portion', { grams: formatDecimal(item.grams, 1) })}
          </Text>
        )}
      </Column>
      <Quantity
        variant="section"
        color="carbs"
        value={formatCarbsQuantity(t, item.carbsG).value}
        unit={t('entry.meal.carbsUnit')}
      />
    </Row>
  );
}

export function CarbsFields({ control, profile, editedEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const carbs = useWatch({ control, name: 'carbs' });
  const { field: mealField } = useController({ control, name: 'meal' });
  const meal = mealField.value;
  const mealItems = meal?.mealItems ?? [];
  const itemTotalG = mealItems.reduce((total, item) => total + item.carbsG, 0);
  const profileId = profile.id;
  const buttonProps = { isCompact: true, variant: 'tinted', tone: 'carbs', style: styles.button };

  return (
    <>
      <ValueField control={control} type="carbs" />
      {mealItems.map((item, index) => (
        <MealItemRow key={index} item={item} />
      ))}
      {meal && isMealTotalOverridden({ carbs, meal }) && (
        <Column>
          <Notice message={t('entry.meal.totalDiffers', formatCarbsQuantity(t, itemTotalG))} />
          <Button
            isCompact
            variant="plain"
            label={t('entry.meal.clear')}
            onPress={() => mealField.onChange(null)}
          />
        </Column>
      )}
      {!editedEntry && (
        <Field hint={carbs && t(meal ? 'entry.meal.replacesFoods' : 'entry.meal.replacesAmount')}>
          <Row wrap>
            <Button
              {...buttonProps}
              icon="search"
              label={t('entry.meal.searchFoods')}
              onPress={() => navigation.navigate('FoodSearch', { profileId, mealItems })}
            />
            <Button
              {...buttonProps}
              icon="camera"
              label={t('entry.meal.takePhoto')}
              onPress={() => navigation.navigate('PhotoCarbs', { profileId })}
            />
          </Row>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
