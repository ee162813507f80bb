import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Stack } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { Text } from 'components/Text';
import { SPACE } from 'constants/theme/metrics';
import type { Room } from 'core/exam/roomTypes';
import { SECTIONS } from 'core/exam/sections';
import type { Paper, SectionIndex } from 'core/exam/types';
import { useColors } from 'hooks/useColors';
import { ItemGrid } from './ItemGrid';
import { TopicChoices } from './TopicChoices';

const INDENT = '\u3000\u3000';

function SectionHeading({ section }: { section: SectionIndex }): ReactElement {
  const { t } = useTranslation('exam');
  const { limitSec, maxScore } = SECTIONS[section];
  return (
    <View style={[styles.heading, { backgroundColor: useColors().blueSoft }]}>
      <Text variant="strong" role="heading">
        {t(`section.${section}.name`)}
      </Text>
      <Text variant="note">
        {t(`section.${section}.task`, {
          minutes: limitSec / 60,
          marks: maxScore,
        })}
      </Text>
    </View>
  );
}

function PassageText({ title, clauses }: Paper['passage']): ReactElement {
  const paragraphs = clauses
    .map(({ text }) => text)
    .join('')
    .trim()
    .split('\n');
  return (
    <Stack gap="s">
      <StudyText size={22} color="terminalInk" center>
        {title}
      </StudyText>
      {paragraphs.map((paragraph, index) => (
        <StudyText
          key={index}
          size={20}
          color="terminalInk"
          style={styles.paragraph}
        >
          {INDENT + paragraph}
        </StudyText>
      ))}
    </Stack>
  );
}

/** The current section's part of the paper. */
export function PaperPage({
  paper,
  room,
}: {
  paper: Paper;
  room: Room;
}): ReactElement {
  const { section } = room;
  const heading = <SectionHeading section={section} />;
  if (section === 1)
    return <ItemGrid heading={heading} items={paper.characters} perRow={10} />;
  if (section === 2)
    return <ItemGrid heading={heading} items={paper.words} perRow={5} />;
  return (
    <ScrollView tabIndex={room.phase.name === 'paused' ? -1 : 0}>
      {heading}
      <View style={styles.sheet}>
        {section === 3 ? (
          <PassageText {...paper.passage} />
        ) : (
          <TopicChoices topics={paper.topics} room={room} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  sheet: { padding: SPACE.l },
  paragraph: { lineHeight: 34 },
});
