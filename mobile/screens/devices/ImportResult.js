import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CountRow } from '../../components/CountRow';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { EntryRow } from '../../components/log/EntryRow';
import { SectionHeader } from '../../components/SectionHeader';
import { compareEntryTimes, findNewestEntry } from '../../domain/entries';
import { getEntryDay } from '../../domain/time';
import { formatDay } from '../../locales/formatters';
import { getProfileTextOptions } from '../../locales/profileTextOptions';

const MAX_LISTED_ENTRY_COUNT = 3;
const SKIP_REASON_APPEARANCE = {
  invalidKetones: { icon: 'flask', tone: 'ketones' },
  futureTime: { icon: 'time', tone: 'warning' },
  unknownTime: { icon: 'time', tone: 'warning' },
  incomplete: { icon: 'bluetooth', tone: 'warning' },
  deviceError: { icon: 'alert-circle', tone: 'neutral' },
  controlSolution: { icon: 'beaker', tone: 'neutral' },
  otherProfile: { icon: 'people', tone: 'neutral' },
  alreadyLogged: { icon: 'checkmark-done', tone: 'neutral' },
};

function LatestEntries({ entries, profile }) {
  const { t } = useTranslation();
  const day = getEntryDay(findNewestEntry(entries));
  const latestEntries = [...entries]
    .sort(compareEntryTimes)
    .slice(-MAX_LISTED_ENTRY_COUNT)
    .filter((entry) => getEntryDay(entry) === day)
    .reverse();
  return (
    <>
      <SectionHeader title={t('devices.result.latest')} detail={formatDay(t, day, 'full')} />
      <ListCard>
        {/* The sync state is omitted, because this copy of an entry is not updated. */}
        {latestEntries.map(({ syncState, ...entry }) => (
          <EntryRow key={entry.id} entry={entry} profile={profile} />
        ))}
      </ListCard>
    </>
  );
}

function SkippedCounts({ skippedCounts }) {
  const { t } = useTranslation();
  const reasons = Object.keys(SKIP_REASON_APPEARANCE).filter((reason) => skippedCounts[reason]);
  if (reasons.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('devices.result.skipped')} />
      <ListCard>
        {reasons.map((reason) => (
          <CountRow
            key={reason}
            title={t(`devices.skipReasons.${reason}.title`)}
            subtitle={t(`devices.skipReasons.${reason}.message`)}
            count={skippedCounts[reason]}
            {...SKIP_REASON_APPEARANCE[reason]}
          />
        ))}
      </ListCard>
    </>
  );
}

/** `onResume` is set if the transfer was interrupted. */
export function ImportResult({ profile, addedEntries, skippedCounts, onResume }) {
  const { t } = useTranslation();
  const textOptions = { count: addedEntries.length, ...getProfileTextOptions(profile) };
  return (
    <>
      {onResume ? (
        <EmptyState
          icon="unlink"
          tone="warning"
          title={t('devices.failures.device_disconnected')}
          message={t('devices.result.interrupted', textOptions)}
        >
          <Button icon="refresh" label={t('devices.result.resume')} onPress={onResume} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('devices.result.title', textOptions)}
          message={t('devices.result.message', textOptions)}
        />
      )}
      <SkippedCounts skippedCounts={skippedCounts} />
      {addedEntries.length > 0 && <LatestEntries entries={addedEntries} profile={profile} />}
    </>
  );
}
