import { Button as KitButton } from '@ui-kitten/components';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorToken } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { layout } from 'styles/layout';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const INKS = {
  primary: 'onBrand',
  secondary: 'blueInk',
  plain: 'link',
  ghost: 'link',
  danger: 'pinkInk',
} as const satisfies Record<string, ColorToken>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  kind?: keyof typeof INKS;
  small?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  small,
  icon,
  disabled = false,
  busy = false,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const ink = INKS[kind];
  return (
    <KitButton
      accessibilityRole="button"
      accessibilityLabel={label}
      status={kind}
      size={small ? 'small' : 'large'}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[disabled && layout.disabled, style]}
    >
      {() => (
        <Row gap="s" style={layout.shrink}>
          {busy ? (
            <ActivityIndicator aria-hidden color={colors[ink]} />
          ) : (
            icon && <Icon icon={icon} color={ink} size={18} />
          )}
          <Text
            variant={small ? 'label' : 'strong'}
            color={ink}
            center
            style={layout.shrink}
          >
            {label}
          </Text>
        </Row>
      )}
    </KitButton>
  );
}
