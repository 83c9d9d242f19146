import { A4_SIZE } from '@engawa/core/invites/poster';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { prepareExportFile } from '../exportFiles';
import { sharing } from '../sharing';
import type { InviteServices } from './types';

const PRINT_FILE_NAME = 'poster.pdf';

async function createPdf(html: string, fileName: string): Promise<string> {
  // Without `textZoom`, Android applies the system's text size to the page.
  const { uri } = await printToFileAsync({ html, ...A4_SIZE, textZoom: 100 });
  const destination = prepareExportFile(fileName);
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}

/** iOS rejects when its print dialog is dismissed. */
function isDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

/** Prints a PDF, which the system scales to any paper size. HTML would flow onto a second page. */
async function printDocument(html: string): Promise<void> {
  try {
    await printAsync({ uri: await createPdf(html, PRINT_FILE_NAME) });
  } catch (error) {
    if (!isDismissal(error)) {
      throw error;
    }
  }
}

async function sharePdf(html: string, fileName: string): Promise<void> {
  await sharing.shareFile({ uri: await createPdf(html, fileName), mimeType: 'application/pdf' });
}

export const deviceInviteServices: InviteServices = { printing: { printDocument, sharePdf } };
