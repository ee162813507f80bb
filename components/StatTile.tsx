import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import { inkOf, type Tint } from 'constants/theme/palette';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  value: string | number;
  label: string;
  tint: Tint;
}

/** One figure with its name. Several share a wrapping `Row`. */
export function StatTile({ value, label, tint }: Props): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      tint={tint}
      style={styles.tile}
    >
      <Text variant="figure" color={inkOf(tint)} center>
        {value}
      </Text>
      <Text variant="caption" color={inkOf(tint)} center>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 0,
    paddingVertical: SPACE.m,
    paddingHorizontal: SPACE.xs,
  },
});
