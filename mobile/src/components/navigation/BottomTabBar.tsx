import type { BottomTabBarProps as NavigatorTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useSnackbarOffset } from '@/hooks/useSnackbar';

import { TabList } from './TabList';

const TAB_BAR_HEIGHT = 56;

interface BottomTabBarProps extends NavigatorTabBarProps {
  /** Icons by route name. The label of a tab is its `title` option. */
  icons: Record<string, IconName>;
}

export function BottomTabBar({ state, descriptors, navigation, insets, icons }: BottomTabBarProps) {
  useSnackbarOffset(TAB_BAR_HEIGHT);

  function selectTab(route: Route<string>) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  function renderTab(route: Route<string>, index: number) {
    const isSelected = index === state.index;
    const color = isSelected ? 'primaryForeground' : 'textMuted';
    const icon = icons[route.name];
    const title = descriptors[route.key]?.options.title;

    return (
      <AppPressable
        key={route.key}
        role="tab"
        aria-label={title}
        aria-selected={isSelected}
        className="flex-1 items-center gap-0.5 pt-1.5"
        style={{ minHeight: TAB_BAR_HEIGHT }}
        onPress={() => selectTab(route)}
      >
        <View
          className={`h-[30px] w-[60px] items-center justify-center overflow-hidden rounded-full ${isSelected ? 'bg-primaryContainer' : 'bg-backgroundBar'}`}
        >
          {icon && <Icon name={icon} color={color} />}
        </View>
        <AppText
          variant="bodySmall"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <TabList
      className="flex-row border-t border-separatorLine bg-backgroundBar px-3"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(renderTab)}
    </TabList>
  );
}
