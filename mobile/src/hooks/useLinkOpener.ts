import { useErrorText } from '@engawa/core/i18n/errorText';
import { useCallback } from 'react';
import { Linking } from 'react-native';

import { useSnackbar } from './useSnackbar';

/** Returns a function that opens `url` in another app, and shows a snackbar if none accepts it. */
export function useLinkOpener(): (url: string) => void {
  const getErrorText = useErrorText();
  const { showSnackbar } = useSnackbar();

  return useCallback(
    (url) => {
      Linking.openURL(url).catch((error: unknown) =>
        showSnackbar({ icon: 'error', message: getErrorText(error) }),
      );
    },
    [getErrorText, showSnackbar],
  );
}
