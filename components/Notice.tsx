import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import { inkOf } from 'constants/theme/palette';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { layout } from 'styles/layout';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const KINDS = {
  info: { tint: 'blue', icon: Info },
  success: { tint: 'green', icon: CircleCheck },
  warning: { tint: 'amber', icon: TriangleAlert },
  error: { tint: 'pink', icon: CircleAlert },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  message: string;
  actions?: readonly Action[];
}

export function Notice({ kind, message, actions = [] }: Props): ReactElement {
  const { tint, icon } = KINDS[kind];
  useAnnouncement(message);
  return (
    <Card
      tint={tint}
      gap="s"
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={styles.notice}
    >
      <Row gap="s" align="flex-start">
        <Icon icon={icon} color={inkOf(tint)} />
        <Text variant="detail" style={layout.fill}>
          {message}
        </Text>
      </Row>
      {actions.length > 0 && (
        <Row wrap gap="s">
          {actions.map((action, index) => (
            <Button
              key={index}
              kind="plain"
              small
              style={layout.grow}
              {...action}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m },
});
