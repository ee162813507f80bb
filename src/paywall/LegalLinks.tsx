import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from 'components/Button';
import { LEGAL_URLS } from 'constants/config';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation('paywall');
  return (['terms', 'privacy'] as const)
    .filter(page => LEGAL_URLS[page] !== '')
    .map(page => (
      <Button
        key={page}
        small
        kind="ghost"
        label={t(`legal.${page}`)}
        onPress={() => void Linking.openURL(LEGAL_URLS[page])}
      />
    ));
}
