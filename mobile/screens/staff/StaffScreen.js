import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';

export function StaffScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header leading="none" title={t('staff.title')} />}>
      <ScrollBody>
        <EmptyState
          icon="medkit"
          title={t('staff.empty.title')}
          message={t('staff.empty.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
