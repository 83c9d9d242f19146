import type { ReportStatus } from '@engawa/core/api/generated';
import type { IconType } from 'react-icons';
import { MdCheck, MdGavel, MdInbox } from 'react-icons/md';

import type { Tone } from '@/components/ui/tones';

export const STATUS_APPEARANCES: Record<ReportStatus, { icon: IconType; tone: Tone }> = {
  open: { icon: MdInbox, tone: 'primary' },
  reviewed: { icon: MdCheck, tone: 'neutral' },
  actioned: { icon: MdGavel, tone: 'positive' },
};
