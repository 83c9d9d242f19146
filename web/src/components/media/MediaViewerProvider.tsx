import type { MediaViewerOptions } from '@engawa/core/media/useMediaViewer';
import { lazy, Suspense, useState, type ReactNode } from 'react';

import { MediaViewerContext } from './MediaViewerContext';

const MediaViewer = lazy(async () => ({
  default: (await import('./viewer/MediaViewer')).MediaViewer,
}));

/** Hosts the viewer outside `children`, where a virtualized list can unmount the clicked row. */
export function MediaViewerProvider({
  groupId,
  children,
}: {
  groupId: string;
  children: ReactNode;
}) {
  const [selection, setSelection] = useState<Omit<MediaViewerOptions, 'groupId'> | null>(null);

  return (
    <MediaViewerContext value={setSelection}>
      {children}
      <Suspense>
        {selection && (
          <MediaViewer groupId={groupId} {...selection} onClose={() => setSelection(null)} />
        )}
      </Suspense>
    </MediaViewerContext>
  );
}
