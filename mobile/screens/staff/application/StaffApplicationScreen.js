import { useTranslation } from 'react-i18next';

import { ApplicationStatusView } from './ApplicationStatusView';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

export function StaffApplicationScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('me.staffApplication')} />}>
      <ApplicationStatusView />
    </Screen>
  );
}
