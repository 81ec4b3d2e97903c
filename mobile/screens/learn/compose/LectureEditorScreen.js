import { yupResolver } from '@hookform/resolvers/yup';
import moment from 'moment';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createLectureSchema, getLectureValues } from './composeForms';
import { useSaveLectureMutation } from '../../../api/learningApi';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { Field } from '../../../components/form/Field';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';
import { useServices } from '../../../store/dependencies';
import { formatLectureStart } from '../lectures/lectureLabels';

const SERVER_VALIDATED_FIELDS = ['startAt', 'streamUrl', 'replayUrl'];

function StartField({ control }) {
  const { t } = useTranslation();
  const { pickDateTime } = useDialogs();
  const { field, fieldState } = useController({ control, name: 'startAt' });
  const label = t('learn.lectureEditor.startAt');

  async function handlePress() {
    const value = field.value
      ? new Date(field.value)
      : moment().add(1, 'day').startOf('hour').toDate();
    const date = await pickDateTime({
      title: label,
      mode: 'datetime',
      value,
      minimumDate: new Date(),
    });
    if (date) field.onChange(moment(date).startOf('minute').toISOString());
  }

  return (
    <Field
      label={label}
      hint={t('learn.lectureEditor.startHint')}
      error={fieldState.error?.message}
    >
      <Button
        variant="tinted"
        icon="calendar"
        label={
          field.value ? formatLectureStart(t, field.value) : t('learn.lectureEditor.chooseStart')
        }
        onPress={handlePress}
      />
    </Field>
  );
}

function UrlField({ control, name }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name={name}
      label={t(`learn.lectureEditor.${name}`)}
      hint={t('learn.lectureEditor.urlHint')}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function LectureEditorScreen({ navigation, route }) {
  const { lecture } = route.params;
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { showSuccess } = useToast();
  const [id] = useState(() => lecture?.id ?? createUuid());
  const [saveLecture] = useSaveLectureMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: getLectureValues(lecture),
    resolver: yupResolver(createLectureSchema(t)),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [saveForm, submitState] = useSubmit(async (body) => {
    const { error } = await saveLecture({ id, body });
    for (const name of SERVER_VALIDATED_FIELDS) {
      if (error?.fieldErrors?.[name])
        setError(name, { message: t(`learn.lectureEditor.invalid.${name}`) });
    }
    if (error) throw error;
    markSaved();
    showSuccess(lecture ? t('common.saved') : t('learn.lectureEditor.scheduled'));
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <Header
          leading="close"
          title={lecture ? t('learn.lectureEditor.edit') : t('learn.lectureEditor.new')}
        />
      }
      footer={
        <SubmitFooter
          label={lecture ? t('common.save') : t('learn.lectureEditor.schedule')}
          state={submitState}
          onPress={handleSubmit(saveForm)}
        />
      }
    >
      <ScrollBody>
        <Card>
          <TextField control={control} name="title" label={t('learn.compose.titleField')} />
          <TextField
            multiline
            control={control}
            name="description"
            label={t('learn.lectureEditor.description')}
          />
        </Card>
        {lecture?.status === 'ended' ? (
          <Card>
            <UrlField control={control} name="replayUrl" />
          </Card>
        ) : (
          <Card>
            <StartField control={control} />
            <UrlField control={control} name="streamUrl" />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
