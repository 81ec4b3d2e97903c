import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { RadioList } from '../../components/RadioList';
import { useToast } from '../../components/toast';
import { activateProfile } from '../../store/profileThunks';
import { selectProfiles } from '../../store/sessionSlice';

export function ProfileSwitcherSheet({ activeProfileId, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showError } = useToast();
  const profiles = useSelector(selectProfiles);
  const options = profiles.map(({ id, name }) => ({
    value: id,
    title: name,
    leading: <Avatar name={name} isFilled={id === activeProfileId} />,
  }));

  function switchProfile(profileId) {
    dispatch(activateProfile(profileId)).catch(showError);
    onDismiss();
  }

  function addProfile() {
    onDismiss();
    navigation.navigate('AddProfile');
  }

  return (
    <BottomSheet
      title={t('home.profiles')}
      onDismiss={onDismiss}
      footer={
        <Button variant="tinted" icon="add" label={t('home.addProfile')} onPress={addProfile} />
      }
    >
      <RadioList
        label={t('home.profiles')}
        options={options}
        value={activeProfileId}
        onChange={switchProfile}
      />
    </BottomSheet>
  );
}
