import { View } from 'react-native';

import { SelectionScaleView } from '@/components/ui/SelectionScaleView';
import { playHaptic } from '@/utils/haptics';

import { ListItem, type ListItemProps } from './ListItem';

interface RadioRowProps extends Omit<ListItemProps, 'onPress' | 'leading'> {
  isSelected: boolean;
  onSelect: () => unknown;
}

export function RadioRow({ isSelected, onSelect, ...itemProps }: RadioRowProps) {
  const indicatorClassName = isSelected
    ? 'border-[7px] border-primaryFill bg-textOnFill'
    : 'border-2 border-controlOutline';

  function selectOption() {
    playHaptic('selection');
    onSelect();
  }

  return (
    <ListItem
      role="radio"
      aria-checked={isSelected}
      isEmphasized={isSelected}
      onPress={selectOption}
      leading={
        <SelectionScaleView isSelected={isSelected}>
          <View className={`h-[22px] w-[22px] rounded-full ${indicatorClassName}`} />
        </SelectionScaleView>
      }
      {...itemProps}
    />
  );
}
