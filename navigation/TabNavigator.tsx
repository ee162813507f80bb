import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { LobbyScreen } from 'src/exam/LobbyScreen';
import { LibraryScreen } from 'src/library/LibraryScreen';
import { ProgressScreen } from 'src/progress/ProgressScreen';
import { SettingsScreen } from 'src/settings/SettingsScreen';
import { TodayScreen } from 'src/today/TodayScreen';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Lobby" component={LobbyScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
