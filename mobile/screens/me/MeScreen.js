import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AccountCard } from './AccountCard';
import { ListSection } from './ListSection';
import { PreferencesCard } from './PreferencesCard';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { useSignOut } from '../../components/useSignOut';
import { selectProfiles } from '../../store/sessionSlice';
import { refreshSession } from '../../store/sessionThunks';
import { ProfileRow } from '../profiles/ProfileRow';

const MAX_LISTED_PROFILE_COUNT = 3;

function ProfilesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useSelector(selectProfiles);
  return (
    <ListSection title={t('profiles.list.title')}>
      {profiles.slice(0, MAX_LISTED_PROFILE_COUNT).map((profile) => (
        <ProfileRow key={profile.id} profile={profile} />
      ))}
      <ListRow
        icon="people"
        tone="neutral"
        title={t('me.allProfiles')}
        subtitle={t('me.allProfilesHint')}
        onPress={() => navigation.navigate('Profiles')}
      />
    </ListSection>
  );
}

function DailyCareSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection title={t('me.sections.dailyCare')}>
      <ListRow
        icon="alarm"
        tone="carbs"
        title={t('me.reminders')}
        subtitle={t('me.remindersHint')}
        onPress={() => navigation.navigate('Reminders')}
      />
    </ListSection>
  );
}

export function MeScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmSignOut = useSignOut();
  return (
    <Screen header={<Header leading="none" title={t('me.title')} subtitle={t('me.subtitle')} />}>
      <ScrollBody onRefresh={() => dispatch(refreshSession())}>
        <AccountCard />
        <ProfilesSection />
        <DailyCareSection />
        <SectionHeader title={t('me.sections.settings')} />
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
