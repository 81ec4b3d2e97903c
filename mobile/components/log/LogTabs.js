import { useTranslation } from 'react-i18next';

import { HeaderTabs } from '../HeaderTabs';
import { AnalysisView } from './analysis/AnalysisView';
import { CalendarView } from './calendar/CalendarView';
import { DayView } from './day/DayView';

/**
 * Each view is a Screen's body and takes `profile` and `daySelection`, and optionally `notice`,
 * `onRefresh`, `onAddEntry` and `onEditEntry`. Without the last two it is read-only.
 */
export const LOG_VIEWS = { day: DayView, calendar: CalendarView, analysis: AnalysisView };

/** Chooses a key of LOG_VIEWS. */
export function LogTabs({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.keys(LOG_VIEWS).map((name) => ({
    value: name,
    label: t(`log.views.${name}`),
  }));
  return <HeaderTabs options={options} value={value} onChange={onChange} />;
}
