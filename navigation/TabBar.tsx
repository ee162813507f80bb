import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Headset from 'lucide-react-native/icons/headset';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { IconBadge } from 'components/IconBadge';
import { Row } from 'components/Stack';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { SPACE } from 'constants/theme/metrics';
import { useColors } from 'hooks/useColors';
import { layout } from 'styles/layout';
import type { TabRoutes } from './types';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: CalendarCheck,
  Library: BookOpen,
  Lobby: Headset,
  Progress: ChartColumn,
  Settings,
};

/** iOS has no trait for a tab, and would not announce one as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      role="tablist"
      style={[
        layout.panel,
        styles.bar,
        {
          backgroundColor: colors.card,
          paddingBottom: Math.max(insets.bottom, SPACE.s),
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={[layout.fill, layout.center]}
          >
            <IconBadge icon={ICONS[name]} tint={active ? 'brand' : 'none'} />
            <Text
              variant="caption"
              color={active ? 'link' : 'muted'}
              allowFontScaling={false}
            >
              {t(`tab.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACE.s },
});
