import type { GroupData } from '@engawa/core/api/generated';
import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdChevronRight } from 'react-icons/md';

import { GroupIcon } from '@/components/avatars/GroupIcon';
import { GuestSettingsButton } from '@/components/guest/GuestSettingsButton';
import { InviteButton } from '@/components/guest/InviteButton';
import { MeetingButton } from '@/components/meetings/MeetingButton';
import { SearchButton } from '@/components/search/SearchButton';
import { LazyBoundary } from '@/components/ui/LazyBoundary';
import { UserText } from '@/components/ui/UserText';
import { useMediaQuery } from '@/hooks/useMediaQuery';

const GroupDialog = lazy(() => import('@/components/group/GroupDialog'));

function GroupTitle({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const hasMembersPane = useMediaQuery('desktop');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const memberCount = (
    <span className="truncate">{t('common.memberCount', { count: group.memberCount })}</span>
  );
  return (
    <div className="relative me-auto flex min-h-11 min-w-0 items-center gap-2.5">
      <div className="hidden tablet:!hidden [@media(min-width:360px)]:block">
        <GroupIcon name={group.name} size={38} />
      </div>
      <div className="flex min-w-0 flex-col text-bodySmall text-textMuted">
        <h1 className="truncate text-titleLarge tracking-tight text-textPrimary">
          <UserText>{group.name}</UserText>
        </h1>
        {hasMembersPane ? (
          memberCount
        ) : (
          <button
            type="button"
            aria-haspopup="dialog"
            className="pressable flex items-center rounded-sm after:absolute after:inset-0"
            onClick={() => setIsDialogOpen(true)}
          >
            {memberCount}
            <MdChevronRight aria-hidden size={16} />
          </button>
        )}
      </div>
      {isDialogOpen && (
        <LazyBoundary onClose={closeDialog}>
          <GroupDialog group={group} onClose={closeDialog} />
        </LazyBoundary>
      )}
    </div>
  );
}

export function ChatTopBar({ group }: { group: GroupData }) {
  const hasGroupPane = useMediaQuery('tablet');
  return (
    <header className="flex min-h-14 shrink-0 items-center gap-1 border-b bg-backgroundBar pe-1.5 ps-3 tablet:min-h-16 tablet:gap-2 tablet:pe-4 tablet:ps-6">
      <GroupTitle group={group} />
      <SearchButton group={group} />
      {!hasGroupPane && <MeetingButton groupId={group.id} />}
      {!group.isReadOnly && <InviteButton groupId={group.id} />}
      {!hasGroupPane && <GuestSettingsButton groupId={group.id} />}
    </header>
  );
}
