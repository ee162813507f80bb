import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import type { ColorToken } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  entries: readonly { label: string; color: ColorToken }[];
}

export function Legend({ entries }: Props): ReactElement {
  const colors = useColors();
  return (
    <Row wrap style={styles.legend}>
      {entries.map(({ label, color }) => (
        <Row key={color} gap="xs">
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Text variant="note" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.m, flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
