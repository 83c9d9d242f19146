import { selectGroups } from '@engawa/core/groups/groupsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';

/** Shows a snackbar when the user's role in a stored group changes from member to creator. */
export function useCreatorRoleSnackbar(): void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const groups = useAppSelector(selectGroups);
  const previousGroups = useRef(groups);

  useEffect(() => {
    const previousRoles = new Map(
      previousGroups.current.map(({ id, currentProfile }) => [id, currentProfile.role]),
    );
    previousGroups.current = groups;
    for (const { id, name, currentProfile } of groups) {
      if (currentProfile.role === 'creator' && previousRoles.get(id) === 'member') {
        showSnackbar({ message: t('groups.transfer.received', { groupName: name }) });
      }
    }
  }, [groups, showSnackbar, t]);
}
