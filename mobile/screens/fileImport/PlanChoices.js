import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSheet } from './ListSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { getEntryKind } from '../../domain/import/entryKinds';
import { getEntryDay } from '../../domain/time';
import { formatEntryQuantity, joinQuantity } from '../../locales/entryFormatters';
import { formatDay, formatEntryTime, joinDetails } from '../../locales/formatters';

function DuplicateRow({ duplicate: { entry, loggedEntry }, unit }) {
  const { t } = useTranslation();
  const formatDetails = (version) =>
    joinDetails([formatEntryTime(version), joinQuantity(formatEntryQuantity(t, version, unit))]);
  return (
    <ListRow
      {...ENTRY_TYPE_APPEARANCE[entry.type]}
      title={joinDetails([
        t(`fileImport.kinds.${getEntryKind(entry)}`),
        formatDay(t, getEntryDay(entry), 'short'),
      ])}
      subtitle={t('fileImport.duplicates.inFile', { details: formatDetails(entry) })}
    >
      <Text variant="caption" color="textMuted">
        {t('fileImport.duplicates.inLog', { details: formatDetails(loggedEntry) })}
      </Text>
    </ListRow>
  );
}

/** Offers what an import leaves out by default: removed entries and likely duplicates. */
export function PlanChoices({ plan: { removedEntries, duplicates }, unit, choices, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {removedEntries.length > 0 && (
        <ListCard>
          <SwitchRow
            title={t('fileImport.restore.title', { count: removedEntries.length })}
            subtitle={t('fileImport.restore.hint')}
            value={choices.shouldRestore}
            onValueChange={(shouldRestore) => onChange({ ...choices, shouldRestore })}
          />
        </ListCard>
      )}
      {duplicates.length > 0 && (
        <ListCard>
          <SwitchRow
            title={t('fileImport.duplicates.title', { count: duplicates.length })}
            subtitle={t('fileImport.duplicates.hint')}
            value={choices.shouldAddDuplicates}
            onValueChange={(shouldAddDuplicates) => onChange({ ...choices, shouldAddDuplicates })}
          />
          <ListRow title={t('fileImport.duplicates.review')} onPress={() => setIsSheetOpen(true)} />
        </ListCard>
      )}
      {isSheetOpen && (
        <ListSheet
          title={t('fileImport.duplicates.review')}
          onDismiss={() => setIsSheetOpen(false)}
          items={duplicates}
          renderRow={(duplicate) => <DuplicateRow duplicate={duplicate} unit={unit} />}
        />
      )}
    </>
  );
}
