import { type MediaViewerOptions, useMediaViewer } from '@engawa/core/media/useMediaViewer';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

import { ViewerCarousel } from './ViewerCarousel';
import { ViewerHeader } from './ViewerHeader';
import { ViewerThumbnails } from './ViewerThumbnails';

const INDEX_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export default function MediaViewer({
  onClose,
  ...options
}: MediaViewerOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const viewer = useMediaViewer(options);

  // The carousel consumes the arrow keys only while it contains the focus.
  const handleKeyDown = useEffectEvent(({ key }: KeyboardEvent) => {
    const nextIndex = viewer.index + (INDEX_STEPS[key] ?? 0);
    if (nextIndex in viewer.items) viewer.setIndex(nextIndex);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);

  return (
    <Dialog
      aria-label={t('media.viewer.title')}
      className="h-dvh max-h-none w-full max-w-none bg-mediaBackground [--dialog-distance:0] [--primaryForeground:var(--textOnFill)]"
      onClose={onClose}
    >
      <div className="flex size-full flex-col text-textOnFill">
        <ViewerHeader viewer={viewer} />
        <div className="min-h-0 flex-1">
          <ViewerCarousel viewer={viewer} />
        </div>
        {viewer.items.length > 1 && <ViewerThumbnails viewer={viewer} />}
      </div>
    </Dialog>
  );
}
