import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttemptRecorder } from 'hooks/useAttemptRecorder';
import { useServices } from 'hooks/useServices';
import { layout } from 'styles/layout';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  recorder: AttemptRecorder;
}

/** It stands in a wrapping `Row`, where a link to Settings joins it if the microphone is denied. */
export function RecordButton({
  recorder: { status, toggle },
  label,
}: Props & { label: string }): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const { device } = useServices();
  const shared = { small: true, style: layout.grow, onPress: toggle };
  if (status === 'recording')
    return (
      <Button
        {...shared}
        kind="danger"
        icon={Square}
        label={t('audio.stopRecording')}
      />
    );
  if (status !== 'denied')
    return <Button {...shared} kind="secondary" icon={Mic} label={label} />;
  return (
    <>
      <Button
        {...shared}
        kind="secondary"
        disabled
        label={t('common:microphoneNeeded')}
      />
      <Button
        {...shared}
        kind="ghost"
        label={t('audio.settings')}
        onPress={() => device.openSettings()}
      />
    </>
  );
}

export function RecordingProblem({
  recorder: { status },
}: Props): ReactElement | null {
  const { t } = useTranslation('study');
  return status === 'failed' ? (
    <Notice kind="error" message={t('audio.recordFailed')} />
  ) : null;
}
