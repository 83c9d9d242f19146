import { RequestError } from '../api/errors';
import { LIMITS } from '../api/limits.generated';

const MEGABYTE = 1024 * 1024;

export const JPEG_QUALITY = 0.8;
export const MAX_VIDEO_MEGABYTES = LIMITS.videoBytes / MEGABYTE;

export interface Size {
  width: number;
  height: number;
}

/** Scales `size` down until its long side is at most `maxLongSide`. */
export function getResizeTarget(size: Size, maxLongSide: number = LIMITS.photoLongSide): Size {
  const scale = Math.min(1, maxLongSide / Math.max(size.width, size.height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(size.width), height: scaleSide(size.height) };
}

/** Throws the error that the server would return for a photo of `byteCount`. */
export function checkPhotoLimits(byteCount: number): void {
  if (byteCount > LIMITS.photoBytes) {
    throw new RequestError('photo_too_large', { maxMegabytes: LIMITS.photoBytes / MEGABYTE });
  }
}

/** Throws the error that the server would return. `durationSec` is null when it is unknown. */
export function checkVideoLimits(byteCount: number, durationSec: number | null): void {
  if (Math.round(durationSec ?? 0) > LIMITS.videoSeconds) {
    throw new RequestError('video_too_long', { maxSeconds: LIMITS.videoSeconds });
  }
  if (byteCount > LIMITS.videoBytes) {
    throw new RequestError('video_too_large', { maxMegabytes: MAX_VIDEO_MEGABYTES });
  }
}
