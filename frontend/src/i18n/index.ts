// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  resources: {
    en: { translation: en },
    'zh-Hant': { translation: zhHant },
    'zh-Hans': { translation: zhHans },
  },
  // React renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export default i18n;
