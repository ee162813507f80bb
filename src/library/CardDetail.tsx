import { useEffect, type ReactElement } from 'react';
import { Card } from 'components/Card';
import { ItemFace } from 'components/ItemFace';
import { ItemGuide } from 'components/ItemGuide';
import { ListenAndRecord } from 'components/ListenAndRecord';
import { MemoryCard } from 'components/MemoryCard';
import { Screen } from 'components/Screen';
import type { Character, Sound, Word } from 'core/bank/types';
import { useModelTrack } from 'hooks/useModelTrack';
import { usePlayback } from 'hooks/usePlayback';
import { useServices } from 'hooks/useServices';

/** A sound, character or word, which is played as it opens. */
export function CardDetail({
  item,
}: {
  item: Sound | Character | Word;
}): ReactElement {
  const { play } = usePlayback();
  const model = useModelTrack(useServices().bank.clipFor(item.spoken));
  useEffect(() => play([model]), [play, model]);
  return (
    <Screen>
      <Card>
        <ItemFace item={item} revealed />
        <ListenAndRecord item={item} />
      </Card>
      <ItemGuide item={item} />
      <MemoryCard itemId={item.id} />
    </Screen>
  );
}
