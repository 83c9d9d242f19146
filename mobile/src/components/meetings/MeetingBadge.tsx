import type { MeetingData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { hasMeetingStarted } from '@engawa/core/meetings/schedule';
import { useServerTime } from '@engawa/core/meetings/useServerTime';

import { StatusBadge } from '@/components/ui/StatusBadge';

export function MeetingBadge({ meeting }: { meeting: MeetingData }) {
  const label = useDateFormats().formatMeetingBadge(meeting.startsAt);
  const now = useServerTime();

  if (hasMeetingStarted(meeting, now)) {
    return null;
  }
  return <StatusBadge tone="meeting" icon="event" label={label} className="self-start" />;
}
