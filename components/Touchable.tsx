import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from 'constants/theme/metrics';
import { layout } from 'styles/layout';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every custom control: a role, a thumb-sized target, and a sign that it is pressed. */
export function Touchable({
  style,
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && layout.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
