export interface IdentityColor {
  strong: string;
  pale: string;
}

/** One tile of a repeating pattern, as an SVG path in a square of side `PATTERN_TILE_SIZE`. */
export interface GroupPattern {
  path: string;
  paint: 'stroke' | 'fill';
  strokeWidth: number;
}

export const PATTERN_TILE_SIZE = 32;
export const PATTERN_OPACITY = 0.13;

type NonEmptyArray<Item> = readonly [Item, ...Item[]];

const IDENTITY_COLORS: NonEmptyArray<IdentityColor> = [
  { strong: '#1D4ED8', pale: '#DBEAFE' },
  { strong: '#0F6B64', pale: '#CFF3EC' },
  { strong: '#A8400F', pale: '#FFE6D0' },
  { strong: '#B01552', pale: '#FDE0EA' },
  { strong: '#6333C4', pale: '#EAE3FD' },
  { strong: '#3B4A60', pale: '#E0E6EF' },
];

const GRID: GroupPattern = { path: 'M16 0V32M0 16H32', paint: 'stroke', strokeWidth: 1.5 };
const CIRCLES: GroupPattern = {
  path:
    'M0 16a16 16 0 0 0 32 0a16 16 0 0 0-32 0' +
    'M16 0A16 16 0 0 1 0 16A16 16 0 0 1 16 32A16 16 0 0 1 32 16A16 16 0 0 1 16 0',
  paint: 'stroke',
  strokeWidth: 1.5,
};
const CHECKER: GroupPattern = { path: 'M0 0H16V32H32V16H0Z', paint: 'fill', strokeWidth: 0 };
const ZIGZAG: GroupPattern = {
  path: 'M-16 8L0 24L16 8L32 24L48 8',
  paint: 'stroke',
  strokeWidth: 8,
};

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

function selectByHash<Item>(items: NonEmptyArray<Item>, hash: number): Item {
  return items[hash % items.length] ?? items[0];
}

export function getProfileColor(profileId: string): IdentityColor {
  return selectByHash(IDENTITY_COLORS, hashText(profileId));
}

export function getGroupIdentity(name: string): { color: IdentityColor; pattern: GroupPattern } {
  const hash = hashText(name.trim());
  return {
    color: selectByHash(IDENTITY_COLORS, hash >>> 12),
    // The pattern uses other bits of the hash than the colour.
    pattern: selectByHash([GRID, CIRCLES, CHECKER, ZIGZAG], hash >>> 1),
  };
}
