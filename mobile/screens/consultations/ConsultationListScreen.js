import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConsultationCard } from './ConsultationCard';
import { OwnerOnlyState } from './OwnerOnlyState';
import { usePollingOptions } from './usePollingOptions';
import { useListConsultationsInfiniteQuery } from '../../api/consultationsApi';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PagedListBody } from '../../components/PagedListBody';
import { Screen } from '../../components/Screen';
import { useNow } from '../../components/useNow';
import { isOwnProfile } from '../../domain/profiles';
import { selectProfiles } from '../../store/sessionSlice';

function AskButton({ profiles, onSelectProfile }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectProfile(profile) {
    setIsChoosing(false);
    onSelectProfile(profile.id);
  }

  return (
    <>
      <Button
        icon="chatbubble-ellipses"
        label={t('consultations.list.ask')}
        onPress={() => (profiles.length === 1 ? selectProfile(profiles[0]) : setIsChoosing(true))}
      />
      {isChoosing && (
        <BottomSheet
          title={t('consultations.list.chooseProfile')}
          onDismiss={() => setIsChoosing(false)}
        >
          <ListCard>
            {profiles.map((profile) => (
              <ListRow
                key={profile.id}
                title={profile.name}
                leading={<Avatar name={profile.name} />}
                onPress={() => selectProfile(profile)}
              />
            ))}
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
}

function NoConsultationsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chatbubbles"
      title={t('consultations.list.emptyTitle')}
      message={t('consultations.list.emptyMessage')}
    />
  );
}

export function ConsultationListScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const ownProfiles = useSelector(selectProfiles).filter(isOwnProfile);
  const query = useListConsultationsInfiniteQuery(undefined, usePollingOptions());
  const canAsk = ownProfiles.length > 0;

  function openForm(profileId) {
    navigation.navigate('NewConsultation', { profileId });
  }

  return (
    <Screen
      header={
        <Header title={t('consultations.list.title')} subtitle={t('consultations.list.subtitle')} />
      }
      footer={canAsk && <AskButton profiles={ownProfiles} onSelectProfile={openForm} />}
    >
      <PagedListBody
        query={query}
        renderItem={({ item }) => <ConsultationCard consultation={item} now={now} />}
        emptyState={canAsk ? <NoConsultationsState /> : <OwnerOnlyState />}
      />
    </Screen>
  );
}
