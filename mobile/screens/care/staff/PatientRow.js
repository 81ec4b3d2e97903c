import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { getPatientStatus } from '../../../domain/carePlans';
import { computeAgeYears } from '../../../domain/profiles';
import { getLocalDay } from '../../../domain/time';
import { formatDay } from '../../../locales/formatters';
import { formatLastReading } from '../careFormatters';

const URGENT_STATUS_TONES = { missed: 'danger', due: 'warning' };

// Memoised because the list renders on every keystroke of the search.
export const PatientRow = memo(function PatientRow({ patient, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = getLocalDay(now);
  const status = getPatientStatus(patient, today);
  const urgentTone = URGENT_STATUS_TONES[status];
  const statusDay = patient.missedFollowUp ?? patient.nextFollowUp;
  return (
    <ListRow
      leading={<Avatar name={patient.name} tone={urgentTone} />}
      title={t('care.patients.nameAndAge', {
        name: patient.name,
        age: computeAgeYears(patient.birthDate, today),
      })}
      trailing={urgentTone && <Pill tone={urgentTone} label={t(`care.patients.flags.${status}`)} />}
      onPress={() => navigation.navigate('Patient', { patientId: patient.id })}
    >
      <Text variant="caption">
        {t(`care.patients.statuses.${status}`, {
          date: statusDay && formatDay(t, statusDay, 'short'),
        })}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatLastReading(t, patient, now)}
      </Text>
    </ListRow>
  );
});
