import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { InboxScreen } from '../screens/InboxScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { QuickRepliesScreen } from '../screens/QuickRepliesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen component={InboxScreen} name="Inbox" />
      <Tabs.Screen component={NotificationsScreen} name="Notifications" />
      <Tabs.Screen component={QuickRepliesScreen} name="QuickReplies" />
      <Tabs.Screen component={SettingsScreen} name="Settings" />
    </Tabs.Navigator>
  );
}
