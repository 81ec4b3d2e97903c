import { useTranslation } from 'react-i18next';

import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { isReading, isSensorReading } from '../../domain/entries';
import { classifyForDisplay } from '../../domain/glucose/classification';
import { findAuthorName } from '../../domain/profiles';
import { formatEntryQuantity, formatEntryTitle } from '../../locales/entryFormatters';
import { formatEntryTime, joinDetails } from '../../locales/formatters';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Quantity } from '../Quantity';
import { Text } from '../Text';

const SYNC_STATE_APPEARANCE = {
  pending: { icon: 'time-outline', color: 'warning' },
  synced: { icon: 'checkmark-done', color: 'textMuted' },
  failed: { icon: 'alert-circle', color: 'danger' },
};

function SyncStateLabel({ syncState }) {
  const { t } = useTranslation();
  const { icon, color } = SYNC_STATE_APPEARANCE[syncState];
  return (
    <Row gap="xs">
      <Icon name={icon} size={12} color={color} />
      <Text variant="small" color={color}>
        {t(`sync.states.${syncState}`)}
      </Text>
    </Row>
  );
}

export function EntryRow({ entry, profile, onPress }) {
  const { t } = useTranslation();
  const { icon, tone } = ENTRY_TYPE_APPEARANCE[entry.type];
  const band = isReading(entry) ? classifyForDisplay(entry.glucoseMmol, profile) : undefined;
  const quantity = formatEntryQuantity(t, entry, profile.unit);
  // The care team receives neither an entry's author nor the profile's members.
  const authorName = entry.authorId && !isSensorReading(entry) && findAuthorName(profile, entry);
  const subtitle = joinDetails([
    formatEntryTime(entry),
    entry.mealTag !== 'other' && t(`common.mealTags.${entry.mealTag}`),
    entry.source !== 'manual' && t(`common.entrySources.${entry.source}`),
    authorName && t('common.byAuthor', { name: authorName }),
  ]);
  return (
    <ListRow
      icon={icon}
      tone={band ?? tone}
      title={formatEntryTitle(t, entry, profile)}
      subtitle={subtitle}
      onPress={onPress}
      trailing={
        <Column align="flex-end">
          {quantity && <Quantity {...quantity} color={band === 'inRange' ? undefined : band} />}
          {entry.syncState && <SyncStateLabel syncState={entry.syncState} />}
        </Column>
      }
    >
      {entry.note ? (
        <Text variant="caption" numberOfLines={onPress ? 3 : undefined}>
          {entry.note}
        </Text>
      ) : null}
    </ListRow>
  );
}
