import { Platform, View, type ViewProps } from 'react-native';

// React Native maps neither `tablist` nor `tab` to an iOS trait. Android has no `tabbar`.
const ACCESSIBILITY_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabList(props: ViewProps) {
  return <View accessibilityRole={ACCESSIBILITY_ROLE} collapsable={false} {...props} />;
}
