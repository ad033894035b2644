import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CrashGuard } from '../components/common/CrashGuard';
import { CollectionsScreen } from '../screens/Collections/CollectionsScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TagsScreen } from '../screens/Tags/TagsScreen';
import type { TabRoutes } from './routes';
import { TabDock } from './TabDock';

const Tabs = createBottomTabNavigator<TabRoutes>();

const dock = (props: BottomTabBarProps) => <TabDock {...props} />;
const guarded = ({ children }: { children: ReactNode }) => (
  <CrashGuard>{children}</CrashGuard>
);

export function HomeTabs() {
  return (
    <Tabs.Navigator
      tabBar={dock}
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Collections" component={CollectionsScreen} />
      <Tabs.Screen name="Tags" component={TagsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
