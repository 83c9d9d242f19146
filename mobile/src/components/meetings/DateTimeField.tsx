import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldOutline } from '@/components/forms/FieldOutline';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { PickerMode } from '@/services/meeting/types';
import { useServices } from '@/services/ServicesContext';

const ICONS: Record<PickerMode, IconName> = { date: 'event', time: 'schedule' };

interface DateTimeFieldProps {
  name: 'start' | 'end';
  value: number;
  isInvalid: boolean;
  onChange: (value: number) => void;
}

function PickerButton(props: DateTimeFieldProps & { mode: PickerMode }) {
  const { name, mode, value, isInvalid, onChange } = props;
  const { t } = useTranslation();
  const { formatDateField, formatTime } = useDateFormats();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`meetings.form.${name}.${mode}`);
  const text = mode === 'date' ? formatDateField(value) : formatTime(value);

  return (
    <>
      <AppPressable
        aria-label={label}
        aria-valuetext={text}
        className={mode === 'date' ? 'grow-[20]' : 'min-w-[38%] grow'}
        onPress={() => setIsOpen(true)}
      >
        <FieldOutline isFocused={isOpen} isInvalid={isInvalid}>
          <Icon
            name={isInvalid && mode === 'time' ? 'error' : ICONS[mode]}
            size={22}
            color={isInvalid ? 'errorForeground' : 'textMuted'}
          />
          <AppText className="shrink">{text}</AppText>
        </FieldOutline>
      </AppPressable>
      <DateTimePicker
        isOpen={isOpen}
        mode={mode}
        title={label}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Two buttons, because Android has no dialog for a date and a time together. */
export function DateTimeField(props: DateTimeFieldProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <PickerButton mode="date" {...props} />
      <PickerButton mode="time" {...props} />
    </View>
  );
}
