import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/toast';
import { activateProfile } from '../../store/profileThunks';
import { selectProfiles } from '../../store/sessionSlice';

export function ProfileSwitcherSheet({ activeProfileId, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showError } = useToast();
  const profiles = useSelector(selectProfiles);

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
      <ListCard>
        {profiles.map(({ id, name }) => {
          const isActive = id === activeProfileId;
          return (
            <ListRow
              key={id}
              role="radio"
              aria-checked={isActive}
              leading={<Avatar name={name} isFilled={isActive} />}
              title={name}
              trailing={
                <Icon
                  name={isActive ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color="primary"
                />
              }
              onPress={() => switchProfile(id)}
            />
          );
        })}
      </ListCard>
    </BottomSheet>
  );
}
