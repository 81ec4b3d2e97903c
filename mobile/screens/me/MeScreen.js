import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AccountCard } from './AccountCard';
import {
  AccountSection,
  CareSection,
  DataSection,
  ProfilesSection,
  ShopSection,
} from './MeSections';
import { PreferencesCard } from './PreferencesCard';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { useSignOut } from '../../components/useSignOut';
import { selectActiveProfile, selectUser } from '../../store/sessionSlice';
import { refreshSession } from '../../store/sessionThunks';
import { NotificationBell } from '../notifications/NotificationBell';

export function MeScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmSignOut = useSignOut();
  const { role } = useSelector(selectUser);
  const profile = useSelector(selectActiveProfile);
  return (
    <Screen
      header={
        <Header
          leading="none"
          title={t('me.title')}
          subtitle={t('me.subtitle')}
          actions={<NotificationBell />}
        />
      }
    >
      <ScrollBody onRefresh={() => dispatch(refreshSession())}>
        <AccountCard />
        <ProfilesSection />
        {profile && <CareSection profile={profile} />}
        {profile && <DataSection profile={profile} />}
        {role === 'patient' && <ShopSection />}
        <SectionHeader title={t('me.sections.settings')} />
        <PreferencesCard />
        <AccountSection isAdmin={role === 'admin'} />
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
