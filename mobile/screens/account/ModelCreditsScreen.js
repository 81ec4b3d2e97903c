import { useTranslation } from 'react-i18next';

import { MODEL_CREDITS } from './modelCredits';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { joinDetails } from '../../locales/formatters';

export function ModelCreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('me.modelCredits')} />}>
      <ScrollBody>
        <Notice tone="primary" icon="camera" message={t('account.modelCredits.message')} />
        {Object.entries(MODEL_CREDITS).map(([group, credits]) => (
          <ListSection key={group} title={t(`account.modelCredits.${group}`)}>
            {credits.map(({ name, author, licence }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={joinDetails([author, licence ?? t('account.modelCredits.perPhoto')])}
              />
            ))}
          </ListSection>
        ))}
      </ScrollBody>
    </Screen>
  );
}
