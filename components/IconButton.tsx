import type { ReactElement } from 'react';
import { TARGET } from 'constants/theme/metrics';
import { layout } from 'styles/layout';
import { IconBadge, type IconBadgeProps } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends IconBadgeProps, Omit<TouchableProps, 'style'> {
  label: string;
}

export function IconButton({
  icon,
  tint,
  size = TARGET,
  label,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={layout.center} {...rest}>
      <IconBadge icon={icon} tint={tint} size={size} />
    </Touchable>
  );
}
