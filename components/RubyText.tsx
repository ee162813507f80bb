import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import type { Sentence } from 'core/passage/layout';
import { toMarked } from 'core/pinyin/marks';
import type { Syllable } from 'core/pinyin/syllable';
import { PassageRun } from './PassageRun';
import { StudyText } from './StudyText';

interface Props extends Pick<Sentence, 'characters'> {
  syllables: readonly Syllable[];
}

type Glyph = Sentence['characters'][number];

/** Punctuation and the 儿 of erhua trail a character, so that no line starts with them. */
function cellsOf(
  characters: Sentence['characters'],
): { head: Glyph; trail: Glyph[] }[] {
  const cells: ReturnType<typeof cellsOf> = [];
  for (const glyph of characters) {
    const last = cells[cells.length - 1];
    if (last && glyph.syllableIndex === null) last.trail.push(glyph);
    else cells.push({ head: glyph, trail: [] });
  }
  return cells;
}

/** Characters with their pinyin above. */
export const RubyText = memo(function RubyText({
  characters,
  syllables,
}: Props): ReactElement {
  return (
    <View style={styles.lines}>
      {cellsOf(characters).map(({ head, trail }, position) => {
        const syllable = syllables[head.syllableIndex ?? -1];
        return (
          <View key={position} style={styles.cell}>
            <View style={styles.head}>
              <StudyText size={13} color="link">
                {syllable && toMarked(syllable)}
              </StudyText>
              <PassageRun characters={[head]} />
            </View>
            {trail.length > 0 && <PassageRun characters={trail} />}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  cell: { flexDirection: 'row', alignItems: 'flex-end' },
  head: { alignItems: 'center', minWidth: 30, paddingHorizontal: 2 },
});
