import { checkVideoLimits, getResizeTarget } from '@engawa/core/media/limits';

import { encodeJpeg, type PreparedFile, PREVIEW_LONG_SIDE } from './preparedFile';

const DECODE_TIMEOUT_MS = 5000;
const PREVIEW_TIME_SECONDS = 0.1;

export const VIDEO_TYPES = ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm'];

/** Resolves to false after an error or the timeout. */
function waitForEvent(video: HTMLVideoElement, type: 'loadedmetadata' | 'seeked') {
  return new Promise<boolean>((resolve) => {
    video.addEventListener(type, () => resolve(true));
    video.addEventListener('error', () => resolve(false));
    setTimeout(() => resolve(false), DECODE_TIMEOUT_MS);
  });
}

async function capturePreview(video: HTMLVideoElement): Promise<Blob | null> {
  const size = { width: video.videoWidth, height: video.videoHeight };
  if (size.width === 0) return null;
  video.currentTime = PREVIEW_TIME_SECONDS;
  const hasFrame = await waitForEvent(video, 'seeked');
  return hasFrame ? encodeJpeg(video, getResizeTarget(size, PREVIEW_LONG_SIDE)) : null;
}

/** A video whose codec the browser lacks has no preview, and the server checks its duration. */
export async function prepareVideo(file: File): Promise<PreparedFile> {
  const video = document.createElement('video');
  video.muted = true;
  video.preload = 'auto';
  video.src = URL.createObjectURL(file);
  try {
    await waitForEvent(video, 'loadedmetadata');
    // A WebM that a browser recorded reports an infinite duration.
    const durationSec = Number.isFinite(video.duration) ? video.duration : null;
    checkVideoLimits(file.size, durationSec);
    const size = { width: video.videoWidth, height: video.videoHeight };
    const preview = await capturePreview(video);
    return { kind: 'video', ...size, durationSec, content: file, preview };
  } finally {
    URL.revokeObjectURL(video.src);
    // Loading without a source releases the decoder.
    video.removeAttribute('src');
    video.load();
  }
}
