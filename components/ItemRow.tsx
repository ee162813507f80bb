import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import type { Item } from 'core/bank/types';
import { toMarkedText } from 'core/pinyin/marks';
import { useColors } from 'hooks/useColors';
import { useItemAccess } from 'hooks/useItemAccess';
import { LevelTag } from './LevelTag';
import { Row, Stack } from './Stack';
import { StudyText } from './StudyText';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An item in a list, with how well it is known. A tap opens it. */
export const ItemRow = memo(function ItemRow({
  item,
}: {
  item: Item;
}): ReactElement {
  const { t } = useTranslation('library');
  const colors = useColors();
  const { state, locked, open } = useItemAccess(item);
  return (
    <Touchable
      onPress={open}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <Row gap="m">
        {item.category === 'passage' ? (
          <>
            <Text variant="strong" color="link" center style={styles.number}>
              {item.order}
            </Text>
            <Stack fill>
              <StudyText size={20}>{item.title}</StudyText>
              <Text variant="note" color="muted">
                {t(`passage.${item.source}`, { count: item.charCount })}
              </Text>
            </Stack>
          </>
        ) : (
          <Row fill wrap style={styles.reading}>
            <StudyText size={24}>{item.text}</StudyText>
            <StudyText size={16} color="muted">
              {toMarkedText(item.syllables)}
            </StudyText>
          </Row>
        )}
        {locked ? (
          <Tag icon={Lock} tint="amber" label={t('members')} />
        ) : (
          <LevelTag state={state} />
        )}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  number: { minWidth: SPACE.xl },
  reading: { columnGap: SPACE.m },
});
