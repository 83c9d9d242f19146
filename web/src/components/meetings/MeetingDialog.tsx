import type { GroupData, MeetingData } from '@engawa/core/api/generated';
import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { ATTENDANCE_STATUSES } from '@engawa/core/meetings/attendance';
import { useRsvp } from '@engawa/core/meetings/useRsvp';
import { useUpcomingMeeting } from '@engawa/core/meetings/useUpcomingMeeting';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { MdEvent } from 'react-icons/md';

import { Card } from '@/components/ui/Card';
import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { Modal } from '@/components/ui/Modal';

import { AttendanceSection } from './AttendanceSection';
import { CalendarLink } from './CalendarLink';
import { MeetingDetails } from './MeetingDetails';
import { RsvpSelector } from './RsvpSelector';

function MeetingContent({ group, meeting }: { group: GroupData; meeting: MeetingData }) {
  const rsvp = useRsvp(group, meeting);
  return (
    <div className="flex flex-col gap-4">
      <MeetingDetails meeting={meeting} isPast={rsvp.hasStarted} />
      <RsvpSelector rsvp={rsvp} />
      {!rsvp.hasStarted && <CalendarLink groupId={group.id} />}
      {/* Once answers are closed, no other element lets the keyboard scroll the dialog. */}
      <Card tabIndex={rsvp.hasStarted ? 0 : undefined}>
        {ATTENDANCE_STATUSES.map((status) => (
          <AttendanceSection key={status} status={status} members={rsvp.attendance[status]} />
        ))}
      </Card>
    </div>
  );
}

export default function MeetingDialog({
  groupId,
  onClose,
}: {
  groupId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const group = useAppSelector((state) => selectGroup(state, groupId));
  const isPast = !useUpcomingMeeting(groupId) && Boolean(group?.meeting);

  return (
    <Modal title={isPast ? t('meetings.last') : t('meetings.next')} onClose={onClose}>
      {group?.meeting ? (
        <MeetingContent group={group} meeting={group.meeting} />
      ) : (
        <EmptyStateView
          icon={MdEvent}
          tone="meeting"
          titleElement="h3"
          title={t('meetings.empty.title')}
          description={t('meetings.empty.member')}
        />
      )}
    </Modal>
  );
}
