import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIMITS } from '../api/limits.generated';
import { checkPhotoLimits, checkVideoLimits, getResizeTarget } from './limits';

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [20_000, 2, 2048, 1],
])('a %i x %i photo is stored at %i x %i', (width, height, expectedWidth, expectedHeight) => {
  expect(getResizeTarget({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test('the long side of a resized photo is its original length, up to 2,048', () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const target = getResizeTarget({ width, height });
      expect(Math.max(target.width, target.height)).toBe(Math.min(Math.max(width, height), 2048));
    }),
    { seed: 1 },
  );
});

test.each([180, 180.4, null])('a 100 MB video with durationSec %s is accepted', (durationSec) => {
  expect(() => checkVideoLimits(LIMITS.videoBytes, durationSec)).not.toThrow();
});

test('a video over 3 minutes is rejected as too long, whatever its size', () => {
  expect(() => checkVideoLimits(LIMITS.videoBytes * 2, 180.6)).toThrow('video_too_long');
});

test('a video over 100 MB is rejected as too large', () => {
  expect(() => checkVideoLimits(LIMITS.videoBytes + 1, 10)).toThrow('video_too_large');
});

test('a photo over 25 MB is rejected as too large', () => {
  expect(() => checkPhotoLimits(LIMITS.photoBytes + 1)).toThrow('photo_too_large');
});
