import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from 'constants/theme/metrics';
import { useColors } from 'hooks/useColors';
import { useGutter } from 'hooks/useGutter';
import { layout } from 'styles/layout';
import { Scroller } from './Scroller';
import { Stack } from './Stack';

interface Props {
  /** The edges that no header or tab bar already keeps clear: a tab's top, a pushed screen's bottom. */
  edges?: 'top' | 'bottom' | 'both';
  /** False when the content scrolls itself; it then takes the gutter too. */
  scroll?: boolean;
  /** Stays at the foot while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  edges = 'bottom',
  scroll = true,
  footer,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const top = edges === 'bottom' ? 0 : insets.top;
  const bottom = edges === 'top' ? 0 : insets.bottom;
  return (
    <Stack
      fill
      style={{
        backgroundColor: colors.page,
        paddingTop: top,
        paddingBottom: footer ? 0 : bottom,
      }}
    >
      {scroll ? (
        <Scroller>{children}</Scroller>
      ) : (
        <Stack fill>{children}</Stack>
      )}
      {footer && (
        <Stack
          gap="s"
          style={[
            {
              paddingHorizontal: gutter,
              paddingTop: SPACE.m,
              paddingBottom: Math.max(bottom, SPACE.m),
            },
            edges !== 'top' && [layout.panel, { backgroundColor: colors.card }],
          ]}
        >
          {footer}
        </Stack>
      )}
    </Stack>
  );
}
