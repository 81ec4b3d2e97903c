import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useProfileSummary } from './useProfileSummary';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../locales/formatters';
import { selectActiveProfile, selectProfiles } from '../../store/sessionSlice';

export function ProfileRow({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useProfileSummary(profile);
  const isActive = useSelector(selectActiveProfile)?.id === profile.id;
  const hasOtherProfiles = useSelector(selectProfiles).length > 1;
  return (
    <ListRow
      leading={<Avatar name={profile.name} isFilled={isActive} size={38} />}
      title={profile.name}
      subtitle={joinDetails([summary, isActive && hasOtherProfiles && t('profiles.list.active')])}
      onPress={() => navigation.navigate('ProfileDetail', { profileId: profile.id })}
    />
  );
}
