import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import { useGutter } from 'hooks/useGutter';

/** A screen's scrolling column of cards. */
export function Scroller({ children }: PropsWithChildren): ReactElement {
  const gutter = useGutter();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.m,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.xl,
  },
});
