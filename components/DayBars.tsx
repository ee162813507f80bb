import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { ChartLabel } from './ChartLabel';
import { Row, Stack } from './Stack';

interface DayBar {
  /** Written under the bar. */
  tick: string;
  /** The day and its value in full, for a screen reader. */
  spoken: string;
  value: number;
}

interface Props {
  bars: readonly DayBar[];
  color: ColorToken;
  /** The value that fills a bar; by default the largest. */
  full?: number;
}

export function DayBars({
  bars,
  color,
  full = Math.max(1, ...bars.map(bar => bar.value)),
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Row align="flex-end">
      {bars.map(({ tick, spoken, value }, index) => (
        <Stack
          key={index}
          fill
          accessible
          role="img"
          aria-label={spoken}
          align="center"
          gap="xs"
        >
          <ChartLabel color="text">{value > 0 ? value : ' '}</ChartLabel>
          <View style={[styles.track, { backgroundColor: colors.track }]}>
            <View
              style={[
                styles.bar,
                {
                  height: `${(value / full) * 100}%`,
                  backgroundColor: colors[color],
                },
              ]}
            />
          </View>
          <ChartLabel>{tick}</ChartLabel>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 64,
    width: '64%',
    maxWidth: 22,
    borderRadius: 6,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  bar: { borderRadius: 6 },
});
