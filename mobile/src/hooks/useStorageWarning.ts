import { useAppSelector } from '@engawa/core/store/hooks';
import { selectHasStorageFailed } from '@engawa/core/store/storageSlice';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './useSnackbar';

export function useStorageWarning(): void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);

  useEffect(() => {
    if (hasStorageFailed) {
      showSnackbar({ message: t('errors.storage_failed'), icon: 'error' });
    }
  }, [hasStorageFailed, showSnackbar, t]);
}
