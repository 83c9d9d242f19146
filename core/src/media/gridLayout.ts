import type { Size } from './limits';

const GAP = 3;
const MAX_TILE_COUNT = 4;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;
const THREE_TILE_ASPECT_RATIO = 256 / 180;
const LARGE_TILE_FRACTION = 0.625;

interface Frame extends Size {
  left: number;
  top: number;
}

export interface GridTile<Item> {
  item: Item;
  index: number;
  frame: Frame;
  isSmall: boolean;
  /** The number of items without a tile. It is 0 on every tile but the last. */
  hiddenCount: number;
}

function splitIntoColumns(frame: Frame, firstWidth = (frame.width - GAP) / 2): [Frame, Frame] {
  const offset = firstWidth + GAP;
  return [
    { ...frame, width: firstWidth },
    { ...frame, left: frame.left + offset, width: frame.width - offset },
  ];
}

function splitIntoRows(frame: Frame): [Frame, Frame] {
  const height = (frame.height - GAP) / 2;
  return [
    { ...frame, height },
    { ...frame, top: frame.top + height + GAP, height },
  ];
}

function getAspectRatio(items: Size[]): number {
  const [first] = items;
  if (first && items.length === 1) {
    return Math.min(Math.max(first.width / first.height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  }
  if (items.length === 2) {
    return 2;
  }
  return items.length === 3 ? THREE_TILE_ASPECT_RATIO : 1;
}

function getFrames(itemCount: number, bounds: Frame): Frame[] {
  if (itemCount === 1) {
    return [bounds];
  }
  if (itemCount === 2) {
    return splitIntoColumns(bounds);
  }
  if (itemCount === 3) {
    const [large, rest] = splitIntoColumns(bounds, Math.round(bounds.width * LARGE_TILE_FRACTION));
    return [large, ...splitIntoRows(rest)];
  }
  return splitIntoRows(bounds).flatMap((row) => splitIntoColumns(row));
}

/** Lays out a message's attachments from their sizes alone, so a loading image moves nothing. */
export function getGridLayout<Item extends Size>(items: Item[], width: number) {
  const height = Math.round(width / getAspectRatio(items));
  const frames = getFrames(items.length, { left: 0, top: 0, width, height });
  const tiles = frames.flatMap((frame, index): GridTile<Item>[] => {
    const item = items[index];
    const hiddenCount = index === MAX_TILE_COUNT - 1 ? items.length - MAX_TILE_COUNT : 0;
    return item ? [{ item, index, frame, isSmall: frame.width < width / 2, hiddenCount }] : [];
  });
  return { height, tiles };
}
