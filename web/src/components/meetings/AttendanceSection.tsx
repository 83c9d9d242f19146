import type { ProfileData } from '@engawa/core/api/generated';
import type { AttendanceStatus } from '@engawa/core/meetings/attendance';
import { useMemberPages } from '@engawa/core/meetings/useMemberPages';
import { useTranslation } from 'react-i18next';
import { MdCancel, MdCheckCircle, MdHelp, MdPending } from 'react-icons/md';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { Button } from '@/components/ui/Button';
import { UserText } from '@/components/ui/UserText';

const ICONS = { going: MdCheckCircle, maybe: MdHelp, no: MdCancel, unanswered: MdPending };

function MemberChip({ member }: { member: ProfileData }) {
  const name = member.displayName ?? '';
  return (
    <li className="flex max-w-full items-center gap-1.5 rounded-full bg-neutralContainer p-[3px] pe-3">
      <ProfileAvatar profileId={member.id} name={name} avatarUrl={member.avatarUrl} size={24} />
      <UserText className="truncate text-bodyMedium">{name}</UserText>
    </li>
  );
}

interface AttendanceSectionProps {
  status: AttendanceStatus;
  members: ProfileData[];
}

export function AttendanceSection({ status, members }: AttendanceSectionProps) {
  const { t } = useTranslation();
  const { visibleMembers, nextPageSize, showNextPage } = useMemberPages(members);
  const Icon = ICONS[status];
  const title = t(`meetings.attendance.${status}`);

  return (
    <section className="flex flex-col gap-2.5 px-4 py-3">
      <h4 className="flex items-center gap-1.5 text-labelMedium">
        <Icon
          aria-hidden
          size={18}
          className={status === 'going' ? 'text-positiveForeground' : 'text-textMuted'}
        />
        <span>{title}</span>
        <span className="font-medium text-textMuted">
          {t('meetings.total', { total: members.length })}
        </span>
      </h4>
      {members.length > 0 && (
        <ul aria-label={title} className="flex flex-wrap gap-1.5">
          {visibleMembers.map((member) => (
            <MemberChip key={member.id} member={member} />
          ))}
        </ul>
      )}
      {nextPageSize > 0 && (
        <Button
          isCompact
          variant="text"
          label={t('meetings.showMore', { count: nextPageSize })}
          onClick={showNextPage}
        />
      )}
    </section>
  );
}
