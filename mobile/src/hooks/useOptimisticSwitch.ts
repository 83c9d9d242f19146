import { useErrorText } from '@engawa/core/i18n/errorText';
import { useState } from 'react';

import { playHaptic } from '@/utils/haptics';

import { useSnackbar } from './useSnackbar';

/** Shows a new value while `saveValue` runs. A failure restores `storedValue` and says why. */
export function useOptimisticSwitch(
  storedValue: boolean,
  saveValue: (value: boolean) => Promise<void>,
) {
  const getErrorText = useErrorText();
  const { showSnackbar } = useSnackbar();
  const [pendingChange, setPendingChange] = useState<{ value: boolean }>();

  async function setValue(value: boolean) {
    const change = { value };
    playHaptic('selection');
    setPendingChange(change);
    try {
      await saveValue(value);
    } catch (error) {
      playHaptic('error');
      showSnackbar({ icon: 'error', message: getErrorText(error) });
    }
    setPendingChange((current) => (current === change ? undefined : current));
  }

  return [pendingChange?.value ?? storedValue, setValue] as const;
}
