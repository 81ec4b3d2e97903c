import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Row } from '../../components/Layout';
import { ListBody } from '../../components/ListBody';
import { EntryRow } from '../../components/log/EntryRow';
import { ErrorNotice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/toast';
import { getEntryDay } from '../../domain/time';
import { formatDay } from '../../locales/formatters';
import { useLogRepository, useSyncStatus } from '../../store/logHooks';
import { useProfile } from '../../store/profileHooks';

function FailedEntryCard({ entry, profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const repository = useLogRepository(profile.id);
  const { confirmAction } = useDialogs();
  const { showError } = useToast();

  const retryEntry = () => repository.retryFailedEntries([entry]).catch(showError);
  const editEntry = () => navigation.navigate('EditEntry', { profileId: profile.id, entry });

  async function discardEntry() {
    const isConfirmed = await confirmAction({
      title: t('sync.failed.discardTitle'),
      message: t('sync.failed.discardMessage'),
      confirmLabel: t('sync.failed.discard'),
      tone: 'danger',
    });
    if (isConfirmed) await repository.discardFailedEntry(entry).catch(showError);
  }

  return (
    <Card
      title={formatDay(t, getEntryDay(entry))}
      subtitle={entry.deleted && t('sync.failed.deletion')}
    >
      <EntryRow entry={entry} profile={profile} />
      <ErrorNotice error={{ code: entry.syncErrorCode }} />
      <Row wrap>
        <Button isCompact icon="refresh" label={t('common.retry')} onPress={retryEntry} />
        {!entry.deleted && (
          <Button
            isCompact
            variant="tinted"
            icon="create"
            label={t('common.edit')}
            onPress={editEntry}
          />
        )}
        <Button
          isCompact
          variant="plain"
          tone="danger"
          label={t('sync.failed.discard')}
          onPress={discardEntry}
        />
      </Row>
    </Card>
  );
}

export function FailedEntriesScreen({ route }) {
  const { t } = useTranslation();
  const profile = useProfile(route.params.profileId);
  const statusQuery = useSyncStatus(profile.id);
  return (
    <Screen header={<Header title={t('sync.failed.title')} subtitle={profile.name} />}>
      <ListBody
        data={statusQuery.currentData?.failedEntries}
        renderItem={({ item }) => <FailedEntryCard entry={item} profile={profile} />}
        ListEmptyComponent={
          <QueryState query={statusQuery}>
            {() => (
              <EmptyState
                icon="cloud-done"
                tone="success"
                title={t('sync.failed.emptyTitle')}
                message={t('sync.failed.emptyMessage')}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}
