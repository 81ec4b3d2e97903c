import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FORMAT_ICONS, formatFullDayRange } from './importFormatters';
import { ProgressCard } from './ProgressCard';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { useSubmit } from '../../components/form/useSubmit';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast';
import { canEditLog } from '../../domain/profiles';
import { formatInstant } from '../../locales/formatters';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { useImportActions, useImportList } from '../../store/fileImportHooks';

function ImportRow({ summary, onRemove }) {
  const { t } = useTranslation();
  const { fileName, formatName, entryCount, importedAt } = summary;
  const removeButton = onRemove && (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('fileImport.history.remove', { fileName })}
      onPress={() => onRemove(summary)}
    />
  );
  return (
    <ListRow
      icon={FORMAT_ICONS[formatName]}
      title={fileName}
      subtitle={formatFullDayRange(t, summary)}
      trailing={removeButton}
    >
      <Text variant="caption" color="textMuted">
        {t('fileImport.entryCount', { count: entryCount })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('fileImport.history.importedAt', { time: formatInstant(t, importedAt) })}
      </Text>
    </ListRow>
  );
}

export function ImportList({ profile }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showSuccess, hideToast } = useToast();
  const importsQuery = useImportList(profile.id);
  const { removeImport } = useImportActions(profile.id);
  const [removalProgress, setRemovalProgress] = useState(null);

  const [handleRemove, removalState] = useSubmit(async ({ id, fileName }) => {
    hideToast();
    const isConfirmed = await confirmAction({
      title: t('fileImport.history.confirmTitle'),
      message: t('fileImport.history.confirmMessage', {
        fileName,
        ...getProfileTextOptions(profile),
      }),
      confirmLabel: t('fileImport.history.confirm'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    setRemovalProgress(0);
    try {
      const count = await removeImport(id, setRemovalProgress);
      showSuccess(t('fileImport.history.removed', { count }));
    } finally {
      importsQuery.refetch();
      setRemovalProgress(null);
    }
  });

  if (removalProgress !== null) return <ProgressCard stage="removing" progress={removalProgress} />;
  return (
    <QueryState query={importsQuery}>
      {(summaries) =>
        summaries.length === 0 ? (
          <EmptyState
            icon="document-text"
            title={t('fileImport.history.emptyTitle')}
            message={t('fileImport.history.emptyMessage')}
          />
        ) : (
          <>
            <SectionHeader title={t('fileImport.history.title')} />
            <ErrorNotice error={removalState.error} />
            <ListCard>
              {summaries.map((summary) => (
                <ImportRow
                  key={summary.id}
                  summary={summary}
                  onRemove={canEditLog(profile) ? handleRemove : undefined}
                />
              ))}
            </ListCard>
          </>
        )
      }
    </QueryState>
  );
}
