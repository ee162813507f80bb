import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from 'hooks/useServices';
import { Notice } from 'components/Notice';

export function MicrophoneNeeded(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Notice
      kind="warning"
      message={t('microphoneNeeded')}
      actions={[
        { label: t('openSettings'), onPress: () => device.openSettings() },
      ]}
    />
  );
}
