import type { ProfileData } from '@engawa/core/api/generated';
import { useUnblock } from '@engawa/core/blocks/useUnblock';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';

export function useUnblockWithSnackbar(profile: ProfileData) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  return useUnblock(profile, ({ message, isError, undoUnblock }) =>
    showSnackbar({
      message,
      icon: isError ? 'error' : 'check-circle',
      action: undoUnblock && { label: t('moderation.undo'), onPress: undoUnblock },
    }),
  );
}
