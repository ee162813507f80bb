import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { groundOf, inkOf, type Tint } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { layout } from 'styles/layout';

interface Props {
  size: number;
  tint?: Tint;
  children: ReactNode;
}

/** The ruled square of a Chinese copybook (米字格). */
export function CopybookSquare({
  size,
  tint = 'blue',
  children,
}: Props): ReactElement {
  const colors = useColors();
  const ink = colors[inkOf(tint)];
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Rect
            transform="translate(0.5 0.5)"
            width={99}
            height={99}
            rx={10}
            fill={colors[groundOf(tint)]}
            fillOpacity={0.55}
            stroke={ink}
            strokeOpacity={0.25}
          />
          <Path
            d="M50 1V99M1 50H99M4 4L96 96M96 4L4 96"
            stroke={ink}
            strokeOpacity={0.2}
            strokeWidth={0.6}
            strokeDasharray="2.5 2.5"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
