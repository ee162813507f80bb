import { useTranslation } from 'react-i18next';
import type { Language } from 'i18n/languages';

export const useLanguage = (): Language =>
  useTranslation().i18n.language as Language;
