import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  aside?: ReactNode;
}

/** The large title of a screen that has no navigation header. */
export function ScreenTitle({ title, subtitle, aside }: Props): ReactElement {
  return (
    <Row gap="m" style={styles.title}>
      <Stack fill>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {aside}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACE.xs },
});
