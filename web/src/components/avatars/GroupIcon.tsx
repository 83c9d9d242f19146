import { getGroupIdentity } from '@engawa/core/theme/identity';

import { GroupPatternFill } from './GroupPatternFill';
import { Initial } from './Initial';

const TILES_PER_SIDE = 3;

export function GroupIcon({ name, size }: { name: string; size: 38 | 52 | 88 }) {
  const { color, pattern } = getGroupIdentity(name);
  return (
    <span
      aria-hidden
      className="relative flex shrink-0 items-center justify-center overflow-hidden rounded-[30%] font-bold text-textOnFill"
      style={{ width: size, height: size, backgroundColor: color.strong }}
    >
      <GroupPatternFill pattern={pattern} tileSize={size / TILES_PER_SIDE} />
      <Initial name={name} containerSize={size} />
    </span>
  );
}
