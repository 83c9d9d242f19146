import type { InviteServices } from '@/services/invite/types';

/** Opens the document in a new tab, from which the browser can print it or save it as a PDF. */
function openDocument(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  return Promise.resolve();
}

export const previewInviteServices: InviteServices = {
  printing: { printDocument: openDocument, sharePdf: openDocument },
};
