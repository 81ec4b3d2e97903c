import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getCaregiverName } from './caregiverName';
import { CaregiverSheet } from './CaregiverSheet';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { findMemberName, isOwnProfile } from '../../../domain/profiles';
import { joinDetails } from '../../../locales/formatters';
import { formatPhoneNumber } from '../../../locales/phoneFormatters';
import { selectUser } from '../../../store/sessionSlice';

function MemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const isCurrentUser = member.userId === user.id;
  const { displayName = '' } = isCurrentUser ? user : member;
  return (
    <ListRow
      leading={<Avatar name={displayName} tone="exercise" size={38} />}
      title={isCurrentUser ? t('profiles.sharing.you') : getCaregiverName(t, member)}
      subtitle={joinDetails([
        t(`profiles.roles.${member.role}`),
        displayName && formatPhoneNumber(member.phone),
      ])}
      onPress={onPress}
    />
  );
}

export function MemberList({ profile, caregivers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedUserId, setSelectedUserId] = useState(null);
  const selectedCaregiver = caregivers.find(({ userId }) => userId === selectedUserId);
  const isOwner = isOwnProfile(profile);
  const owner = {
    userId: profile.ownerUserId,
    displayName: findMemberName(profile, profile.ownerUserId),
    role: 'owner',
  };
  return (
    <>
      <ListCard>
        <MemberRow member={owner} />
        {caregivers.map((caregiver) => (
          <MemberRow
            key={caregiver.userId}
            member={caregiver}
            onPress={isOwner ? () => setSelectedUserId(caregiver.userId) : undefined}
          />
        ))}
      </ListCard>
      {isOwner && (
        <Button
          variant="tinted"
          icon="person-add"
          label={t('profiles.invite.title')}
          onPress={() => navigation.navigate('InviteCaregiver', { profileId: profile.id })}
        />
      )}
      {selectedCaregiver && (
        <CaregiverSheet
          profile={profile}
          caregiver={selectedCaregiver}
          onDismiss={() => setSelectedUserId(null)}
        />
      )}
    </>
  );
}
