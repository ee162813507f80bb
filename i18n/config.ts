import { createInstance, type i18n } from 'i18next';
import { en } from './language/en';
import { zh } from './language/zh';
import type { Language } from './languages';

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, zh },
    initAsync: false,
    // React never treats a string as markup.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
