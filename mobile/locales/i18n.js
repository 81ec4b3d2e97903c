// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';
import { zhCN } from './zh-CN';

export const AREAS_BY_LANGUAGE = { en, 'zh-CN': zhCN };

/** Returns the supported language for a BCP 47 tag. */
export function resolveLanguage(languageTag) {
  return languageTag.startsWith('zh') ? 'zh-CN' : 'en';
}

function createResource(areas) {
  const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
  return { translation: { ...areas, errors } };
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: createResource(en), 'zh-CN': createResource(zhCN) },
    // React renders text as text. Code that builds HTML escapes it there.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n;
}
