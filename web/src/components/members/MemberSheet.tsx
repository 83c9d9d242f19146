import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { listCommonActions } from '@engawa/core/members/memberActions';
import { formatMemberLabels, type MemberEntry } from '@engawa/core/members/memberList';
import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import { MdBlock, MdFlag, MdVisibility } from 'react-icons/md';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { ListItem } from '@/components/ui/ListItem';
import { Modal } from '@/components/ui/Modal';
import { UserText } from '@/components/ui/UserText';
import { useUnblockWithSnackbar } from '@/hooks/moderation/useUnblockWithSnackbar';

import { MemberBadge } from './MemberBadge';

const ACTION_ICONS = { report: MdFlag, block: MdBlock, unblock: MdVisibility };

interface MemberSheetProps {
  member: MemberEntry;
  onRequest: (request: ModerationRequest) => void;
  onClose: () => void;
}

export default function MemberSheet({ member, onRequest, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { formatJoinedDate } = useDateFormats();
  const { profile } = member;
  const { unblockProfile } = useUnblockWithSnackbar(profile);
  const name = getProfileName(t, profile);
  const captions = [formatMemberLabels(t, member), formatJoinedDate(profile.joinedAt)];

  function unblockMember() {
    onClose();
    void unblockProfile();
  }

  const title = (
    <span className="flex items-center gap-3.5">
      <ProfileAvatar profileId={profile.id} name={name} avatarUrl={profile.avatarUrl} size={56} />
      <UserText>{name}</UserText>
    </span>
  );
  return (
    <Modal title={title} onClose={onClose}>
      <p className="mb-3 flex flex-wrap items-center gap-2 text-bodyMedium text-textMuted">
        <MemberBadge isGuest={profile.isGuest} />
        <span>{captions.filter(Boolean).join(' · ')}</span>
      </p>
      {member.isSelf && <InlineAlert tone="neutral" message={t('members.ownGuestProfileNote')} />}
      {listCommonActions(member).map((action) => (
        <ListItem
          key={action}
          isFlush
          className="min-h-[60px] border-t"
          icon={ACTION_ICONS[action]}
          title={t(`members.actions.${action}.label`)}
          description={t(`members.actions.${action}.description`)}
          onClick={action === 'unblock' ? unblockMember : () => onRequest({ action, profile })}
        />
      ))}
    </Modal>
  );
}
