import type { RsvpAnswer } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useUpcomingMeeting } from '@engawa/core/meetings/useUpcomingMeeting';
import { useTranslation } from 'react-i18next';
import { MdCheck, MdClose, MdEvent, MdHelpOutline } from 'react-icons/md';

import { StatusBadge } from '@/components/ui/StatusBadge';
import { UserText } from '@/components/ui/UserText';
import { useMeetingDialog } from '@/hooks/meetings/useMeetingDialog';

const ANSWER_ICONS = { going: MdCheck, maybe: MdHelpOutline, no: MdClose };

function AnswerBadge({ answer }: { answer: RsvpAnswer | null }) {
  const { t } = useTranslation();
  return answer ? (
    <StatusBadge
      icon={ANSWER_ICONS[answer]}
      tone={answer === 'going' ? 'positive' : 'neutral'}
      label={t(`meetings.answers.${answer}`)}
    />
  ) : (
    <span className="shrink-0 rounded-full bg-primaryFill px-3.5 py-[7px] text-labelMedium text-textOnFill">
      {t('meetings.answer')}
    </span>
  );
}

export function MeetingBanner({ groupId }: { groupId: string }) {
  const { formatMeetingBadge } = useDateFormats();
  const { dialog, openDialog } = useMeetingDialog(groupId);
  const upcoming = useUpcomingMeeting(groupId);

  return (
    <>
      {upcoming && (
        <button
          type="button"
          aria-haspopup="dialog"
          className="pressable flex min-h-[52px] w-full items-center gap-2.5 border-b bg-backgroundBar px-3 py-1.5 text-start focus-visible:-outline-offset-2"
          onClick={openDialog}
        >
          <span className="rounded-[10px] bg-meetingContainer p-[7px] text-meetingForeground">
            <MdEvent aria-hidden size={18} />
          </span>
          <span className="flex min-w-0 grow flex-col">
            <UserText className="truncate text-labelMedium">{upcoming.meeting.title}</UserText>
            <span className="text-bodySmall font-medium text-meetingForeground">
              {formatMeetingBadge(upcoming.meeting.startsAt)}
            </span>
          </span>
          <AnswerBadge answer={upcoming.answer} />
        </button>
      )}
      {dialog}
    </>
  );
}
