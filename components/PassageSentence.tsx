import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import type { Sentence } from 'core/passage/layout';
import { toMarked } from 'core/pinyin/marks';
import type { Syllable } from 'core/pinyin/syllable';
import { useColors } from 'hooks/useColors';
import { Row, Stack } from './Stack';
import { StudyText } from './StudyText';
import { Touchable } from './Touchable';

interface Props {
  sentence: Sentence;
  /** The passage's syllables, or null to show no pinyin. */
  spoken: readonly Syllable[] | null;
  lit: boolean;
  onPress: (sentenceIndex: number) => void;
}

const CHARACTER_SIZE = 22;
/** As in the syllabus, this follows the 400th syllable. */
const END_MARK = '//';

export const PassageSentence = memo(function PassageSentence({
  sentence: { characters, index },
  spoken,
  lit,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const printed = (
    { character, endsMarkedPart }: Sentence['characters'][number],
    key: number,
  ): (string | ReactElement)[] =>
    endsMarkedPart
      ? [
          character,
          <StudyText key={key} size={CHARACTER_SIZE} color="pinkInk">
            {END_MARK}
          </StudyText>,
        ]
      : [character];
  return (
    <Touchable
      aria-label={characters.map(({ character }) => character).join('')}
      aria-busy={lit}
      onPress={() => onPress(index)}
      style={[
        styles.sentence,
        { backgroundColor: lit ? colors.blueSoft : colors.card },
      ]}
    >
      {spoken ? (
        <Row wrap align="flex-end" style={styles.ruby}>
          {characters.map((cell, position) => {
            const syllable = spoken[cell.syllableIndex ?? -1];
            return (
              <Stack
                key={position}
                align="center"
                style={syllable !== undefined && styles.cell}
              >
                {syllable !== undefined && (
                  <StudyText size={13} color="link">
                    {toMarked(syllable)}
                  </StudyText>
                )}
                <StudyText size={CHARACTER_SIZE}>
                  {printed(cell, position)}
                </StudyText>
              </Stack>
            );
          })}
        </Row>
      ) : (
        <StudyText size={CHARACTER_SIZE}>
          {characters.flatMap(printed)}
        </StudyText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  sentence: {
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  ruby: { rowGap: SPACE.xs },
  cell: { minWidth: 30, paddingHorizontal: 2 },
});
