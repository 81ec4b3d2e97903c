import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PreferencesCard } from './PreferencesCard';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useSignOut } from '../../components/useSignOut';
import { joinDetails } from '../../locales/formatters';
import { selectUser } from '../../store/sessionSlice';

export function MeScreen() {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const confirmSignOut = useSignOut();
  const subtitle = joinDetails([user.displayName, user.phone]);
  return (
    <Screen header={<Header leading="none" title={t('me.title')} subtitle={subtitle} />}>
      <ScrollBody>
        <PreferencesCard />
        <Button
          variant="tinted"
          tone="neutral"
          icon="log-out-outline"
          label={t('me.signOut.action')}
          onPress={confirmSignOut}
        />
      </ScrollBody>
    </Screen>
  );
}
