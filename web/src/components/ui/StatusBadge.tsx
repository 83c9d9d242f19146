import clsx from 'clsx';
import type { IconType } from 'react-icons';

import { TONE_CLASSES, type Tone } from './tones';

interface StatusBadgeProps {
  label: string;
  icon?: IconType;
  tone?: Tone;
}

export function StatusBadge({ label, icon: Icon, tone = 'neutral' }: StatusBadgeProps) {
  return (
    <span
      className={clsx(
        'inline-flex min-h-[22px] shrink-0 items-center gap-1 rounded-badge px-2 text-bodySmall font-semibold',
        TONE_CLASSES[tone],
      )}
    >
      {Icon && <Icon aria-hidden size={14} />}
      <span>{label}</span>
    </span>
  );
}
