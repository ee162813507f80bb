import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TARGET } from 'constants/theme/metrics';
import type { PassageAudio } from 'core/bank/types';
import { SECOND_MS } from 'core/calendar/day';
import { useColors } from 'hooks/useColors';
import { useFormat } from 'hooks/useFormat';
import type { PassagePlayback } from 'hooks/usePassagePlayback';
import { layout } from 'styles/layout';
import { ChartLabel } from './ChartLabel';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Row, Stack } from './Stack';

interface Props {
  playback: PassagePlayback;
  audio: PassageAudio;
}

export function PassagePlayer({
  playback: { status, positionMs, toggle, playFrom },
  audio: { clip, durationMs },
}: Props): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const colors = useColors();
  const format = useFormat();
  // While the thumb is dragged, the playing position must not pull it back.
  const [heldAtMs, setHeldAtMs] = useState<number | null>(null);
  const playing = status === 'playing';
  return (
    <>
      {status === 'failed' && (
        <Notice kind="error" message={t('common:playFailed')} />
      )}
      <Row gap="s">
        <IconButton
          tint="brand"
          icon={playing ? Pause : Play}
          label={t(playing ? 'audio.pause' : 'audio.playReading')}
          onPress={toggle}
        />
        <Slider
          accessibilityLabel={t('audio.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationMs / SECOND_MS)}
          aria-valuenow={Math.round(positionMs / SECOND_MS)}
          tapToSeek
          maximumValue={durationMs}
          value={heldAtMs ?? positionMs}
          onSlidingStart={() => setHeldAtMs(positionMs)}
          onSlidingComplete={toMs => {
            setHeldAtMs(null);
            playFrom(toMs);
          }}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
        <Stack align="flex-end">
          <ChartLabel style={layout.evenDigits}>
            {format.timer(positionMs / SECOND_MS)} /{' '}
            {format.timer(durationMs / SECOND_MS)}
          </ChartLabel>
          {clip.synthetic && (
            <ChartLabel variant="fine">{t('audio.synthetic')}</ChartLabel>
          )}
        </Stack>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TARGET },
});
