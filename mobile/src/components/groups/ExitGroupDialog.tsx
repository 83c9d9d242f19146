import {
  type GroupData,
  useDeleteGroupMutation,
  useLeaveGroupMutation,
} from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useTranslation } from 'react-i18next';

import { AlertDialog } from '@/components/modals/AlertDialog';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppNavigation } from '@/navigation/types';
import { playHaptic } from '@/utils/haptics';

const TEXT_KEYS = {
  leave: {
    title: 'groups.leave.title',
    message: 'groups.leave.message',
    setupMessage: 'groups.leave.setupMessage',
    action: 'groups.leave.action',
    done: 'groups.leave.done',
  },
  delete: {
    title: 'groups.delete.title',
    message: 'groups.delete.message',
    setupMessage: 'groups.delete.setupMessage',
    action: 'groups.delete.action',
    done: 'groups.delete.done',
  },
} as const;

interface ExitGroupDialogProps {
  group: GroupData;
  action: 'leave' | 'delete';
  isOpen: boolean;
  onClose: () => void;
}

/** Confirms leaving or deleting the group, then returns to the group list. */
export function ExitGroupDialog({ group, action, isOpen, onClose }: ExitGroupDialogProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const leaveMutation = useLeaveGroupMutation();
  const deleteMutation = useDeleteGroupMutation();
  const textKeys = TEXT_KEYS[action];
  const { isMember } = group.currentProfile;
  // Until the creator's profile is complete, the server deletes the group when they leave it.
  const [exitGroup, { isLoading, error, reset }] =
    action === 'delete' && isMember ? deleteMutation : leaveMutation;

  async function confirmExit() {
    const result = await exitGroup({ groupId: group.id });
    if (result.error) {
      playHaptic('error');
      return;
    }
    navigation.popToTop();
    showSnackbar({ message: t(textKeys.done, { groupName: group.name }) });
  }

  function closeDialog() {
    onClose();
    reset();
  }

  return (
    <AlertDialog
      isDestructive
      isOpen={isOpen}
      title={t(textKeys.title, { groupName: group.name })}
      message={isMember ? t(textKeys.message) : t(textKeys.setupMessage)}
      confirmLabel={t(textKeys.action)}
      isPending={isLoading}
      error={error && getErrorText(error)}
      onConfirm={confirmExit}
      onClose={closeDialog}
    />
  );
}
