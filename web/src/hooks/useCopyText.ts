import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui/Snackbar';
import { copyToClipboard } from '@/services/clipboard';

/** Returns a function that copies `text` and reports the result in a snackbar. */
export function useCopyText(): (text: string, successMessage: string) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return (text, successMessage) => {
    copyToClipboard(text).then(
      () => showSnackbar({ message: successMessage }),
      () => showSnackbar({ message: t('common.copyFailed'), isError: true }),
    );
  };
}
