import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FirstDownloadNotice } from './FirstDownloadNotice';
import { useSyncStatus } from '../../store/logHooks';
import { selectIsSessionExpired, selectSyncErrorCode } from '../../store/syncSlice';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ErrorNotice } from '../Notice';

function SyncErrorNotice({ profileId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const errorCode = useSelector(selectSyncErrorCode);
  const failedCount = useSyncStatus(profileId).currentData?.failedEntries.length;

  if (isSessionExpired) {
    return (
      <ListCard tone="warning">
        <ListRow
          leading={<IconBadge isFilled icon="log-in" tone="warning" />}
          title={t('sync.sessionExpired.title')}
          subtitle={t('sync.sessionExpired.message')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListCard>
    );
  }
  if (errorCode?.startsWith('storage_')) return <ErrorNotice error={{ code: errorCode }} />;
  if (!failedCount) return null;
  return (
    <ListCard tone="danger">
      <ListRow
        leading={<IconBadge isFilled icon="alert" tone="danger" />}
        title={t('sync.failed.notice', { count: failedCount })}
        subtitle={t('sync.failed.review')}
        onPress={() => navigation.navigate('FailedEntries', { profileId })}
      />
    </ListCard>
  );
}

/** Shows any sync problem that needs the user's action, and whether the log is partial. */
export function SyncNotice({ profileId }) {
  return (
    <>
      <SyncErrorNotice profileId={profileId} />
      <FirstDownloadNotice profileId={profileId} />
    </>
  );
}
