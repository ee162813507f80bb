import type { ReactElement } from 'react';
import { CopybookSquare } from './CopybookSquare';
import { Row } from './Stack';
import { StudyText } from './StudyText';

const NAME = '字正';

/** The app's name, written in copybook squares. */
export function Brand({ size }: { size: number }): ReactElement {
  return (
    <Row gap="xs" accessible role="img" aria-label={NAME}>
      {Array.from(NAME, character => (
        <CopybookSquare key={character} size={size}>
          <StudyText size={size * 0.68} color="link" allowFontScaling={false}>
            {character}
          </StudyText>
        </CopybookSquare>
      ))}
    </Row>
  );
}
