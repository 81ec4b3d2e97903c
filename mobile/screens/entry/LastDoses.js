import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLastDoses } from './useLastDoses';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { RADIUS, SPACING } from '../../constants/theme';
import { findAuthorName } from '../../domain/profiles';
import { MINUTE_MS } from '../../domain/time';
import { formatInsulinQuantity } from '../../locales/entryFormatters';
import { formatAge, formatEntryTime, joinDetails } from '../../locales/formatters';
import { useSyncStatus } from '../../store/logHooks';

// Sync runs every minute in the foreground, so an older sync means that runs are failing.
const MAX_FRESH_SYNC_AGE_MS = 2 * MINUTE_MS;

function DoseSummary({ dose, profile, now }) {
  const { t } = useTranslation();
  const name = findAuthorName(profile, dose);
  return (
    <Column accessible>
      <Text variant="bodyStrong" color="insulin">
        {t(`entry.lastDose.${dose.insulinKind}`, formatInsulinQuantity(t, dose.insulinUnits))}
      </Text>
      <Text variant="caption">
        {joinDetails([
          formatAge(t, dose.time, now),
          formatEntryTime(dose),
          name && t('common.byAuthor', { name }),
        ])}
      </Text>
    </Column>
  );
}

function SyncAge({ lastSyncedAt, now }) {
  const { t } = useTranslation();
  const isStale = !lastSyncedAt || now - Date.parse(lastSyncedAt) > MAX_FRESH_SYNC_AGE_MS;
  return (
    <Column accessible>
      <Text variant="caption" color="textMuted">
        {lastSyncedAt
          ? t('entry.lastDose.synced', { age: formatAge(t, lastSyncedAt, now) })
          : t('entry.lastDose.neverSynced')}
      </Text>
      {isStale && (
        <Text variant="label" color="warning">
          {t('entry.lastDose.mayBeIncomplete')}
        </Text>
      )}
    </Column>
  );
}

/** The last dose of each kind and how current this phone's log is, to help avoid a double dose. */
export function LastDoses({ profile }) {
  const { t } = useTranslation();
  const now = useNow();
  const { doses, error } = useLastDoses(profile.id, now);
  const syncStatus = useSyncStatus(profile.id).currentData;
  if (!doses) return <ErrorNotice error={error} />;
  return (
    <Card tone="insulin" style={styles.card}>
      {doses.map((dose) => (
        <DoseSummary key={dose.id} dose={dose} profile={profile} now={now} />
      ))}
      {doses.length === 0 && (
        <Text variant="bodyStrong" color="insulin">
          {t('entry.lastDose.none')}
        </Text>
      )}
      {syncStatus && <SyncAge lastSyncedAt={syncStatus.lastSyncedAt} now={now} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
});
