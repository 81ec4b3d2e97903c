import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GuidelinesSheet } from './GuidelinesSheet';
import { IdentityRow } from './IdentityRow';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { PostList } from '../posts/PostList';

export function CommunityProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const [areGuidelinesOpen, setAreGuidelinesOpen] = useState(false);
  return (
    <Screen header={<Header title={t('community.profile.title')} />}>
      <PostList
        filters={{ own: true }}
        ListHeaderComponent={
          <Column gap="md">
            <Card>
              <IdentityRow />
            </Card>
            <ListCard>
              <ListRow
                icon="book"
                title={t('community.guidelines.title')}
                onPress={() => setAreGuidelinesOpen(true)}
              />
              <ListRow
                icon="ban"
                tone="neutral"
                title={t('community.blocked.title')}
                onPress={() => navigation.navigate('BlockedMembers')}
              />
            </ListCard>
            <SectionHeader title={t('community.profile.posts')} />
          </Column>
        }
        emptyState={
          <EmptyState
            icon="create"
            title={t('community.empty.title')}
            message={t('community.empty.message')}
          >
            <Button
              label={t('community.writePost')}
              onPress={() => navigation.navigate('NewPost')}
            />
          </EmptyState>
        }
      />
      {areGuidelinesOpen && <GuidelinesSheet onDismiss={() => setAreGuidelinesOpen(false)} />}
    </Screen>
  );
}
