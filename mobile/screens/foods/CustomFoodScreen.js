import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  convertToCustomFoodFields,
  convertToCustomFoodValues,
  createCustomFoodSchema,
} from './customFoodForm';
import { GramsField, OptionalNutrientFields } from './GramsFields';
import { Card } from '../../components/Card';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Header, HeaderButton } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/toast';
import { useServices } from '../../store/dependencies';
import { useDocument } from '../../store/documents';
import { deleteCustomFood, saveCustomFood } from '../../store/foods/customFoodThunks';
import { CUSTOM_FOODS } from '../../store/foods/foodDocuments';

const BASES = ['per100g', 'perServing'];

/** Opens from Food search, which has already loaded the custom foods. */
export function CustomFoodScreen({ navigation, route }) {
  const { foodId, name = '' } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { confirmAction } = useDialogs();
  const { showSuccess, showError } = useToast();
  const [customFoodsQuery] = useDocument(CUSTOM_FOODS);
  const record = customFoodsQuery.currentData?.recordsById[foodId];
  const { control, formState, handleSubmit } = useForm({
    defaultValues: convertToCustomFoodValues(record ?? { name, basis: 'per100g' }),
    resolver: yupResolver(createCustomFoodSchema(t)),
  });
  const basis = useWatch({ control, name: 'basis' });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [saveFood, submitState] = useSubmit(async (values) => {
    const food = await dispatch(
      saveCustomFood({ id: foodId, ...convertToCustomFoodFields(values) }),
    );
    markSaved();
    haptics.notifySuccess();
    navigation.popTo('FoodSearch', { selection: { foodId: food.id } }, { merge: true });
  });

  async function deleteFood() {
    const isConfirmed = await confirmAction({
      title: t('foods.custom.deleteTitle'),
      message: t('foods.custom.deleteMessage'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await dispatch(deleteCustomFood(foodId));
    markSaved();
    showSuccess(t('foods.custom.deleted'));
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          title={record ? t('foods.custom.edit') : t('foods.custom.add')}
          subtitle={t('foods.custom.subtitle')}
          actions={
            record && (
              <HeaderButton
                icon="trash-outline"
                label={t('common.delete')}
                onPress={() => deleteFood().catch(showError)}
              />
            )
          }
        />
      }
      footer={
        <SubmitFooter
          label={t('foods.form.save')}
          state={submitState}
          onPress={handleSubmit(saveFood)}
        />
      }
    >
      <ScrollBody>
        <Card>
          <TextField control={control} name="name" label={t('foods.form.name')} />
          <ChoiceField
            control={control}
            name="basis"
            label={t('foods.custom.basis')}
            options={BASES.map((value) => ({ value, label: t(`foods.custom.bases.${value}`) }))}
          />
          <GramsField
            control={control}
            name="carbsG"
            label={t(`foods.form.carbs.${basis}`)}
            hint={t('foods.custom.carbsHint')}
          />
          <GramsField
            control={control}
            name="servingGrams"
            label={t('foods.custom.servingGrams')}
            hint={t('foods.custom.servingHint')}
          />
        </Card>
        <Card
          title={t(`foods.custom.nutrientsTitle.${basis}`)}
          subtitle={t('foods.form.nutrientsHint')}
        >
          <OptionalNutrientFields control={control} nameSuffix="G" />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
