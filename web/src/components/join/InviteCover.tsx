import type { InvitePreview } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { MdGroup } from 'react-icons/md';

import { GroupCover } from '@/components/avatars/GroupCover';
import { UserText } from '@/components/ui/UserText';

export function InviteCover({ invite, caption }: { invite: InvitePreview; caption: string }) {
  const { t } = useTranslation();
  return (
    <GroupCover name={invite.groupName} description={invite.description} minHeight={160}>
      <p className="text-bodyMedium font-medium">{caption}</p>
      <h1 className="text-balance break-keep text-headlineLarge tracking-tight">
        <UserText>{invite.groupName}</UserText>
      </h1>
      <p className="flex items-center gap-1.5 text-bodyMedium font-medium">
        <MdGroup aria-hidden size={18} />
        <span>{t('common.memberCount', { count: invite.memberCount })}</span>
      </p>
    </GroupCover>
  );
}
