import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ProfileRow } from './ProfileRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { isOwnProfile } from '../../domain/profiles';
import { selectProfiles } from '../../store/sessionSlice';
import { refreshSession } from '../../store/sessionThunks';

function ProfileGroup({ title, profiles }) {
  if (profiles.length === 0) return null;
  return (
    <ListSection title={title}>
      {profiles.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} />
      ))}
    </ListSection>
  );
}

export function ProfileListScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const sharedProfiles = profiles.filter((profile) => !isOwnProfile(profile));
  return (
    <Screen
      header={<Header title={t('profiles.list.title')} />}
      footer={
        <>
          <Button
            icon="add"
            label={t('profiles.list.add')}
            onPress={() => navigation.navigate('AddProfile')}
          />
          <Button
            variant="tinted"
            icon="key"
            label={t('profiles.join.action')}
            onPress={() => navigation.navigate('JoinProfile')}
          />
        </>
      }
    >
      <ScrollBody onRefresh={() => dispatch(refreshSession())}>
        {profiles.length === 0 && (
          <EmptyState
            icon="people"
            title={t('profiles.list.emptyTitle')}
            message={t('profiles.list.emptyMessage')}
          />
        )}
        <ProfileGroup title={t('profiles.list.own')} profiles={profiles.filter(isOwnProfile)} />
        <ProfileGroup title={t('profiles.list.shared')} profiles={sharedProfiles} />
      </ScrollBody>
    </Screen>
  );
}
