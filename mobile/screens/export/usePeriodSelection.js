import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useLogDays } from '../../components/log/useLogDays';
import { getPeriod } from '../../domain/glucose/analysis';
import { loadPeriodSummary } from '../../domain/reports/periodEntries';
import { useLogQuery } from '../../store/logHooks';

const DEFAULT_DAY_COUNT = 30;

/**
 * Holds the period to export and queries what it contains. `option` is a day count, all or custom;
 * until the user picks one, it follows the export's `kind`.
 */
export function usePeriodSelection(profileId, kind) {
  const { lastDay: maxDay } = useLogDays(profileId);
  const [selectedOption, selectOption] = useState(null);
  const { control } = useForm({ defaultValues: getPeriod(maxDay, DEFAULT_DAY_COUNT) });
  const customPeriod = useWatch({ control });

  const option = selectedOption ?? (kind === 'glucoseReport' ? DEFAULT_DAY_COUNT : 'all');
  const namedPeriods = { all: { lastDay: maxDay }, custom: customPeriod };
  const { firstDay, lastDay } = namedPeriods[option] ?? getPeriod(maxDay, option);
  const loadData = useCallback(
    (repository) => loadPeriodSummary(repository, { firstDay, lastDay }),
    [firstDay, lastDay],
  );
  const summaryQuery = useLogQuery(profileId, loadData);
  return { option, selectOption, control, maxDay, isReversed: firstDay > lastDay, summaryQuery };
}
