import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { CareForm } from './CareForm';
import { createNotesSchema } from './notesSchema';
import {
  useCompleteFollowUpMutation,
  useRecordCheckInMutation,
  useUpdateFollowUpNotesMutation,
} from '../../../api/careApi';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../store/dependencies';

function getMode(followUp) {
  if (!followUp) return 'checkIn';
  return followUp.status === 'scheduled' ? 'complete' : 'edit';
}

export function FollowUpNotesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { patient, followUp } = route.params;
  const plan = patient.carePlan;
  const mode = getMode(followUp);
  const { createUuid } = useServices();
  const [followUpId] = useState(() => followUp?.id ?? createUuid());
  const [recordCheckIn] = useRecordCheckInMutation();
  const [completeFollowUp] = useCompleteFollowUpMutation();
  const [updateFollowUpNotes] = useUpdateFollowUpNotesMutation();
  const notesSchema = createNotesSchema(t).required(t('common.validation.required'));
  const form = useForm({
    defaultValues: { notes: followUp?.notes ?? '' },
    resolver: yupResolver(object({ notes: notesSchema })),
  });

  function sendNotes(notes) {
    if (mode === 'complete') return completeFollowUp({ followUpId, notes });
    if (mode === 'edit') return updateFollowUpNotes({ followUpId, notes });
    return recordCheckIn({ planId: plan.id, body: { id: followUpId, notes } });
  }

  return (
    <CareForm
      form={form}
      header={
        <Header leading="close" title={t(`care.notes.${mode}.title`)} subtitle={patient.name} />
      }
      submitLabel={t('common.save')}
      successMessage={t('common.saved')}
      onSave={({ notes }) => sendNotes(notes).unwrap()}
      onSaved={navigation.goBack}
    >
      <Card>
        <TextField
          multiline
          autoFocus
          control={form.control}
          name="notes"
          label={t('care.notes.label')}
          placeholder={t('care.notes.placeholder')}
          hint={t('care.notes.hint')}
        />
      </Card>
      <Notice
        message={t(`care.notes.${mode}.effect`, {
          interval: t('care.editor.monthCount', { count: plan.intervalMonths }),
        })}
      />
    </CareForm>
  );
}
