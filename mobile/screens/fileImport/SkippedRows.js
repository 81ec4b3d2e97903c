import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSheet } from './ListSheet';
import { CountRow } from '../../components/CountRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

// Every intact export has such rows. Any other reason means that data is left out.
const ROUTINE_REASONS = ['scan', 'unsupported', 'repeated'];
const ROUTINE_APPEARANCE = { icon: 'remove-circle', tone: 'neutral' };
const WARNING_APPEARANCE = { icon: 'alert-circle', tone: 'warning' };

export function SkippedRows({ groups, storedCount }) {
  const { t } = useTranslation();
  const [openGroup, setOpenGroup] = useState(null);
  if (groups.length === 0 && storedCount === 0) return null;
  return (
    <>
      <SectionHeader title={t('fileImport.skipped.title')} />
      <ListCard>
        {storedCount > 0 && (
          <CountRow
            icon="checkmark-circle"
            tone="success"
            title={t('fileImport.skipped.stored')}
            count={storedCount}
          />
        )}
        {groups.map((group) => (
          <CountRow
            key={group.reason}
            {...(ROUTINE_REASONS.includes(group.reason) ? ROUTINE_APPEARANCE : WARNING_APPEARANCE)}
            title={t(`fileImport.skipped.reasons.${group.reason}`)}
            count={group.rows.length}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </ListCard>
      {openGroup && (
        <ListSheet
          title={t('fileImport.skipped.title')}
          subtitle={t(`fileImport.skipped.reasons.${openGroup.reason}`)}
          onDismiss={() => setOpenGroup(null)}
          items={openGroup.rows}
          renderRow={({ rowNumber, text }) => (
            <ListRow title={t('fileImport.skipped.row', { rowNumber })} subtitle={text} />
          )}
        />
      )}
    </>
  );
}
