import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { BottomTabBar } from '@/components/navigation/BottomTabBar';
import { GroupsScreen } from '@/screens/GroupsScreen';
import { MeetingsScreen } from '@/screens/MeetingsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Groups: 'forum', Meetings: 'event', Settings: 'settings' } as const;

export function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomTabBar {...props} icons={TAB_ICONS} />}
    >
      <Tab.Screen
        name="Groups"
        component={GroupsScreen}
        options={{ title: t('common.tabs.groups') }}
      />
      <Tab.Screen
        name="Meetings"
        component={MeetingsScreen}
        options={{ title: t('common.tabs.meetings') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tab.Navigator>
  );
}
