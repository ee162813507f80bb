import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from 'constants/theme/metrics';
import { groundOf, inkOf, type Tint } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
}

export function Tag({ label, tint, icon }: Props): ReactElement {
  const colors = useColors();
  const ink = tint ? inkOf(tint) : 'muted';
  return (
    <Row
      gap="xs"
      style={[
        styles.tag,
        { backgroundColor: colors[tint ? groundOf(tint) : 'track'] },
      ]}
    >
      {icon && <Icon icon={icon} color={ink} size={14} />}
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.s + 2,
    paddingVertical: SPACE.xs,
  },
});
