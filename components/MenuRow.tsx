import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import type { Tint } from 'constants/theme/palette';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tint?: Tint;
  aside?: ReactNode;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
}

export function MenuRow({
  title,
  detail,
  icon,
  tint,
  aside,
  onPress,
}: MenuRowProps): ReactElement {
  const row = (
    <Row gap="m">
      {icon && <IconBadge icon={icon} tint={tint} />}
      <Stack fill>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="note" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {aside}
      {onPress && <Icon icon={ChevronRight} color="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
