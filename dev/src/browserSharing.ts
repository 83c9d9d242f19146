import type { Sharing } from '@/services/types';

/** Copies shared text to the clipboard and downloads a shared file. */
export const browserSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  shareFile: ({ uri }) => {
    const link = document.createElement('a');
    link.href = uri;
    link.download = '';
    link.click();
    return Promise.resolve();
  },
  // Downloads belong to the browser, so the preview has no copy to delete.
  deleteExportFiles: () => {},
};
