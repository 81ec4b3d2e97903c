import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { LogReaders } from './LogReaders';
import { ProfileSwitches } from './ProfileSwitches';
import { StatementList } from './StatementList';
import { ChipGroup } from '../../components/ChipGroup';
import { Header } from '../../components/Header';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/toast';
import { selectPreferences, updatePreferences } from '../../store/preferencesSlice';
import { useProfile } from '../../store/profileHooks';
import { selectActiveProfile, selectProfiles } from '../../store/sessionSlice';

const COLLECTED_DATA = [
  { name: 'health', icon: 'water', tone: 'primary' },
  { name: 'contact', icon: 'call', tone: 'success' },
  { name: 'location', icon: 'location', tone: 'exercise' },
  { name: 'community', icon: 'people', tone: 'insulin' },
];

function ProfilePrivacy() {
  const { t } = useTranslation();
  const profiles = useSelector(selectProfiles);
  const activeProfile = useSelector(selectActiveProfile);
  const [selectedId, setSelectedId] = useState(null);
  const profile = useProfile(selectedId) ?? activeProfile;
  if (!profile) return null;
  return (
    <>
      {profiles.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('profiles.list.title')}
          options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={profile.id}
          onChange={setSelectedId}
        />
      )}
      <LogReaders profile={profile} />
      <ProfileSwitches key={profile.id} profile={profile} />
    </>
  );
}

function LocationSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError } = useToast();
  const preferences = useSelector(selectPreferences);
  return (
    <ListSection title={t('account.privacy.phone')}>
      <SwitchRow
        icon="location"
        tone="exercise"
        title={t('account.privacy.useLocation')}
        subtitle={t('account.privacy.useLocationHint')}
        value={preferences.isLocationEnabled}
        onValueChange={(isLocationEnabled) =>
          dispatch(updatePreferences({ isLocationEnabled })).catch(showError)
        }
      />
    </ListSection>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('me.privacy')} />}>
      <ScrollBody>
        <ProfilePrivacy />
        <LocationSection />
        <StatementList title={t('account.privacy.collected')} statements={COLLECTED_DATA} />
      </ScrollBody>
    </Screen>
  );
}
