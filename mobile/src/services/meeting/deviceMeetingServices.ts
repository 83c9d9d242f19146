import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { openCalendarFile } from './calendarFile';
import { IosDateTimePicker } from './IosDateTimePicker';
import type { MeetingServices } from './types';

export const deviceMeetingServices: MeetingServices = {
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  openCalendarFile,
};
