import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { OPTIONAL_NUTRIENTS } from '../../domain/foods/portions';

const MIN_FIELD_WIDTH = 96;

export function GramsField(props) {
  const { t } = useTranslation();
  return <TextField unit={t('common.units.grams')} inputMode="decimal" {...props} />;
}

/** Fibre, protein and fat. Each field's name is the nutrient followed by `nameSuffix`. */
export function OptionalNutrientFields({ control, nameSuffix }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" wrap>
      {OPTIONAL_NUTRIENTS.map((nutrient) => (
        <GramsField
          key={nutrient}
          control={control}
          name={nutrient + nameSuffix}
          label={t(`foods.nutrients.${nutrient}`)}
          style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
});
