import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';

export function CommunityScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header leading="none" title={t('community.title')} />}>
      <ScrollBody>
        <EmptyState
          icon="people"
          title={t('community.empty.title')}
          message={t('community.empty.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
