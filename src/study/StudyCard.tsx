import Eye from 'lucide-react-native/icons/eye';
import Speech from 'lucide-react-native/icons/speech';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { Deferred } from 'components/Deferred';
import { Icon } from 'components/Icon';
import { ItemFace } from 'components/ItemFace';
import { ItemGuide } from 'components/ItemGuide';
import { ListenAndRecord } from 'components/ListenAndRecord';
import { MemoryCard } from 'components/MemoryCard';
import { PassageReader } from 'components/PassageReader';
import { Screen } from 'components/Screen';
import { Row, Stack } from 'components/Stack';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';
import type { Tint } from 'constants/theme/palette';
import type { Item } from 'core/bank/types';
import type { Card as QueuedCard } from 'core/study/card';
import { layout } from 'styles/layout';
import { RatingButtons } from './RatingButtons';

interface Props {
  item: Item;
  kind: QueuedCard['kind'];
}

const KIND_TINTS: Record<Props['kind'], Tint> = {
  new: 'blue',
  review: 'green',
  return: 'pink',
  practice: 'amber',
};

export function StudyCard({ item, kind }: Props): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const [revealed, setRevealed] = useState(false);
  const footer = revealed ? (
    <RatingButtons />
  ) : (
    <Button icon={Eye} label={t('reveal')} onPress={() => setRevealed(true)} />
  );

  if (item.category === 'passage') {
    return (
      <PassageReader passage={item} pinyin={revealed}>
        {footer}
      </PassageReader>
    );
  }
  return (
    <Screen footer={footer}>
      <Card>
        <Row wrap gap="xs" justify="space-between">
          <Tag label={t(`common:category.${item.category}`)} />
          <Tag label={t(`kind.${kind}`)} tint={KIND_TINTS[kind]} />
        </Row>
        <ItemFace item={item} revealed={revealed} />
        <ListenAndRecord item={item} />
      </Card>
      {revealed ? (
        <Deferred>
          <ItemGuide item={item} />
          <MemoryCard itemId={item.id} />
        </Deferred>
      ) : (
        <Stack gap="xs" style={[layout.grow, layout.center]}>
          <Icon icon={Speech} color="muted" size={28} />
          <Text variant="strong" color="muted" center>
            {t('prompt')}
          </Text>
          <Text variant="note" color="muted" center>
            {t('promptBody')}
          </Text>
        </Stack>
      )}
    </Screen>
  );
}
