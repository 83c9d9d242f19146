import { getAttachmentLabel } from '@engawa/core/media/mediaText';
import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';

function centerElement(element: HTMLElement | null): void {
  // The dialog opens after its children mount.
  requestAnimationFrame(() => element?.scrollIntoView({ inline: 'center', block: 'nearest' }));
}

export function ViewerThumbnails({ viewer }: { viewer: MediaViewerState }) {
  const { t } = useTranslation();

  return (
    <div className="flex shrink-0 overflow-x-auto [scrollbar-width:none]">
      <div className="mx-auto flex gap-2 p-4">
        {viewer.items.map((item, index) => (
          <button
            key={item.id}
            ref={index === viewer.index ? centerElement : undefined}
            type="button"
            aria-label={getAttachmentLabel(t, item, index, viewer.items.length)}
            aria-current={index === viewer.index}
            className={clsx(
              'pressable size-12 shrink-0 overflow-hidden rounded-quote bg-translucentControl',
              index === viewer.index ? 'ring-2 ring-textOnFill' : 'opacity-60 hover:opacity-100',
            )}
            onClick={() => viewer.setIndex(index)}
          >
            {item.status !== 'unavailable' && (
              <img
                src={item.thumbnailUrl}
                alt=""
                loading="lazy"
                draggable={false}
                className="size-full object-cover"
                onError={(event) => (event.currentTarget.hidden = true)}
              />
            )}
          </button>
        ))}
      </div>
    </div>
  );
}
