import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttemptRecorder } from 'hooks/useAttemptRecorder';
import { layout } from 'styles/layout';
import { Button } from './Button';
import { MicrophoneNeeded } from './MicrophoneNeeded';
import { Notice } from './Notice';

interface Props {
  recorder: AttemptRecorder;
}

export function RecordButton({
  recorder: { status, toggle },
  label,
}: Props & { label: string }): ReactElement {
  const { t } = useTranslation('study');
  const recording = status === 'recording';
  return (
    <Button
      small
      kind={recording ? 'danger' : 'secondary'}
      icon={recording ? Square : Mic}
      label={recording ? t('audio.stopRecording') : label}
      disabled={status === 'denied'}
      onPress={toggle}
      style={layout.grow}
    />
  );
}

/** Says why the record button did not work, if it did not. */
export function RecordingProblem({
  recorder: { status },
}: Props): ReactElement | null {
  const { t } = useTranslation('study');
  if (status === 'denied') return <MicrophoneNeeded />;
  return status === 'failed' ? (
    <Notice kind="error" message={t('audio.recordFailed')} />
  ) : null;
}
