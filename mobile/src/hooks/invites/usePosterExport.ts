import type { Poster } from '@engawa/core/invites/poster';
import { useState } from 'react';

import { renderPosterHtml } from '@/components/invites/posterHtml';
import { useServices } from '@/services/ServicesContext';
import { playHaptic } from '@/utils/haptics';

const PDF_FILE_NAME = 'engawa-invite.pdf';

type ExportMethod = 'print' | 'share';

export function usePosterExport(poster: Poster) {
  const { printing, crashReporter } = useServices();
  const [pendingMethod, setPendingMethod] = useState<ExportMethod | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function exportPoster(method: ExportMethod) {
    setPendingMethod(method);
    setHasFailed(false);
    try {
      const html = await renderPosterHtml(poster);
      await (method === 'print'
        ? printing.printDocument(html)
        : printing.sharePdf(html, PDF_FILE_NAME));
    } catch (error) {
      crashReporter.reportError(error);
      playHaptic('error');
      setHasFailed(true);
    }
    setPendingMethod(null);
  }

  return { pendingMethod, hasFailed, exportPoster };
}
