import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmitStaffApplicationMutation } from '../../../api/staffApi';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';
import { createApplicationSchema, STAFF_KINDS } from '../staffForms';

function convertToFormValues({
  staffKind = '',
  fullName = '',
  workplace = '',
  licenceNumber = '',
}) {
  return { staffKind, fullName, workplace, licenceNumber };
}

export function StaffApplicationFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [submitApplication] = useSubmitStaffApplicationMutation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: convertToFormValues(route.params?.application ?? {}),
    resolver: yupResolver(createApplicationSchema(t)),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [sendApplication, submitState] = useSubmit(async (values) => {
    await submitApplication(values).unwrap();
    markSaved();
    showSuccess(t('staff.form.done'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<Header title={t('staff.form.title')} />}
      footer={
        <SubmitFooter
          label={t('staff.form.submit')}
          state={submitState}
          onPress={handleSubmit(sendApplication)}
        />
      }
    >
      <ScrollBody>
        <Card>
          <ChoiceField
            control={control}
            name="staffKind"
            label={t('staff.fields.staffKind')}
            options={STAFF_KINDS.map((value) => ({
              value,
              label: t(`common.staffKinds.${value}`),
            }))}
          />
          <TextField
            control={control}
            name="fullName"
            label={t('staff.fields.fullName')}
            hint={t('staff.form.fullNameHint')}
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('workplace')}
          />
          <TextField
            control={control}
            name="workplace"
            label={t('staff.fields.workplace')}
            placeholder={t('staff.form.workplacePlaceholder')}
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('licenceNumber')}
          />
          <TextField
            control={control}
            name="licenceNumber"
            label={t('staff.fields.licenceNumber')}
            hint={t('staff.form.licenceNumberHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </Card>
        <Notice icon="lock-closed" message={t('staff.form.notice')} />
      </ScrollBody>
    </Screen>
  );
}
