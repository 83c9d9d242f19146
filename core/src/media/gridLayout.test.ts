import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getGridLayout } from './gridLayout';

function createSizes(count: number) {
  return Array.from({ length: count }, () => ({ width: 400, height: 300 }));
}

test.each([
  ['keeps its ratio', 400, 300, 192],
  ['is at most 3:4 tall', 180, 320, 341],
  ['is at most 16:9 wide', 4000, 500, 144],
  ['of unknown size is square', 0, 0, 256],
])('a single item %s', (_, width, height, expectedHeight) => {
  expect(getGridLayout([{ width, height }], 256).height).toBe(expectedHeight);
});

test('three items are one large tile and two small ones', () => {
  const { tiles } = getGridLayout(createSizes(3), 256);

  expect(tiles.map((tile) => tile.frame)).toEqual([
    { left: 0, top: 0, width: 160, height: 180 },
    { left: 163, top: 0, width: 93, height: 88.5 },
    { left: 163, top: 91.5, width: 93, height: 88.5 },
  ]);
});

test('the fourth tile counts the items that have no tile', () => {
  const { tiles } = getGridLayout(createSizes(10), 256);

  expect(tiles.map((tile) => tile.hiddenCount)).toEqual([0, 0, 0, 6]);
});

test('tiles stay inside the grid and never overlap', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10 }),
      fc.integer({ min: 150, max: 500 }),
      (count, width) => {
        const { height, tiles } = getGridLayout(createSizes(count), width);
        expect(tiles).toHaveLength(Math.min(count, 4));
        tiles.forEach(({ frame }, index) => {
          const [right, bottom] = [frame.left + frame.width, frame.top + frame.height];
          expect(right).toBeLessThanOrEqual(width);
          expect(bottom).toBeLessThanOrEqual(height);
          const laterFrames = tiles.slice(index + 1).map((tile) => tile.frame);
          expect(laterFrames.every(({ left, top }) => left > right || top > bottom)).toBe(true);
        });
      },
    ),
    { seed: 1 },
  );
});
