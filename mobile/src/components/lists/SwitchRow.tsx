import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useThemeColors } from '@/theme/useThemeColors';

import { ListItem, type ListItemProps } from './ListItem';

interface SwitchRowProps extends Omit<ListItemProps, 'onPress' | 'trailing'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function SwitchRow({ isChecked, onChange, ...itemProps }: SwitchRowProps) {
  const colors = useThemeColors();

  return (
    <ListItem
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        // The whole row is the control, so the switch only displays the state.
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isChecked}
            disabled={itemProps.disabled}
            thumbColor={colors.textOnFill}
            trackColor={{ true: colors.primaryFill, false: colors.controlOutline }}
            ios_backgroundColor={colors.controlOutline}
          />
        </View>
      }
      {...itemProps}
    />
  );
}
