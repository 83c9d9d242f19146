import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DateTimePickerProps } from './types';

/** The dialog has the system's language, so only its buttons and clock format follow the app. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { isOpen, mode, value, onChange, onClose } = props;
  const { t } = useTranslation();

  const openDialog = useEffectEvent(() => {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      is24Hour: t('dates.patterns.time').includes('H'),
      positiveButton: { label: t('meetings.form.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => {
        onChange(date.getTime());
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);

  return null;
}
