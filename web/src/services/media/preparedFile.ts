import { RequestError } from '@engawa/core/api/errors';
import { JPEG_QUALITY, type Size } from '@engawa/core/media/limits';
import type { LocalMedia } from '@engawa/core/media/localMedia';

export interface PreparedFile extends Omit<LocalMedia, 'fileId' | 'mimeType'> {
  content: Blob;
  preview: Blob | null;
}

export const PREVIEW_LONG_SIDE = 720;

/** Draws `image` on white at `size`. */
export async function encodeJpeg(image: CanvasImageSource, size: Size): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new RequestError('media_corrupt');
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  const blob = await new Promise<Blob | null>((resolve) => {
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY);
  });
  if (!blob) throw new RequestError('media_corrupt');
  return blob;
}
