import { useTranslation } from 'react-i18next';

import { useNow } from '../../components/useNow';
import { computeAgeYears, isOwnProfile } from '../../domain/profiles';
import { getLocalDay } from '../../domain/time';
import { joinDetails } from '../../locales/formatters';

/** Returns the patient's age and, for a shared profile, what the user may do in it. */
export function useProfileSummary(profile) {
  const { t } = useTranslation();
  const today = getLocalDay(useNow());
  return joinDetails([
    t('profiles.age', { count: computeAgeYears(profile.birthDate, today) }),
    !isOwnProfile(profile) && t(`profiles.roles.${profile.accessRole}`),
  ]);
}
