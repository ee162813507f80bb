import type { ReactElement } from 'react';
import { Screen } from 'components/Screen';
import { useServices } from 'hooks/useServices';
import type { ScreenProps } from 'navigation/types';
import { ItemList } from './ItemList';
import { SoundChart } from './SoundChart';

export function CategoryScreen({
  route,
}: ScreenProps<'Category'>): ReactElement {
  const { items } = useServices().bank;
  const { category } = route.params;
  if (category === 'initial' || category === 'final' || category === 'tone')
    return <SoundChart sounds={items[category]} />;
  return (
    <Screen scroll={false}>
      <ItemList items={items[category]} />
    </Screen>
  );
}
