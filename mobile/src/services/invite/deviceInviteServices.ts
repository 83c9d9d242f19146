import { A4_SIZE } from '@engawa/core/invites/poster';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { sharing } from '../sharing';
import type { InviteServices } from './types';

async function createPdf(html: string): Promise<string> {
  // Without `textZoom`, Android applies the system's text size to the page.
  const { uri } = await printToFileAsync({ html, ...A4_SIZE, textZoom: 100 });
  return uri;
}

/** iOS rejects when its print dialog is dismissed. */
function isDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

/** Prints a PDF, which the system scales to any paper size. HTML would flow onto a second page. */
async function printDocument(html: string): Promise<void> {
  try {
    await printAsync({ uri: await createPdf(html) });
  } catch (error) {
    if (!isDismissal(error)) {
      throw error;
    }
  }
}

async function sharePdf(html: string, fileName: string): Promise<void> {
  const namedFile = new File(Paths.cache, fileName);
  await new File(await createPdf(html)).move(namedFile, { overwrite: true });
  await sharing.shareFile({ uri: namedFile.uri, mimeType: 'application/pdf' });
}

export const deviceInviteServices: InviteServices = { printing: { printDocument, sharePdf } };
