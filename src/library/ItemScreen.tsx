import type { ReactElement } from 'react';
import { useServices } from 'hooks/useServices';
import type { ScreenProps } from 'navigation/types';
import { CardDetail } from './CardDetail';
import { PassageDetail } from './PassageDetail';

export function ItemScreen({
  route,
}: ScreenProps<'Item'>): ReactElement | null {
  const item = useServices().bank.get(route.params.itemId);
  if (!item) return null;
  return item.category === 'passage' ? (
    <PassageDetail passage={item} />
  ) : (
    <CardDetail item={item} />
  );
}
