import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { modelClip } from 'core/bank/clips';
import type { Item } from 'core/bank/types';
import { useAttemptRecorder } from 'hooks/useAttemptRecorder';
import { useModelTrack } from 'hooks/useModelTrack';
import { useServices } from 'hooks/useServices';
import { useAttempts } from 'hooks/useAttempts';
import { layout } from 'styles/layout';
import { PlayButton } from './PlayButton';
import { RecordButton, RecordingProblem } from './RecordButton';
import { Row, Stack } from './Stack';
import { SyntheticNote } from './SyntheticNote';
import { Text } from './Text';

/** Hear the model, record a reading, and hear the two back to back. */
export const ListenAndRecord = memo(function ListenAndRecord({
  item,
}: {
  item: Item;
}): ReactElement {
  const { t } = useTranslation('study');
  const clip = modelClip(useServices().bank, item);
  const model = useModelTrack(clip);
  const recorder = useAttemptRecorder(item.id);
  const [latest] = useAttempts(item.id);
  return (
    <Stack gap="s">
      <Row wrap gap="s">
        <PlayButton
          tracks={[model]}
          label={t('audio.model')}
          style={layout.grow}
        >
          <Text variant="label" color="blueInk">
            {t('audio.model')}
          </Text>
        </PlayButton>
        <RecordButton recorder={recorder} label={t('audio.record')} />
        {latest && (
          <PlayButton
            tracks={[model, { kind: 'recording', name: latest.fileName }]}
            icon={ArrowLeftRight}
            tint="green"
            label={t('audio.compare')}
            style={layout.grow}
          >
            <Text variant="label" color="greenInk">
              {t('audio.compare')}
            </Text>
          </PlayButton>
        )}
      </Row>
      <RecordingProblem recorder={recorder} />
      <SyntheticNote clip={clip} />
    </Stack>
  );
});
