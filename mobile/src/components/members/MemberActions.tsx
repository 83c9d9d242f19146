import type { Role } from '@engawa/core/api/generated';
import {
  CREATOR_ACTIONS,
  listMemberActions,
  type MemberAction,
} from '@engawa/core/members/memberActions';
import type { MemberEntry } from '@engawa/core/members/memberList';
import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { useTranslation } from 'react-i18next';

import { SheetAction } from '@/components/modals/SheetAction';
import type { IconName } from '@/components/ui/Icon';
import { useUnblockWithSnackbar } from '@/hooks/moderation/useUnblockWithSnackbar';

const ACTION_ICONS: Record<MemberAction, IconName> = {
  report: 'flag',
  block: 'block',
  unblock: 'visibility',
  remove: 'person-remove',
  ban: 'gavel',
};

export interface MemberActionsProps {
  member: MemberEntry;
  viewerRole: Role;
  onRequest: (request: ModerationRequest) => void;
  onClose: () => void;
}

export function MemberActions({ member, viewerRole, onRequest, onClose }: MemberActionsProps) {
  const { t } = useTranslation();
  const { unblockProfile } = useUnblockWithSnackbar(member.profile);

  function selectAction(action: MemberAction) {
    if (action === 'unblock') {
      onClose();
      void unblockProfile();
    } else {
      onRequest({ action, profile: member.profile });
    }
  }

  return listMemberActions(member, viewerRole).map((action) => (
    <SheetAction
      key={action}
      icon={ACTION_ICONS[action]}
      title={t(`members.actions.${action}.label`)}
      description={t(`members.actions.${action}.description`)}
      isDestructive={CREATOR_ACTIONS.includes(action)}
      onPress={() => selectAction(action)}
    />
  ));
}
