import { PickerSheet } from '@/components/meetings/PickerSheet';
import type { DateTimePickerProps } from '@/services/meeting/types';

const INPUT_STYLE = { colorScheme: 'light dark', font: '22px sans-serif', padding: 16, border: 0 };

/** The browser's own date or time input, in the sheet that holds the wheels on iOS. */
export function BrowserDateTimePicker({
  mode,
  value,
  onChange,
  ...sheetProps
}: DateTimePickerProps) {
  // The Swedish format is ISO 8601 with a space between the date and the time.
  const [date, time] = new Date(value)
    .toLocaleString('sv', { dateStyle: 'short', timeStyle: 'short' })
    .split(' ');

  function changeValue(text: string) {
    const newValue = Date.parse(mode === 'date' ? `${text}T${time}` : `${date}T${text}`);
    if (!Number.isNaN(newValue)) {
      onChange(newValue);
    }
  }

  return (
    <PickerSheet {...sheetProps}>
      <input
        type={mode}
        aria-label={sheetProps.title}
        defaultValue={mode === 'date' ? date : time}
        style={INPUT_STYLE}
        onChange={(event) => changeValue(event.target.value)}
      />
    </PickerSheet>
  );
}
