import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useUnreadMessageCount } from '../network/chat';
import { useNoticeBadges } from '../network/notices';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyHealthScreen } from '../screens/myHealth/MyHealthScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { EditorScreen } from '../screens/staff/editor/EditorScreen';
import { InboxScreen } from '../screens/staff/inbox/InboxScreen';
import { ScheduleScreen } from '../screens/staff/schedule/ScheduleScreen';
import { VisitsScreen } from '../screens/visits/VisitsScreen';
import { useUser } from '../shared/hooks/useUser';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

export type TabRoutes = {
  Home: undefined;
  Visits: undefined;
  /** `startWith` begins a message for the member to finish. */
  Chat: { startWith?: string } | undefined;
  MyHealth: { section?: 'plan' | 'records' } | undefined;
  Community: undefined;
  Staff: undefined;
  StaffProfile: undefined;
};

const Tab = createBottomTabNavigator<TabRoutes>();
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const TabNavigator = ({ children }: { children: ReactNode }) => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenLayout={screenLayout}
    screenOptions={{ headerShown: false }}
  >
    {children}
  </Tab.Navigator>
);

const STAFF_SCREENS = {
  provider: ScheduleScreen,
  coordinator: InboxScreen,
  editor: EditorScreen,
};

const MemberTabs = () => {
  const unreadMessages = useUnreadMessageCount();
  const badges = useNoticeBadges();

  return (
    <TabNavigator>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Visits"
        component={VisitsScreen}
        options={{ tabBarBadge: badges.visits }}
      />
      <Tab.Screen
        name="Chat"
        component={ChatScreen}
        options={{ tabBarBadge: unreadMessages }}
      />
      <Tab.Screen
        name="MyHealth"
        component={MyHealthScreen}
        options={{ title: 'My Health', tabBarBadge: badges.myHealth }}
      />
      <Tab.Screen name="Community" component={CommunityScreen} />
    </TabNavigator>
  );
};

export const Tabs = () => {
  const { role } = useUser();
  if (role === 'member') {
    return <MemberTabs />;
  }

  return (
    <TabNavigator>
      <Tab.Screen name="Staff" component={STAFF_SCREENS[role]} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen
        name="StaffProfile"
        component={ProfileScreen}
        options={{ title: 'Profile' }}
      />
    </TabNavigator>
  );
};
