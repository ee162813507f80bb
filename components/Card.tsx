import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { groundOf, type Tint } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { layout } from 'styles/layout';
import { Row, Stack, type StackProps } from './Stack';
import { Text } from './Text';

interface Props extends StackProps {
  title?: string;
  /** Stands at the far end of the title's line. */
  aside?: ReactNode;
  tint?: Tint;
}

export function Card({
  title,
  aside,
  tint,
  children,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Stack
      gap="m"
      style={[
        styles.card,
        { backgroundColor: colors[tint ? groundOf(tint) : 'card'] },
        style,
      ]}
      {...rest}
    >
      {title !== undefined && (
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong" role="heading" style={layout.shrink}>
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.l },
});
