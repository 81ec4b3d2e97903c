import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDisplayNameSchema, DisplayNameField } from './DisplayNameField';
import { useDisplayName } from './useDisplayName';
import { Card } from '../../components/Card';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/toast';

export function DisplayNameScreen({ navigation }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { initialDisplayName, saveDisplayName } = useDisplayName();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName: initialDisplayName },
    resolver: yupResolver(createDisplayNameSchema(t)),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [saveForm, submitState] = useSubmit(async ({ displayName }) => {
    await saveDisplayName(displayName);
    markSaved();
    showSuccess(t('common.saved'));
    navigation.goBack();
  });
  const submitForm = handleSubmit(saveForm);

  return (
    <Screen
      header={<Header title={t('me.displayName.title')} />}
      footer={<SubmitFooter label={t('common.save')} state={submitState} onPress={submitForm} />}
    >
      <ScrollBody>
        <Card>
          <DisplayNameField
            control={control}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
