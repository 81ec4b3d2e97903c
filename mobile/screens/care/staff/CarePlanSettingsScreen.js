import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { CareForm } from './CareForm';
import { createNotesSchema } from './notesSchema';
import { PlanFields } from './PlanFields';
import { useUpdateCarePlanMutation } from '../../../api/careApi';
import { DateField } from '../../../components/form/DateField';
import { Header } from '../../../components/Header';
import { getRescheduleRange } from '../../../domain/carePlans';
import { convertDayToDate } from '../../../domain/time';
import { formatDayRange } from '../../../locales/formatters';

function createSettingsSchema(t, plan, dayRange) {
  return object({
    notes: createNotesSchema(t),
    nextFollowUp: string().test(
      'rescheduleRange',
      t('care.editor.dateOutOfRange', { dates: formatDayRange(t, dayRange) }),
      (day) => day === plan.nextFollowUp || (day >= dayRange.firstDay && day <= dayRange.lastDay),
    ),
  });
}

export function CarePlanSettingsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { name, carePlan: plan, clinicToday } = route.params.patient;
  const dayRange = getRescheduleRange(clinicToday);
  const [updateCarePlan] = useUpdateCarePlanMutation();
  const form = useForm({
    defaultValues: {
      intervalMonths: plan.intervalMonths,
      nextFollowUp: plan.nextFollowUp,
      notes: plan.notes,
    },
    resolver: yupResolver(createSettingsSchema(t, plan, dayRange)),
  });

  function saveSettings({ nextFollowUp, ...settings }) {
    // An unchanged date is left out: it may be overdue, and the server refuses a past date.
    const body = nextFollowUp === plan.nextFollowUp ? settings : { ...settings, nextFollowUp };
    return updateCarePlan({ planId: plan.id, body }).unwrap();
  }

  return (
    <CareForm
      form={form}
      header={<Header leading="close" title={t('care.editor.change')} subtitle={name} />}
      submitLabel={t('common.save')}
      successMessage={t('common.saved')}
      onSave={saveSettings}
      onSaved={navigation.goBack}
    >
      <PlanFields
        control={form.control}
        intervalHint={t(`care.editor.intervalHints.${plan.phase}`)}
      >
        {plan.phase === 'followUp' && (
          <DateField
            control={form.control}
            name="nextFollowUp"
            label={t('care.nextFollowUp')}
            minimumDate={convertDayToDate(dayRange.firstDay)}
            maximumDate={convertDayToDate(dayRange.lastDay)}
          />
        )}
      </PlanFields>
    </CareForm>
  );
}
