import { createElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps, MeetingServices } from '@/services/meeting/types';

export const PICKER_TEST_ID = 'date-time-picker';

/** While it is open, a test picks a value by changing its text to an ISO 8601 time. */
function FakeDateTimePicker({ isOpen, onChange, onClose }: DateTimePickerProps) {
  function pickValue(isoTime: string) {
    onChange(Date.parse(isoTime));
    onClose();
  }
  return isOpen && createElement(TextInput, { testID: PICKER_TEST_ID, onChangeText: pickValue });
}

export function createFakeMeetingServices() {
  return {
    DateTimePicker: FakeDateTimePicker,
    openCalendarFile: jest.fn(async (_url: string, _token: string) => {}),
  } satisfies MeetingServices;
}
