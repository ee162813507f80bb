import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorToken } from 'constants/theme/palette';
import {
  FONTS,
  TYPE_SCALE,
  type TextVariant,
} from 'constants/theme/typography';
import { useColors } from 'hooks/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  center?: boolean;
}

const MAX_TEXT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        TYPE_SCALE[variant],
        {
          fontFamily: FONTS.interface,
          color: colors[color],
          textAlign: center ? 'center' : undefined,
        },
        style,
      ]}
      {...rest}
    />
  );
}
