import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from 'constants/theme/metrics';
import type { Sentence } from 'core/passage/layout';
import type { Syllable } from 'core/pinyin/syllable';
import { useColors } from 'hooks/useColors';
import { PassageRun } from './PassageRun';
import { RubyText } from './RubyText';
import { Touchable } from './Touchable';

interface Props {
  sentence: Sentence;
  /** The whole passage's pinyin, or null to show none. */
  syllables: readonly Syllable[] | null;
  lit: boolean;
  onPress: (sentenceIndex: number) => void;
}

/** The button lies under the text, so that a screen reader gets the sentence whole and not cell by cell. */
export const PassageSentence = memo(function PassageSentence({
  sentence: { characters, index },
  syllables,
  lit,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View>
      <Touchable
        aria-label={characters.map(({ character }) => character).join('')}

        onPress={() => onPress(index)}
        style={[
          StyleSheet.absoluteFill,
          styles.button,
          { backgroundColor: lit ? colors.blueSoft : colors.card },
        ]}
      />
      <View aria-hidden style={styles.text}>
        {syllables ? (
          <RubyText characters={characters} syllables={syllables} />
        ) : (
          <PassageRun characters={characters} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.input },
  text: {
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    pointerEvents: 'none',
  },
});
