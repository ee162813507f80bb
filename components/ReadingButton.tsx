import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { inkOf, type Tint } from 'constants/theme/palette';
import { toMarkedText } from 'core/pinyin/marks';
import type { Syllable } from 'core/pinyin/syllable';
import { useModelTrack } from 'hooks/useModelTrack';
import { useServices } from 'hooks/useServices';
import { layout } from 'styles/layout';
import { PlayButton } from './PlayButton';
import { StudyText } from './StudyText';

interface Props {
  text?: string;
  spoken: readonly Syllable[];
  tint?: Tint;
}

/** A word or syllable with its pinyin, which a tap plays. */
export function ReadingButton({
  text = '',
  spoken,
  tint = 'blue',
}: Props): ReactElement {
  const { t } = useTranslation('study');
  const track = useModelTrack(useServices().bank.clipFor(spoken));
  const reading = `${text} ${toMarkedText(spoken)}`.trim();
  return (
    <PlayButton
      tracks={[track]}
      tint={tint}
      label={t('audio.play', { reading })}
      style={layout.grow}
    >
      <StudyText color={inkOf(tint)} style={layout.shrink}>
        {reading}
      </StudyText>
    </PlayButton>
  );
}
