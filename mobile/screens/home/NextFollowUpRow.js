import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { findActivePlan } from '../../domain/carePlans';
import { getLocalDay } from '../../domain/time';
import { formatNextFollowUp } from '../care/careFormatters';

export function NextFollowUpRow({ plans, profileId, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = findActivePlan(plans);
  const today = getLocalDay(now);
  return (
    <ListRow
      icon="calendar"
      tone={plan && plan.nextFollowUp <= today ? 'warning' : 'primary'}
      title={t('care.nextFollowUp')}
      subtitle={formatNextFollowUp(t, plan, today)}
      onPress={() => navigation.navigate('CarePlan', { profileId })}
    />
  );
}
