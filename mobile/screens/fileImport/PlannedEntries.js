import { useTranslation } from 'react-i18next';

import { CountRow } from '../../components/CountRow';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { ENTRY_TYPE_BY_KIND } from '../../domain/import/entryKinds';
import { countOverlappingDays } from '../../domain/import/importPlan';
import { summarizeByKind } from '../../domain/import/importSummary';
import {
  formatCarbsQuantity,
  formatInsulinQuantity,
  joinQuantity,
} from '../../locales/entryFormatters';

const TOTAL_FORMATTERS = { insulin: formatInsulinQuantity, carbs: formatCarbsQuantity };

function formatDetail(t, { kind, total, limitCount }) {
  const formatTotal = TOTAL_FORMATTERS[ENTRY_TYPE_BY_KIND[kind]];
  if (formatTotal)
    return t('fileImport.preview.total', { quantity: joinQuantity(formatTotal(t, total)) });
  return limitCount > 0 ? t('fileImport.preview.limitCount', { count: limitCount }) : null;
}

export function PlannedEntries({ plan, selection }) {
  const { t } = useTranslation();
  const entries = selection.addedEntries.concat(selection.restoredEntries);
  if (entries.length === 0)
    return <Notice tone="primary" message={t('fileImport.preview.nothingNew')} />;

  const overlappingDayCount = countOverlappingDays(plan, entries);
  return (
    <>
      {overlappingDayCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={t('fileImport.preview.overlap', { count: overlappingDayCount })}
        />
      )}
      <SectionHeader title={t('fileImport.preview.toImport')} />
      <ListCard>
        {summarizeByKind(entries).map((summary) => (
          <CountRow
            key={summary.kind}
            {...ENTRY_TYPE_APPEARANCE[ENTRY_TYPE_BY_KIND[summary.kind]]}
            title={t(`fileImport.kinds.${summary.kind}`)}
            subtitle={formatDetail(t, summary)}
            count={summary.count}
          />
        ))}
      </ListCard>
    </>
  );
}
