import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from 'constants/theme/metrics';
import { useColors } from 'hooks/useColors';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props extends Omit<MenuRowProps, 'aside' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const colors = useColors();
  const indicator = (
    <Stack
      align={value ? 'flex-end' : 'flex-start'}
      style={[
        styles.track,
        { backgroundColor: value ? colors.brand : colors.muted },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onBrand }]} />
    </Stack>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <MenuRow {...row} aside={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
