import 'yet-another-react-lightbox/styles.css';

import type { MediaItemData } from '@engawa/core/api/generated';
import { getAttachmentLabel } from '@engawa/core/media/mediaText';
import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Lightbox, { type Slide } from 'yet-another-react-lightbox';
import Inline from 'yet-another-react-lightbox/plugins/inline';
import Zoom from 'yet-another-react-lightbox/plugins/zoom';

import { ViewerSlide } from './ViewerSlide';

declare module 'yet-another-react-lightbox' {
  interface GenericSlide {
    item: MediaItemData;
  }
  interface SlideTypes {
    custom: GenericSlide & { type: 'custom'; alt: string };
  }
}

const PLUGINS = [Inline, Zoom];
const STYLES = {
  button: { padding: 4, filter: 'none' },
  icon: { width: 40, height: 40, padding: 8, borderRadius: 20, background: 'var(--mediaOverlay)' },
};

const renderNothing = () => null;

/** Swiping and zooming, by touch, mouse and keyboard. */
export function ViewerCarousel({ viewer }: { viewer: MediaViewerState }) {
  const { t } = useTranslation();
  const { items, getStatus } = viewer;
  const slides = useMemo(
    () =>
      items.map((item, index): Slide => {
        const alt = getAttachmentLabel(t, item, index, items.length);
        return item.kind === 'photo' && getStatus(item) === 'ready'
          ? { item, alt, src: item.url, width: item.width, height: item.height }
          : { item, alt, type: 'custom' };
      }),
    [getStatus, items, t],
  );

  return (
    <Lightbox
      plugins={PLUGINS}
      slides={slides}
      index={viewer.index}
      styles={STYLES}
      carousel={{
        finite: true,
        padding: 0,
        preload: 1,
        imageProps: ({ item }) => ({ onErrorCapture: () => viewer.recordFailure(item.id) }),
      }}
      controller={{ closeOnEscape: false, touchAction: 'none' }}
      zoom={{ maxZoomPixelRatio: 4, scrollToZoom: true }}
      on={{ view: ({ index }) => viewer.setIndex(index) }}
      render={{
        ...(items.length === 1 && { buttonPrev: renderNothing, buttonNext: renderNothing }),
        ...(slides[viewer.index]?.type === 'custom' && { buttonZoom: renderNothing }),
        slide: ({ slide }) =>
          slide.type === 'custom' ? (
            <ViewerSlide viewer={viewer} item={slide.item} label={slide.alt} />
          ) : undefined,
      }}
      labels={{
        Previous: t('media.viewer.previous'),
        Next: t('media.viewer.next'),
        Carousel: t('media.viewer.carousel'),
        Slide: t('media.viewer.slide'),
        'Zoom in': t('media.viewer.zoomIn'),
        'Zoom out': t('media.viewer.zoomOut'),
        'Photo gallery': t('media.list.title'),
        '{index} of {total}': '{index} / {total}',
      }}
    />
  );
}
