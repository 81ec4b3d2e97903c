import { listLastDoses } from '../../domain/lastDoses';
import { addDays, getLocalDay } from '../../domain/time';
import { useLogEntries } from '../../store/logHooks';

/** Returns `{ doses, error }` for at least the last 48 hours; `doses` is undefined until loaded. */
export function useLastDoses(profileId, now) {
  const today = getLocalDay(now);
  // The patient's local day can be one before or after this phone's.
  const { currentData, error } = useLogEntries(profileId, addDays(today, -3), addDays(today, 1));
  return { doses: currentData && listLastDoses(currentData), error };
}
