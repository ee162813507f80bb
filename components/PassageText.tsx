import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import type { Passage } from 'core/bank/types';
import { layOutPassage, type Sentence } from 'core/passage/layout';
import { printedSyllables } from 'core/pinyin/printed';
import { List } from './List';
import { MemoryCard } from './MemoryCard';
import { PassageSentence } from './PassageSentence';
import { Stack } from './Stack';
import { StudyText } from './StudyText';
import { SyntheticNote } from './SyntheticNote';
import { Text } from './Text';

interface Props {
  passage: Passage;
  pinyin: boolean;
  /** The sentence being played, which is kept in view. */
  litSentence: number | null;
  onSentence: (sentenceIndex: number) => void;
}

export const PassageText = memo(function PassageText({
  passage,
  pinyin,
  litSentence,
  onSentence,
}: Props): ReactElement {
  const { t } = useTranslation('library');
  const sentences = useMemo(() => layOutPassage(passage).flat(), [passage]);
  const syllables = useMemo(
    () => printedSyllables(passage.syllables, passage.spoken),
    [passage],
  );
  const list = useRef<FlashListRef<Sentence>>(null);

  useEffect(() => {
    if (litSentence !== null)
      void list.current?.scrollToIndex({
        index: litSentence,
        viewPosition: 0.3,
        animated: true,
      });
  }, [litSentence]);

  return (
    <List
      ref={list}
      data={sentences}
      renderItem={({ item }) => (
        <PassageSentence
          sentence={item}
          syllables={pinyin ? syllables : null}
          lit={item.index === litSentence}
          onPress={onSentence}
        />
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <StudyText size={26} role="heading" center>
            {passage.title}
          </StudyText>
          <Text variant="note" color="muted" center>
            {t(`passage.${passage.source}`, { count: passage.charCount })}
          </Text>
          <Text variant="note" color="muted" center>
            {t('passage.key')}
          </Text>
          <SyntheticNote clip={passage.audio.clip} />
        </Stack>
      }
      ListFooterComponent={<MemoryCard itemId={passage.id} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.m },
  footer: { paddingTop: SPACE.m },
});
