import {
  useCallback,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Passage } from 'core/bank/types';
import { sentenceAt } from 'core/passage/layout';
import { useAttemptRecorder } from 'hooks/useAttemptRecorder';
import { useKeepAwake } from 'hooks/useKeepAwake';
import { usePassagePlayback } from 'hooks/usePassagePlayback';
import { AttemptsButton } from './AttemptsButton';
import { PassagePlayer } from './PassagePlayer';
import { PassageText } from './PassageText';
import { RecordButton, RecordingProblem } from './RecordButton';
import { Screen } from './Screen';
import { Row } from './Stack';

interface Props {
  passage: Passage;
  pinyin: boolean;
  /** Stands at the very foot, under the audio controls. */
  children?: ReactNode;
}

/** A screenful: a passage, its model reading, and the means to record one's own. */
export function PassageReader({
  passage,
  pinyin,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('study');
  const { sentenceStartsMs } = passage.audio;
  const playback = usePassagePlayback(passage.audio);
  const recorder = useAttemptRecorder(passage.id);
  useKeepAwake(
    playback.status === 'playing' || recorder.status === 'recording',
  );
  // Pinyin takes a view for each character, so the control that asked for it answers first.
  const pinyinShown = useDeferredValue(pinyin);
  const { playFrom } = playback;
  const playSentence = useCallback(
    (index: number) => playFrom(sentenceStartsMs[index] ?? 0),
    [playFrom, sentenceStartsMs],
  );

  const controls = (
    <>
      <PassagePlayer playback={playback} audio={passage.audio} />
      <Row wrap gap="s">
        <RecordButton recorder={recorder} label={t('audio.recordReading')} />
        <AttemptsButton itemId={passage.id} />
      </Row>
      <RecordingProblem recorder={recorder} />
      {children}
    </>
  );

  return (
    <Screen scroll={false} footer={controls}>
      <PassageText
        passage={passage}
        pinyin={pinyinShown}
        litSentence={
          playback.status === 'playing'
            ? sentenceAt(sentenceStartsMs, playback.positionMs)
            : null
        }
        onSentence={playSentence}
      />
    </Screen>
  );
}
