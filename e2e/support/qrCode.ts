import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the text of the QR code in the rendered pixels of `target`. */
export async function decodeQrCode(target: Page | Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(
    await target.screenshot({ animations: 'disabled' }),
  );
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error(`the ${width}x${height} screenshot contains no decodable QR code`);
  return code.data;
}
