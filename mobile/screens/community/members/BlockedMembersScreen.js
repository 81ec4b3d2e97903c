import { useTranslation } from 'react-i18next';

import { formatMemberName } from './Byline';
import {
  useListBlockedMembersInfiniteQuery,
  useUnblockMemberMutation,
} from '../../../api/communityApi';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PagedListBody } from '../../../components/PagedListBody';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/toast';

function BlockedMemberCard({ member }) {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToast();
  const [unblockMember, { isLoading }] = useUnblockMemberMutation();
  const name = formatMemberName(t, member);

  function handleUnblock() {
    unblockMember(member.id)
      .unwrap()
      .then(() => showSuccess(t('community.blocked.unblocked', { name })), showError);
  }

  return (
    <ListCard>
      <ListRow
        title={name}
        leading={<Avatar name={member.displayName} tone="neutral" />}
        trailing={
          <Button
            isCompact
            variant="tinted"
            label={t('community.blocked.unblock')}
            isLoading={isLoading}
            onPress={handleUnblock}
          />
        }
      />
    </ListCard>
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header title={t('community.blocked.title')} subtitle={t('community.blocked.subtitle')} />
      }
    >
      <PagedListBody
        query={useListBlockedMembersInfiniteQuery()}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => <BlockedMemberCard member={item.member} />}
        emptyState={
          <EmptyState
            icon="happy"
            title={t('community.blocked.empty.title')}
            message={t('community.blocked.empty.message')}
          />
        }
      />
    </Screen>
  );
}
