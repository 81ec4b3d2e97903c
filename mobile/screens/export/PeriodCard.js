import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCount, formatPeriod } from './reportFormatters';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Divider } from '../../components/Divider';
import { DateField } from '../../components/form/DateField';
import { Column, Row } from '../../components/Layout';
import { Figure, FigureRow } from '../../components/log/Figures';
import { QueryState } from '../../components/QueryState';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ANALYSIS_DAY_COUNTS } from '../../domain/glucose/analysis';
import { countPeriodDays } from '../../domain/reports/periodEntries';
import { convertDayToDate } from '../../domain/time';

function SummarySkeleton() {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock width="60%" height={20} />
      <SkeletonBlock height={40} />
    </Column>
  );
}

function PeriodSummary({ summary: { period, readingCount, entryCount } }) {
  const { t } = useTranslation();
  const counts = {
    days: countPeriodDays(period),
    readings: readingCount,
    otherEntries: entryCount - readingCount,
  };
  return (
    <>
      <Text variant="bodyStrong">{formatPeriod(t, period)}</Text>
      <FigureRow>
        {Object.entries(counts).map(([name, count]) => (
          <Figure
            key={name}
            label={t(`reports.summary.${name}`)}
            quantity={{ value: formatCount(t, count) }}
          />
        ))}
      </FigureRow>
    </>
  );
}

/** `selection` comes from usePeriodSelection. */
export function PeriodCard({ selection }) {
  const { t } = useTranslation();
  const { option, selectOption, control, maxDay, isReversed, summaryQuery } = selection;
  const options = [
    ...ANALYSIS_DAY_COUNTS.map((count) => ({
      value: count,
      label: t('analysis.dayCount', { count }),
    })),
    { value: 'all', label: t('reports.periods.all') },
    { value: 'custom', label: t('reports.periods.custom') },
  ];
  return (
    <Card title={t('analysis.period')}>
      <ChipGroup
        label={t('analysis.period')}
        options={options}
        value={option}
        onChange={selectOption}
      />
      {option === 'custom' && (
        <Row wrap>
          {['firstDay', 'lastDay'].map((name) => (
            <DateField
              key={name}
              control={control}
              name={name}
              label={t(`reports.periods.${name}`)}
              maximumDate={convertDayToDate(maxDay)}
              style={styles.dateField}
            />
          ))}
        </Row>
      )}
      {!isReversed && (
        <>
          <Divider />
          <QueryState query={summaryQuery} skeleton={<SummarySkeleton />}>
            {(summary) => <PeriodSummary summary={summary} />}
          </QueryState>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 1, flexBasis: 'auto', minWidth: 150 },
});
