import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorToken } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { layout } from 'styles/layout';

interface Props {
  /** Drawn in turn from twelve o'clock, each over the one before. */
  arcs: readonly { share: number; color: ColorToken }[];
  size: number;
  label: string;
  children?: ReactNode;
}

export function Ring({ arcs, size, label, children }: Props): ReactElement {
  const colors = useColors();
  const strokeWidth = Math.round(size / 12);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[layout.center, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {arcs
            .filter(({ share }) => share > 0)
            .map(({ share, color }) => (
              <Circle
                key={color}
                {...circle}
                stroke={colors[color]}
                strokeLinecap="round"
                strokeDasharray={`${share * length} ${length}`}
              />
            ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
