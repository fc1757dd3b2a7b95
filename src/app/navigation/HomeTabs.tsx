import CalendarFilledIcon from '@material-symbols/svg-400/rounded/calendar_month-fill.svg';
import CalendarIcon from '@material-symbols/svg-400/rounded/calendar_month.svg';
import ChatFilledIcon from '@material-symbols/svg-400/rounded/chat_bubble-fill.svg';
import ChatIcon from '@material-symbols/svg-400/rounded/chat_bubble.svg';
import GroupFilledIcon from '@material-symbols/svg-400/rounded/group-fill.svg';
import GroupIcon from '@material-symbols/svg-400/rounded/group.svg';
import NewsFilledIcon from '@material-symbols/svg-400/rounded/newspaper-fill.svg';
import NewsIcon from '@material-symbols/svg-400/rounded/newspaper.svg';
import PersonFilledIcon from '@material-symbols/svg-400/rounded/person-fill.svg';
import PersonIcon from '@material-symbols/svg-400/rounded/person.svg';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';

import { countProfileBadge } from '../../entities/account/badge';
import { countCalendarBadge } from '../../entities/appointments/badge';
import { countChatBadge } from '../../entities/chat/badge';
import { countGroupsBadge } from '../../entities/groups/badge';
import { countNewsBadge } from '../../entities/news/badge';
import { NotificationPermissionSheet } from '../components/NotificationPermissionSheet';
import { TabBar } from '../components/TabBar';
import { useSnapshot } from '../hooks/useSnapshot';
import { CalendarScreen } from '../screens/CalendarScreen';
import { createLazyScreen } from './createLazyScreen';
import type { TabParams } from './types';

const ChatsScreen = createLazyScreen(async () => (await import('../screens/ChatsScreen')).ChatsScreen);
const GroupsScreen = createLazyScreen(async () => (await import('../screens/GroupsScreen')).GroupsScreen);
const NewsScreen = createLazyScreen(async () => (await import('../screens/NewsScreen')).NewsScreen);
const ProfileScreen = createLazyScreen(async () => (await import('../screens/ProfileScreen')).ProfileScreen);

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_ITEMS = {
  Calendar: { label: 'Calendar', icon: CalendarIcon, selectedIcon: CalendarFilledIcon },
  News: { label: 'News', icon: NewsIcon, selectedIcon: NewsFilledIcon },
  Groups: { label: 'Groups', icon: GroupIcon, selectedIcon: GroupFilledIcon },
  Chats: { label: 'Chat', icon: ChatIcon, selectedIcon: ChatFilledIcon },
  Profile: { label: 'Profile', icon: PersonIcon, selectedIcon: PersonFilledIcon },
};

function useBadgeCounts(): Record<keyof TabParams, number> {
  const snapshot = useSnapshot();
  return useMemo(
    () => ({
      Calendar: countCalendarBadge(snapshot),
      News: countNewsBadge(snapshot),
      Groups: countGroupsBadge(snapshot),
      Chats: countChatBadge(snapshot),
      Profile: countProfileBadge(snapshot),
    }),
    [snapshot],
  );
}

function HomeTabBar({ state, navigation }: BottomTabBarProps) {
  const badgeCounts = useBadgeCounts();

  const items = state.routes.map((route, index) => {
    const name = route.name as keyof TabParams;
    return {
      ...TAB_ITEMS[name],
      badgeCount: badgeCounts[name],
      isSelected: index === state.index,
      onPress: () => {
        // `useScrollToTop` listens to this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(name);
      },
    };
  });
  return <TabBar items={items} />;
}

export function HomeTabs() {
  return (
    <>
      <Tabs.Navigator tabBar={(props) => <HomeTabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="News" component={NewsScreen} />
        <Tabs.Screen name="Groups" component={GroupsScreen} />
        <Tabs.Screen name="Chats" component={ChatsScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
      <NotificationPermissionSheet />
    </>
  );
}
