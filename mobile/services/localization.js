import { getLocales } from 'expo-localization';

export const localization = {
  /** Returns a BCP 47 tag such as en-GB. */
  getLanguageTag: () => getLocales()[0].languageTag,
};
