import type { ComponentType } from 'react';

export type PickerMode = 'date' | 'time';

export interface DateTimePickerProps {
  isOpen: boolean;
  /** The part of `value` that the picker changes, in the device's time zone. */
  mode: PickerMode;
  title: string;
  /** Epoch milliseconds. */
  value: number;
  onChange: (value: number) => void;
  onClose: () => void;
}

export interface MeetingServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rejects with a `RequestError` if the download fails, and otherwise if no app opens the file. */
  openCalendarFile: (url: string, token: string) => Promise<void>;
}
