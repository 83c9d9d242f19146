import { getResizeTarget, JPEG_QUALITY } from '@engawa/core/media/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

const ALPHA_TYPE_PATTERN = /^image\/(png|gif|webp|avif)$/;

/**
 * Writes the resized photo to the cache directory. A format that can be transparent becomes a PNG,
 * which the server flattens onto white: Android's JPEG encoder would flatten it onto black.
 */
export async function resizePhoto({ uri, mimeType = '' }: ImagePickerAsset) {
  const format = ALPHA_TYPE_PATTERN.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    // The picker's size can be 0, so the size comes from the decoded, upright image.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context.resize(getResizeTarget(original)).renderAsync();
    nativeObjects.push(resized);
    const result = await resized.saveAsync({ format, compress: JPEG_QUALITY });
    return {
      uri: result.uri,
      width: result.width,
      height: result.height,
      mimeType: `image/${format}`,
    };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
