import type { ProfileData } from '@engawa/core/api/generated';
import { useUnblock } from '@engawa/core/blocks/useUnblock';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui/Snackbar';
import { UserText } from '@/components/ui/UserText';

export function useUnblockWithSnackbar(profile: ProfileData) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return useUnblock(profile, ({ message, isError, undoUnblock }) => {
    const action = undoUnblock && { label: t('moderation.undo'), onClick: undoUnblock };
    showSnackbar({ message: <UserText dir="ltr">{message}</UserText>, isError, action });
  });
}
