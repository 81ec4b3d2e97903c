import { useTranslation } from 'react-i18next';

import { convertToNewEntry, resolveEntryTime } from './entryConversion';
import { hasInput, hasValidValue } from './entryForm';
import { useNow } from '../../components/useNow';
import { isLowReading } from '../../domain/glucose/classification';
import { suggestMealTag } from '../../domain/mealTags';
import { addDays, getEntryDay } from '../../domain/time';
import { useLogEntries } from '../../store/logHooks';

export function useSuggestedMealTag(profileId, values) {
  const { t } = useTranslation();
  const now = useNow();
  const entryTime = resolveEntryTime(values.when, now);
  const day = getEntryDay(entryTime);
  const nearbyEntries = useLogEntries(profileId, addDays(day, -1), day).currentData ?? [];
  const isLow =
    hasValidValue(t, values, 'glucose') && isLowReading(convertToNewEntry(values, 'glucose', now));
  // Carbs that are logged with a low are its treatment.
  const isMeal = hasInput(values, 'carbs') && !isLow;
  return suggestMealTag({ entryTime, isMeal, nearbyEntries });
}
