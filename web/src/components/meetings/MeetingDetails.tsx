import type { MeetingData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { MdNotes, MdPlace, MdPublic, MdSchedule } from 'react-icons/md';

import { TextWithLinks } from '@/components/ui/TextWithLinks';
import { TONE_CLASSES } from '@/components/ui/tones';
import { UserText } from '@/components/ui/UserText';

function DateTile({ date, isPast }: { date: string; isPast: boolean }) {
  const { month, day } = useDateFormats().formatDateTile(date);
  return (
    <div
      aria-hidden
      className={clsx(
        'flex min-h-[52px] min-w-12 shrink-0 flex-col items-center justify-center rounded-field px-1 pt-1',
        TONE_CLASSES[isPast ? 'neutral' : 'meeting'],
      )}
    >
      <span className="text-labelSmall font-bold">{month}</span>
      <span className="-mt-0.5 text-headlineSmall">{day}</span>
    </div>
  );
}

function DetailRow({ icon: Icon, children }: { icon: IconType; children: ReactNode }) {
  if (!children) return null;
  return (
    <div className="flex gap-2.5 text-bodyMedium">
      <Icon aria-hidden size={20} className="text-textMuted" />
      <p className="min-w-0 whitespace-pre-wrap">{children}</p>
    </div>
  );
}

export function MeetingDetails({ meeting, isPast }: { meeting: MeetingData; isPast: boolean }) {
  const formats = useDateFormats();
  const { title, startsAt, place, note } = meeting;
  const dayColorClass = isPast ? 'text-textMuted' : 'text-meetingForeground';

  return (
    <div className="flex flex-col gap-2">
      <div className="mb-1 flex items-center gap-3">
        <DateTile date={startsAt} isPast={isPast} />
        <div className="min-w-0">
          <h3 className="text-titleMedium">
            <UserText>{title}</UserText>
          </h3>
          <p className={clsx('text-bodyMedium font-medium', dayColorClass)}>
            {formats.formatRelativeDay(startsAt)}
          </p>
        </div>
      </div>
      <DetailRow icon={MdSchedule}>{formats.formatMeetingSchedule(meeting)}</DetailRow>
      <DetailRow icon={MdPublic}>{formats.formatMeetingTimeZone(meeting)}</DetailRow>
      <DetailRow icon={MdPlace}>{place && <TextWithLinks content={place} />}</DetailRow>
      <DetailRow icon={MdNotes}>{note && <TextWithLinks content={note} />}</DetailRow>
    </div>
  );
}
