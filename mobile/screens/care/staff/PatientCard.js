import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useNow } from '../../../components/useNow';
import { getLocalDay } from '../../../domain/time';
import { formatGlucoseRange } from '../../../locales/entryFormatters';
import { joinDetails } from '../../../locales/formatters';
import { formatLastReading, formatNextFollowUp } from '../careFormatters';

export function PatientCard({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const followUp = joinDetails([
    patient.carePlan && t('care.nextFollowUp'),
    formatNextFollowUp(t, patient.carePlan, getLocalDay(now)),
  ]);
  return (
    <ListCard>
      <ListRow
        icon="calendar"
        tone={patient.missedFollowUp ? 'warning' : 'primary'}
        title={t('care.title')}
        subtitle={patient.hasColleaguePlan ? t('care.editor.colleague.title') : followUp}
        onPress={() => navigation.navigate('CarePlanEditor', { patientId: patient.id })}
      />
      {patient.isLogShared && (
        <ListRow
          accessible
          icon="water"
          title={formatLastReading(t, patient, now)}
          subtitle={t('care.patient.target', {
            range: formatGlucoseRange(patient.targetLow, patient.targetHigh, patient.unit),
            unit: t(`common.units.${patient.unit}`),
          })}
        />
      )}
    </ListCard>
  );
}
