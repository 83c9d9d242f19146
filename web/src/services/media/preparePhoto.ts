import { RequestError } from '@engawa/core/api/errors';
import { checkPhotoLimits, getResizeTarget } from '@engawa/core/media/limits';

import { encodeJpeg, type PreparedFile, PREVIEW_LONG_SIDE } from './preparedFile';

const DECODABLE_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp)$/;
const HEIF_SIGNATURE_PATTERN = /^ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])$/;

async function decodeImage(file: File): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  return image;
}

/** Reads the signature, because Windows gives a HEIC file no MIME type. */
async function isHeifFile(file: File): Promise<boolean> {
  return HEIF_SIGNATURE_PATTERN.test(await file.slice(4, 12).text());
}

/** A HEIC or AVIF file that the browser cannot decode stays unchanged, for the server to convert. */
export async function preparePhoto(file: File): Promise<PreparedFile> {
  const image = await decodeImage(file).catch(() => null);
  if (image) {
    const size = getResizeTarget({ width: image.naturalWidth, height: image.naturalHeight });
    const content = await encodeJpeg(image, size);
    const preview = await encodeJpeg(image, getResizeTarget(size, PREVIEW_LONG_SIDE));
    return { kind: 'photo', ...size, durationSec: null, content, preview };
  }
  if (await isHeifFile(file)) {
    checkPhotoLimits(file.size);
    return { kind: 'photo', width: 0, height: 0, durationSec: null, content: file, preview: null };
  }
  throw new RequestError(
    DECODABLE_TYPE_PATTERN.test(file.type) ? 'media_corrupt' : 'media_unsupported',
  );
}
