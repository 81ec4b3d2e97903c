import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DeleteProfileButton } from './DeleteProfileButton';
import { LeaveProfileButton } from './LeaveProfileButton';
import { ProfileOverview } from './ProfileOverview';
import { SharingSection } from './sharing/SharingSection';
import { useProfileSummary } from './useProfileSummary';
import { useGetSharingQuery } from '../../api/profilesApi';
import { Button } from '../../components/Button';
import { Header, HeaderButton } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/toast';
import { isOwnProfile } from '../../domain/profiles';
import { useProfile } from '../../store/profileHooks';
import { activateProfile } from '../../store/profileThunks';
import { selectActiveProfile } from '../../store/sessionSlice';
import { refreshSession } from '../../store/sessionThunks';

export function ProfileDetailScreen({ navigation, route }) {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError, showSuccess } = useToast();
  const profile = useProfile(profileId);
  const summary = useProfileSummary(profile);
  const isActive = useSelector(selectActiveProfile)?.id === profileId;
  const isOwner = isOwnProfile(profile);
  const sharingQuery = useGetSharingQuery(profileId);
  const { refetch: refetchSharing } = sharingQuery;

  // A caregiver often joins while the invitation's code covers this screen.
  useEffect(
    () => navigation.addListener('focus', () => refetchSharing()),
    [navigation, refetchSharing],
  );

  function switchProfile() {
    dispatch(activateProfile(profileId))
      .then(() => showSuccess(t('profiles.detail.activated', { name: profile.name })))
      .catch(showError);
  }

  const refreshProfile = () => Promise.all([dispatch(refreshSession()), refetchSharing()]);
  const editButton = (
    <HeaderButton
      icon="create-outline"
      label={t('profiles.edit.title')}
      onPress={() => navigation.navigate('EditProfile', { profileId })}
    />
  );

  return (
    <Screen
      header={<Header title={profile.name} subtitle={summary} actions={isOwner && editButton} />}
      footer={
        !isActive && (
          <Button
            icon="swap-horizontal"
            label={t('profiles.detail.activate')}
            onPress={switchProfile}
          />
        )
      }
    >
      <ScrollBody onRefresh={refreshProfile}>
        <ProfileOverview profile={profile} />
        {!isOwner && <Notice message={t('profiles.detail.ownerOnly')} />}
        <SharingSection profile={profile} query={sharingQuery} />
        {isOwner ? (
          <DeleteProfileButton profile={profile} />
        ) : (
          <LeaveProfileButton profile={profile} />
        )}
      </ScrollBody>
    </Screen>
  );
}
