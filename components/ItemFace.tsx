import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import type { Character, Sound, Word } from 'core/bank/types';
import { alignText } from 'core/pinyin/align';
import { toMarked, toMarkedText } from 'core/pinyin/marks';
import { useGutter } from 'hooks/useGutter';
import { CopybookSquare } from './CopybookSquare';
import { Row, Stack } from './Stack';
import { StudyText } from './StudyText';

interface Props {
  item: Sound | Character | Word;
  /** The pinyin keeps its line while hidden, so that nothing moves when it is revealed. */
  revealed: boolean;
}

interface Square {
  glyphs: string;
  pinyin: string;
}

const LARGEST_SQUARE = 152;
const GLYPH_SHARE = 0.7;

function squaresOf({ category, text, spoken }: Props['item']): Square[] {
  if (category === 'initial' || category === 'final')
    return [{ glyphs: text, pinyin: toMarkedText(spoken) }];
  return alignText(text, spoken).map(({ character, syllableIndex }) => {
    const syllable = spoken[syllableIndex ?? -1];
    return { glyphs: character, pinyin: syllable ? toMarked(syllable) : '' };
  });
}

/** An item written large in copybook squares, with its spoken pinyin above. */
export function ItemFace({ item, revealed }: Props): ReactElement {
  const { t } = useTranslation('study');
  const window = useWindowDimensions();
  const room = window.width - 2 * (useGutter() + SPACE.l);
  const squares = squaresOf(item);
  const size = Math.min(
    LARGEST_SQUARE,
    window.height / 6,
    room / squares.length - SPACE.xs,
  );
  return (
    <Stack gap="s" align="center">
      <Row
        gap="xs"
        align="flex-end"
        accessible
        role="heading"
        aria-label={
          revealed ? `${item.text} ${toMarkedText(item.spoken)}` : item.text
        }
      >
        {squares.map(({ glyphs, pinyin }, index) => (
          <Stack key={index} align="center">
            <StudyText
              size={Math.min(28, size * 0.3)}
              color="link"
              allowFontScaling={false}
            >
              {(revealed && pinyin) || ' '}
            </StudyText>
            <CopybookSquare size={size}>
              <StudyText
                size={size * Math.min(GLYPH_SHARE, 1.4 / glyphs.length)}
                allowFontScaling={false}
              >
                {glyphs}
              </StudyText>
            </CopybookSquare>
          </Stack>
        ))}
      </Row>
      {item.category === 'mono' && item.hint !== undefined && (
        <StudyText size={16} color="muted">
          {t('asIn', { word: item.hint })}
        </StudyText>
      )}
      {revealed && item.contrasts.includes('sandhi') && (
        <StudyText size={16} color="muted" center>
          {t('dictionaryTones', { pinyin: toMarkedText(item.syllables) })}
        </StudyText>
      )}
    </Stack>
  );
}
