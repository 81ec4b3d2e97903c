import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';

export function LearnScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header leading="none" title={t('learn.title')} />}>
      <ScrollBody>
        <EmptyState icon="book" title={t('learn.empty.title')} message={t('learn.empty.message')} />
      </ScrollBody>
    </Screen>
  );
}
