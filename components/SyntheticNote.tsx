import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Clip } from 'core/bank/types';
import { Text } from './Text';

/** Stands beside every player of generated speech. */
export function SyntheticNote({ clip }: { clip: Clip }): ReactElement | null {
  const { t } = useTranslation();
  if (!clip.synthetic) return null;
  return (
    <Text variant="fine" color="muted" center>
      {t('synthetic')}
    </Text>
  );
}
