import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from 'constants/theme/metrics';
import { inkOf, type Tint } from 'constants/theme/palette';
import { useColors } from 'hooks/useColors';
import { CopybookSquare } from './CopybookSquare';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: LucideIcon | 'loading';
  tint?: Tint;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Every empty, loading, finished and error state. */
export function StateView({
  icon,
  tint = 'blue',
  title,
  body,
  children,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Stack gap="l" align="center" justify="center" style={styles.state}>
      <CopybookSquare size={88} tint={tint}>
        {icon === 'loading' ? (
          <ActivityIndicator
            aria-label={title}
            size="large"
            color={colors[inkOf(tint)]}
          />
        ) : (
          <Icon icon={icon} color={inkOf(tint)} size={40} />
        )}
      </CopybookSquare>
      <Stack gap="xs">
        <Text variant="heading" role="heading" center>
          {title}
        </Text>
        {body !== undefined && (
          <Text variant="detail" color="muted" center>
            {body}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: SPACE.l },
});
