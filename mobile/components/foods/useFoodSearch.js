import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '../../locales/i18n';
import { useServices } from '../../store/dependencies';

const MAX_RESULT_COUNT = 40;

/** Returns the foods that match `query`. `usage`, from useFoodUsage, is optional. */
export function useFoodSearch(library, query, usage) {
  const { language } = useTranslation().i18n;
  const phoneLanguageTag = useServices().localization.getLanguageTag();
  // The phone's region matters: "chips" are fries in en-GB.
  const languageTag = resolveLanguage(phoneLanguageTag) === language ? phoneLanguageTag : language;
  return useMemo(
    () =>
      library.searchFoods(query, {
        languageTag,
        favouriteFoodIds: usage?.favouriteFoodIds,
        useCountsByFoodId: usage?.useCountsByFoodId,
        limit: MAX_RESULT_COUNT,
      }),
    [library, query, languageTag, usage],
  );
}
