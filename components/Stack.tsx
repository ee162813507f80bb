import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE, type Space } from 'constants/theme/metrics';
import { layout } from 'styles/layout';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({
  gap,
  align,
  justify,
  fill,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify },
        fill && layout.fill,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      align="center"
      style={[
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...rest}
    />
  );
}
