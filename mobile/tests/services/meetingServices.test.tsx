import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { viewDocument } from '@react-native-documents/viewer';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import type { ComponentType } from 'react';

import { AndroidDateTimePicker } from '@/services/meeting/AndroidDateTimePicker';
import { openCalendarFile } from '@/services/meeting/calendarFile';
import { IosDateTimePicker } from '@/services/meeting/IosDateTimePicker';
import type { DateTimePickerProps } from '@/services/meeting/types';

import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));

const INITIAL_DATE = new Date('2027-04-10T14:00');
const PICKED_DATE = new Date('2027-04-10T15:30');

beforeEach(() => jest.clearAllMocks());

async function renderPicker(Picker: ComponentType<DateTimePickerProps>, language: 'en' | 'ja') {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(
    <Picker isOpen mode="time" title="Start time" value={INITIAL_DATE.getTime()} {...handlers} />,
    { language },
  );
  return handlers;
}

describe('iOS picker', () => {
  test('shows wheels in the language of the app', async () => {
    await renderPicker(IosDateTimePicker, 'ja');

    expect(screen.UNSAFE_getByType(NativePicker).props).toMatchObject({
      display: 'spinner',
      locale: 'ja',
      mode: 'time',
      value: INITIAL_DATE,
    });
  });

  test('reports a picked value and stays open until Done', async () => {
    const { onChange, onClose } = await renderPicker(IosDateTimePicker, 'en');

    await fireEventAsync(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
    await pressButton('Done');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('Android picker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  test.each([
    ['en', false, 'Done'],
    ['ja', true, '完了'],
  ] as const)(
    'opens one dialog with the clock and buttons of %s',
    async (language, is24Hour, label) => {
      await renderPicker(AndroidDateTimePicker, language);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
      expect(getDialogOptions()).toMatchObject({
        mode: 'time',
        is24Hour,
        positiveButton: { label },
      });
    },
  );

  test('reports a picked value and closes', async () => {
    const { onChange, onClose } = await renderPicker(AndroidDateTimePicker, 'en');
    const timestamp = PICKED_DATE.getTime();

    getDialogOptions().onValueChange?.({ nativeEvent: { timestamp, utcOffset: 0 } }, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(timestamp);
    expect(onClose).toHaveBeenCalled();
  });

  test('closes without a change when it is dismissed', async () => {
    const { onChange, onClose } = await renderPicker(AndroidDateTimePicker, 'en');

    getDialogOptions().onDismiss?.();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });
});

describe('openCalendarFile', () => {
  const url = 'https://engawa.invalid/groups/1/meeting.ics';
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  test('downloads with the token over any earlier file, and opens the result', async () => {
    const uri = `${Paths.cache.uri}exports/meeting.ics`;

    await openCalendarFile(url, 'token');

    expect(downloadFile.mock.lastCall?.[2]).toMatchObject({
      headers: { Authorization: 'Bearer token' },
      idempotent: true,
    });
    expect(viewDocument).toHaveBeenCalledWith({ uri, mimeType: 'text/calendar' });
  });

  test('rejects a failed download with network_error', async () => {
    downloadFile.mockRejectedValue(new Error('UnableToDownload'));

    await expect(openCalendarFile(url, 'token')).rejects.toMatchObject({ code: 'network_error' });
  });
});
