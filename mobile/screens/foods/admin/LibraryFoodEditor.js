import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FoodDetailCards } from './FoodDetailCards';
import {
  convertToLibraryFoodFields,
  convertToLibraryFoodValues,
  createLibraryFoodSchema,
} from './libraryFoodForm';
import { PortionsCard } from './PortionsCard';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header, HeaderButton } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';
import { useServices } from '../../../store/dependencies';
import { saveLibraryFood } from '../../../store/foods/libraryFoodThunks';

const ADDED_FOOD_ID_PREFIX = 'admin-';

/** Edits `food`, or without it adds one. Saving a retired food restores it. */
export function LibraryFoodEditor({ food }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { createUuid } = useServices();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useToast();
  const [id] = useState(() => food?.id ?? ADDED_FOOD_ID_PREFIX + createUuid());
  const { control, formState, handleSubmit } = useForm({
    defaultValues: convertToLibraryFoodValues(food),
    resolver: yupResolver(createLibraryFoodSchema(t)),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [saveFood, submitState] = useSubmit(async (fields) => {
    await dispatch(saveLibraryFood(id, fields));
    markSaved();
    showSuccess(fields.retired ? t('foods.admin.retired') : t('common.saved'));
    navigation.goBack();
  });

  async function retireFood() {
    const isConfirmed = await confirmAction({
      title: t('foods.admin.retireTitle'),
      message: t('foods.admin.retireMessage'),
      confirmLabel: t('foods.admin.retire'),
      tone: 'danger',
    });
    if (isConfirmed) await saveFood({ ...food, retired: true });
  }

  return (
    <Screen
      header={
        <Header
          title={food ? t('foods.admin.edit') : t('foods.admin.add')}
          subtitle={t(`foods.sources.names.${food?.source ?? 'admin'}`)}
          actions={
            food &&
            !food.retired && (
              <HeaderButton
                icon="archive-outline"
                label={t('foods.admin.retire')}
                onPress={retireFood}
              />
            )
          }
        />
      }
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Notice tone="danger" icon="alert-circle" message={t('foods.admin.hasErrors')} />
          )}
          <SubmitFooter
            label={food?.retired ? t('foods.admin.restore') : t('foods.form.save')}
            state={submitState}
            onPress={handleSubmit((values) =>
              saveFood({ ...convertToLibraryFoodFields(values), retired: false }),
            )}
          />
        </>
      }
    >
      <ScrollBody>
        {food?.retired && <Notice icon="archive" message={t('foods.admin.retiredNotice')} />}
        {/* Search takes a bundled food's aliases from the catalog. */}
        <FoodDetailCards control={control} canEditAliases={id.startsWith(ADDED_FOOD_ID_PREFIX)} />
        <PortionsCard control={control} />
      </ScrollBody>
    </Screen>
  );
}
