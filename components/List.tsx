import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import { useGutter } from 'hooks/useGutter';

const Gap = (): ReactElement => <View style={styles.gap} />;

/** A long list that fills a `Screen` with `scroll={false}`. */
export function List<Entry>(
  props: FlashListProps<Entry> & { ref?: Ref<FlashListRef<Entry>> },
): ReactElement {
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: useGutter(),
        paddingVertical: SPACE.m,
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACE.s },
});
