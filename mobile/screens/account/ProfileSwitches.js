import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDialogs } from '../../components/dialogs/DialogProvider';
import { ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/toast';
import { isOwnProfile } from '../../domain/profiles';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { updateProfile } from '../../store/profileThunks';

export function ProfileSwitches({ profile }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const [pendingChanges, setPendingChanges] = useState(null);
  const { keepMealPhotos, shareLogWithCareTeam } = { ...profile, ...pendingChanges };
  const isOwner = isOwnProfile(profile);
  const isDisabled = !isOwner || pendingChanges !== null;

  async function saveChanges(changes) {
    setPendingChanges(changes);
    await dispatch(updateProfile(profile.id, changes)).catch(showError);
    setPendingChanges(null);
  }

  function confirmPhotoDeletion() {
    return confirmAction({
      title: t('account.privacy.deletePhotos.title', getProfileTextOptions(profile)),
      message: t('account.privacy.deletePhotos.message'),
      confirmLabel: t('account.privacy.deletePhotos.action'),
      tone: 'danger',
    });
  }

  async function changeKeepMealPhotos(isKept) {
    if (isKept || (await confirmPhotoDeletion())) await saveChanges({ keepMealPhotos: isKept });
  }

  return (
    <>
      <ListSection title={t('account.privacy.settings', getProfileTextOptions(profile))}>
        <SwitchRow
          icon="medkit"
          title={t('account.privacy.shareLog')}
          subtitle={t('account.privacy.shareLogHint')}
          value={shareLogWithCareTeam}
          disabled={isDisabled}
          onValueChange={(isShared) => saveChanges({ shareLogWithCareTeam: isShared })}
        />
        <SwitchRow
          icon="camera"
          tone="carbs"
          title={t('account.privacy.keepPhotos')}
          subtitle={t('account.privacy.keepPhotosHint')}
          value={keepMealPhotos}
          disabled={isDisabled}
          onValueChange={changeKeepMealPhotos}
        />
      </ListSection>
      {!isOwner && <Notice message={t('account.privacy.ownerOnly')} />}
    </>
  );
}
