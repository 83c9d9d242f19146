import type { GroupData, MeetingData } from '@engawa/core/api/generated';
import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { formatAnswerCounts } from '@engawa/core/meetings/attendance';
import { useRsvp } from '@engawa/core/meetings/useRsvp';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { MdChevronRight, MdEvent } from 'react-icons/md';

import { CardSection } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { useMeetingDialog } from '@/hooks/meetings/useMeetingDialog';

import { CalendarLink } from './CalendarLink';
import { MeetingDetails } from './MeetingDetails';
import { RsvpSelector } from './RsvpSelector';

function PlannedMeetingCard({ group, meeting }: { group: GroupData; meeting: MeetingData }) {
  const { t } = useTranslation();
  const { dialog, openDialog } = useMeetingDialog(group.id);
  const rsvp = useRsvp(group, meeting);
  const hasCalendarLink = !rsvp.hasStarted && (rsvp.answer === 'going' || rsvp.answer === 'maybe');

  return (
    <>
      <CardSection title={rsvp.hasStarted ? t('meetings.last') : t('meetings.next')}>
        <div className="flex flex-col gap-3.5 p-3.5">
          <MeetingDetails meeting={meeting} isPast={rsvp.hasStarted} />
          <RsvpSelector rsvp={rsvp} />
          {hasCalendarLink && <CalendarLink groupId={group.id} />}
        </div>
        <ListItem
          title={formatAnswerCounts(t, rsvp.attendance)}
          trailingIcon={MdChevronRight}
          className="text-bodyMedium text-textMuted"
          onClick={openDialog}
        />
      </CardSection>
      {dialog}
    </>
  );
}

export function MeetingCard({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const group = useAppSelector((state) => selectGroup(state, groupId));

  if (group?.meeting) return <PlannedMeetingCard group={group} meeting={group.meeting} />;
  return (
    <CardSection title={t('meetings.next')}>
      <ListItem
        icon={MdEvent}
        title={t('meetings.empty.title')}
        className="text-bodyMedium text-textMuted"
      />
    </CardSection>
  );
}
