import type { GroupData } from '@engawa/core/api/generated';
import { selectHasCreatorCandidate } from '@engawa/core/groups/creatorCandidates';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/lists/ListItem';
import { ListSection } from '@/components/lists/ListSection';
import { AlertDialog } from '@/components/modals/AlertDialog';
import { useAppNavigation } from '@/navigation/types';

import { ExitGroupDialog } from './ExitGroupDialog';

interface TransferRequiredDialogProps {
  groupId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Tells the creator why they cannot leave yet, and opens the screen of the next step. */
function TransferRequiredDialog({ groupId, isOpen, onClose }: TransferRequiredDialogProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCandidate = useAppSelector((state) => selectHasCreatorCandidate(state, groupId));
  const reason = hasCandidate ? 'transferFirst' : 'noCandidate';

  function openNextStep() {
    onClose();
    navigation.navigate(hasCandidate ? 'TransferCreator' : 'Invite', { groupId });
  }

  return (
    <AlertDialog
      isOpen={isOpen}
      title={t(`groups.leave.${reason}.title`)}
      message={t(`groups.leave.${reason}.message`)}
      confirmLabel={hasCandidate ? t('groups.transfer.title') : t('invites.title')}
      onConfirm={openNextStep}
      onClose={onClose}
    />
  );
}

export function GroupExitSection({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'leave' | 'transfer' | 'delete' | null>(null);
  const isCreator = group.currentProfile.role === 'creator';
  const exitAction = isCreator ? 'delete' : 'leave';
  const closeDialog = () => setDialog(null);

  return (
    <>
      <ListSection>
        <ListItem
          isDestructive
          icon="logout"
          title={t('groups.leave.action')}
          onPress={() => setDialog(isCreator ? 'transfer' : 'leave')}
        />
        {isCreator && (
          <ListItem
            isDestructive
            icon="delete-forever"
            title={t('groups.delete.action')}
            onPress={() => setDialog('delete')}
          />
        )}
      </ListSection>
      <TransferRequiredDialog
        groupId={group.id}
        isOpen={dialog === 'transfer'}
        onClose={closeDialog}
      />
      <ExitGroupDialog
        group={group}
        action={exitAction}
        isOpen={dialog === exitAction}
        onClose={closeDialog}
      />
    </>
  );
}
