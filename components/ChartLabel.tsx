import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

/** A chart has no room to grow, so its labels keep their size; screen readers get its values in full. */
export function ChartLabel(props: TextProps): ReactElement {
  return (
    <Text variant="caption" color="muted" allowFontScaling={false} {...props} />
  );
}
