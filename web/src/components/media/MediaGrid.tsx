import { getGridLayout, type GridTile } from '@engawa/core/media/gridLayout';
import type { Size } from '@engawa/core/media/limits';
import type { ReactNode } from 'react';

/** The layout is computed at this width, and scales with the element. */
const LAYOUT_WIDTH = 320;
const MAX_HEIGHT = 400;

interface MediaGridProps<Item> {
  items: Item[];
  renderTile: (tile: GridTile<Item>) => ReactNode;
  /** Centred above the tiles. */
  children?: ReactNode;
}

function formatPercent(part: number, whole: number): string {
  return `${(part / whole) * 100}%`;
}

export function MediaGrid<Item extends Size>({
  items,
  renderTile,
  children,
}: MediaGridProps<Item>) {
  const { height, tiles } = getGridLayout(items, LAYOUT_WIDTH);
  const aspectRatio = LAYOUT_WIDTH / height;
  const style = { aspectRatio, '--wide-width': `${MAX_HEIGHT * Math.min(aspectRatio, 1)}px` };

  return (
    <div
      style={style}
      className="relative flex w-64 max-w-full items-center justify-center overflow-hidden rounded-card tablet:w-[--wide-width]"
    >
      {tiles.map((tile) => (
        <div
          key={tile.index}
          className="absolute"
          style={{
            left: formatPercent(tile.frame.left, LAYOUT_WIDTH),
            width: formatPercent(tile.frame.width, LAYOUT_WIDTH),
            top: formatPercent(tile.frame.top, height),
            height: formatPercent(tile.frame.height, height),
          }}
        >
          {renderTile(tile)}
          {tile.hiddenCount > 0 && (
            <span className="pointer-events-none absolute inset-0 flex items-center justify-center bg-mediaOverlay text-headlineSmall text-textOnFill">
              {`+${tile.hiddenCount}`}
            </span>
          )}
        </div>
      ))}
      {children}
    </div>
  );
}
