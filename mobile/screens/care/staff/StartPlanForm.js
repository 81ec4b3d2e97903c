import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { CareForm } from './CareForm';
import { createNotesSchema } from './notesSchema';
import { PlanFields } from './PlanFields';
import { useStartCarePlanMutation } from '../../../api/careApi';
import { Header } from '../../../components/Header';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { getIntensiveRange } from '../../../domain/carePlans';
import { formatDayRange } from '../../../locales/formatters';
import { useServices } from '../../../store/dependencies';

export function StartPlanForm({ patient, onStarted }) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const [planId] = useState(() => createUuid());
  const [startCarePlan] = useStartCarePlanMutation();
  const form = useForm({
    defaultValues: { intervalMonths: 1, notes: '' },
    resolver: yupResolver(object({ notes: createNotesSchema(t) })),
  });

  function savePlan(values) {
    return startCarePlan({ patientId: patient.id, body: { id: planId, ...values } }).unwrap();
  }

  return (
    <CareForm
      form={form}
      header={<Header title={t('care.editor.startTitle')} subtitle={patient.name} />}
      submitLabel={t('care.editor.start')}
      successMessage={t('care.editor.started')}
      onSave={savePlan}
      onSaved={onStarted}
    >
      <ListCard tone="primary">
        <ListRow
          accessible
          leading={<IconBadge isFilled icon="flag" />}
          title={t('care.intensive.titleWithDates', {
            dates: formatDayRange(t, getIntensiveRange(patient.clinicToday)),
          })}
          subtitle={t('care.editor.startHint')}
        />
      </ListCard>
      <PlanFields control={form.control} intervalHint={t('care.editor.intervalHints.intensive')} />
    </CareForm>
  );
}
