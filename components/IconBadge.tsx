import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  groundOf,
  inkOf,
  type ColorToken,
  type Tint,
} from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { layout } from 'styles/layout';
import { Icon } from './Icon';

export interface IconBadgeProps {
  icon: LucideIcon;
  tint?: Tint | 'brand' | 'none';
  size?: number;
}

function colorsOf(tint: NonNullable<IconBadgeProps['tint']>): {
  ink: ColorToken;
  ground?: ColorToken;
} {
  if (tint === 'none') return { ink: 'text' };
  if (tint === 'brand') return { ink: 'onBrand', ground: 'brand' };
  return { ink: inkOf(tint), ground: groundOf(tint) };
}

/** An icon in a tinted circle. */
export function IconBadge({
  icon,
  tint = 'blue',
  size = 40,
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  const { ink, ground } = colorsOf(tint);
  return (
    <View
      style={[
        layout.center,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: ground && colors[ground],
        },
      ]}
    >
      <Icon icon={icon} color={ink} size={size / 2} />
    </View>
  );
}
