import type { ReactElement } from 'react';
import type { Sentence } from 'core/passage/layout';
import { StudyText } from './StudyText';

const SIZE = 22;
/** As in the syllabus, this follows the 400th syllable. */
const END_MARK = '//';

/** Some characters of a passage, with the end mark if it falls among them. */
export function PassageRun({
  characters,
}: Pick<Sentence, 'characters'>): ReactElement {
  const glyphs = characters.map(({ character }) => character);
  const markAt =
    characters.findIndex(({ endsMarkedPart }) => endsMarkedPart) + 1;
  return (
    <StudyText size={SIZE}>
      {glyphs.slice(0, markAt).join('')}
      {markAt > 0 && (
        <StudyText size={SIZE} color="pinkInk">
          {END_MARK}
        </StudyText>
      )}
      {glyphs.slice(markAt).join('')}
    </StudyText>
  );
}
