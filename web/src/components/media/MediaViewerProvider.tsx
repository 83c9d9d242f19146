import type { MediaViewerOptions } from '@engawa/core/media/useMediaViewer';
import { lazy, useState, type ReactNode } from 'react';

import { LazyBoundary } from '@/components/ui/LazyBoundary';
import { MediaViewerContext } from '@/hooks/media/useOpenViewer';

const MediaViewer = lazy(() => import('./viewer/MediaViewer'));

/** Hosts the viewer outside `children`, where a virtualized list can unmount the clicked row. */
export function MediaViewerProvider({
  groupId,
  children,
}: {
  groupId: string;
  children: ReactNode;
}) {
  const [selection, setSelection] = useState<Omit<MediaViewerOptions, 'groupId'> | null>(null);
  const closeViewer = () => setSelection(null);

  return (
    <MediaViewerContext value={setSelection}>
      {children}
      {selection && (
        <LazyBoundary onClose={closeViewer}>
          <MediaViewer groupId={groupId} {...selection} onClose={closeViewer} />
        </LazyBoundary>
      )}
    </MediaViewerContext>
  );
}
