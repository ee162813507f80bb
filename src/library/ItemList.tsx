import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ItemRow } from 'components/ItemRow';
import { List } from 'components/List';
import type { Item } from 'core/bank/types';

interface Props {
  items: readonly Item[];
  empty?: ReactElement;
}

const renderItem: ListRenderItem<Item> = ({ item }) => <ItemRow item={item} />;

export function ItemList({ items, empty }: Props): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop(), [items]);
  return (
    <List
      ref={list}
      data={items}
      renderItem={renderItem}
      ListEmptyComponent={empty}
    />
  );
}
