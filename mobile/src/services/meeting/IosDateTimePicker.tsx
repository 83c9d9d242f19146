import { useLanguage } from '@engawa/core/i18n/useLanguage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import { NativeViewGestureHandler } from 'react-native-gesture-handler';

import { PickerSheet } from '@/components/meetings/PickerSheet';

import type { DateTimePickerProps } from './types';

export function IosDateTimePicker({ mode, value, onChange, ...sheetProps }: DateTimePickerProps) {
  const language = useLanguage();

  return (
    <PickerSheet {...sheetProps}>
      {/* A drag on a wheel must not move the sheet. */}
      <NativeViewGestureHandler disallowInterruption>
        <View>
          {/* Only the spinner display follows `locale` reliably. */}
          <DateTimePicker
            display="spinner"
            locale={language}
            mode={mode}
            value={new Date(value)}
            onValueChange={(_event, date) => onChange(date.getTime())}
          />
        </View>
      </NativeViewGestureHandler>
    </PickerSheet>
  );
}
