import { Icon } from '@/components/ui/Icon';
import { SelectionScaleView } from '@/components/ui/SelectionScaleView';
import { playHaptic } from '@/utils/haptics';

import { ListItem, type ListItemProps } from './ListItem';

interface CheckboxRowProps extends Omit<ListItemProps, 'onPress' | 'leading'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function CheckboxRow({ isChecked, onChange, ...itemProps }: CheckboxRowProps) {
  function toggleOption() {
    playHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <ListItem
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleOption}
      leading={
        <SelectionScaleView isSelected={isChecked}>
          <Icon
            name={isChecked ? 'check-box' : 'check-box-outline-blank'}
            size={22}
            color={isChecked ? 'primaryForeground' : 'controlOutline'}
          />
        </SelectionScaleView>
      }
      {...itemProps}
    />
  );
}
