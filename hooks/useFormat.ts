import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from 'i18n/format';
import { useLanguage } from './useLanguage';

export function useFormat(): Format {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormat(t, language), [t, language]);
}
