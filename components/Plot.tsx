import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { TYPE_SCALE } from 'constants/theme/typography';
import { useColors } from 'hooks/useColors';
import { useWidth } from 'hooks/useWidth';
import { ChartLabel } from './ChartLabel';
import { Row } from './Stack';

export interface Scales {
  /** From a share of the width, 0 to 1. */
  x: (share: number) => number;
  y: (value: number) => number;
}

interface Props {
  /** What the chart shows, in words. */
  label: string;
  range: readonly [low: number, high: number];
  /** Dashed lines across, each named at the left. */
  guides: readonly { value: number; label: string }[];
  /** Written under the left and the right end. */
  ends: readonly [string, string];
  children: (scales: Scales) => ReactNode;
}

const HEIGHT = 132;
const AXIS_WIDTH = 44;
/** Room for a marker that sits on the edge. */
const INSET = 8;

/** The frame of a drawn chart: its guides, its labels and its scales. */
export function Plot({
  label,
  range: [low, high],
  guides,
  ends,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const x: Scales['x'] = share =>
    AXIS_WIDTH + share * (width - AXIS_WIDTH - INSET);
  const y: Scales['y'] = value =>
    INSET + ((high - value) / (high - low)) * (HEIGHT - 2 * INSET);
  return (
    <View accessible role="img" aria-label={label}>
      <View style={styles.area} onLayout={onLayout}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {guides.map(({ value }) => (
              <Line
                key={value}
                x1={x(0)}
                x2={x(1)}
                y1={y(value)}
                y2={y(value)}
                stroke={colors.muted}
                strokeOpacity={0.45}
                strokeDasharray="3 4"
              />
            ))}
            {children({ x, y })}
          </Svg>
        )}
        {guides.map(guide => (
          <ChartLabel
            key={guide.value}
            style={[
              styles.guide,
              { top: y(guide.value) - TYPE_SCALE.caption.lineHeight / 2 },
            ]}
          >
            {guide.label}
          </ChartLabel>
        ))}
      </View>
      <Row justify="space-between" style={styles.ends}>
        <ChartLabel>{ends[0]}</ChartLabel>
        <ChartLabel>{ends[1]}</ChartLabel>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: HEIGHT },
  guide: { position: 'absolute', left: 0 },
  ends: { paddingLeft: AXIS_WIDTH, paddingRight: INSET },
});
