import { getGroupIdentity, PATTERN_TILE_SIZE } from '@engawa/core/theme/identity';
import type { ReactNode } from 'react';

import { UserText } from '@/components/ui/UserText';

import { GroupPatternFill } from './GroupPatternFill';

interface GroupCoverProps {
  /** Selects the colour and pattern. */
  name: string;
  /** Shown on a card attached below the cover. */
  description?: string | null;
  minHeight: 96 | 160;
  /** The text on the cover. */
  children: ReactNode;
}

export function GroupCover({ name, description, minHeight, children }: GroupCoverProps) {
  const { color, pattern } = getGroupIdentity(name);
  const radiusClass = minHeight === 160 ? 'rounded-sheet' : 'rounded-card';
  return (
    <div className={`shrink-0 overflow-hidden text-center ${radiusClass}`}>
      <div
        className="relative flex p-4 text-textOnFill"
        style={{ minHeight, backgroundColor: color.strong }}
      >
        <GroupPatternFill
          pattern={pattern}
          tileSize={PATTERN_TILE_SIZE}
          className="[mask-image:radial-gradient(closest-side,transparent_45%,currentColor)]"
        />
        <div className="relative m-auto flex flex-col items-center gap-1">{children}</div>
      </div>
      {description && (
        <p className="rounded-b-[inherit] border border-t-0 bg-backgroundElevated px-4 py-3.5 text-bodyMedium text-textMuted">
          <UserText className="block whitespace-pre-wrap text-balance">{description}</UserText>
        </p>
      )}
    </div>
  );
}
