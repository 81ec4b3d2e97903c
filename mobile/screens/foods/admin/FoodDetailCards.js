import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { FOOD_CATEGORIES } from '../../../domain/foods/catalog';
import { GramsField, OptionalNutrientFields } from '../GramsFields';

const STATES = ['asEaten', 'cooked', 'raw', 'dry'];
const FIBRE_CONVENTIONS = ['included', 'excluded', 'unspecified'];

export function FoodDetailCards({ control, canEditAliases }) {
  const { t } = useTranslation();
  const createOptions = (values, group) =>
    values.map((value) => ({ value, label: t(`foods.${group}.${value}`) }));
  return (
    <>
      <Card title={t('foods.admin.names')}>
        <TextField control={control} name="name" label={t('foods.admin.englishName')} />
        <TextField control={control} name="nameZh" label={t('foods.admin.chineseName')} />
        {canEditAliases && (
          <TextField
            multiline
            control={control}
            name="aliases"
            label={t('foods.admin.aliases')}
            hint={t('foods.admin.aliasesHint')}
            autoCapitalize="none"
          />
        )}
      </Card>
      <Card title={t('foods.admin.nutrients')} subtitle={t('foods.form.nutrientsHint')}>
        <GramsField control={control} name="carbsPer100g" label={t('foods.form.carbs.per100g')} />
        <OptionalNutrientFields control={control} nameSuffix="Per100g" />
        <ChoiceField
          control={control}
          name="fibreConvention"
          label={t('foods.admin.fibreConvention')}
          options={createOptions(FIBRE_CONVENTIONS, 'fibreConventions')}
        />
        <ChoiceField
          control={control}
          name="state"
          label={t('foods.admin.state')}
          hint={t('foods.admin.stateHint')}
          options={createOptions(STATES, 'states')}
        />
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="category"
          label={t('foods.admin.category')}
          options={createOptions(FOOD_CATEGORIES, 'collections')}
        />
      </Card>
    </>
  );
}
