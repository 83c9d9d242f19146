import { PATTERN_OPACITY, PATTERN_TILE_SIZE, type GroupPattern } from '@engawa/core/theme/identity';
import clsx from 'clsx';
import { useId } from 'react';

interface GroupPatternFillProps {
  pattern: GroupPattern;
  tileSize: number;
  className?: string;
}

/** Covers its positioned parent with `pattern` in the current text colour. */
export function GroupPatternFill({ pattern, tileSize, className }: GroupPatternFillProps) {
  const patternId = useId();
  return (
    <svg aria-hidden className={clsx('absolute inset-0 size-full', className)}>
      <pattern
        id={patternId}
        width={tileSize}
        height={tileSize}
        patternUnits="userSpaceOnUse"
        viewBox={`0 0 ${PATTERN_TILE_SIZE} ${PATTERN_TILE_SIZE}`}
      >
        <path
          d={pattern.path}
          strokeWidth={pattern.strokeWidth}
          className={
            pattern.paint === 'fill' ? 'fill-[currentColor]' : 'fill-none stroke-[currentColor]'
          }
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} opacity={PATTERN_OPACITY} />
    </svg>
  );
}
