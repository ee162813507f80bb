import type { ReactElement } from 'react';
import { FONTS } from 'constants/theme/typography';
import { LOCALES } from 'i18n/languages';
import { Text, type TextProps } from './Text';

interface Props extends Omit<TextProps, 'variant'> {
  size?: number;
}

/** Characters to be read aloud, and any text that holds pinyin. */
export function StudyText({ size = 18, style, ...rest }: Props): ReactElement {
  return (
    <Text
      accessibilityLanguage={LOCALES.zh}
      style={[
        {
          fontFamily: FONTS.study,
          fontSize: size,
          lineHeight: Math.round(size * 1.4),
        },
        style,
      ]}
      {...rest}
    />
  );
}
