import clsx from 'clsx';
import type { MouseEventHandler, ReactNode } from 'react';

/** Returns the bounds of the attachments and bubble inside `row`. */
export function getContentBounds(row: Element): DOMRect {
  return (row.querySelector('[data-message-content]') ?? row).getBoundingClientRect();
}

interface MessageFrameProps {
  isOwn: boolean;
  /** Shown beside the content, towards the centre. */
  status: ReactNode;
  onContextMenu?: MouseEventHandler;
  /** The attachments and the bubble. */
  children: ReactNode;
}

export function MessageFrame({ isOwn, status, onContextMenu, children }: MessageFrameProps) {
  return (
    <div className={clsx('relative flex items-end gap-1.5', isOwn && 'flex-row-reverse')}>
      <div
        data-message-content
        className={clsx(
          'message-content flex min-w-0 flex-col gap-[3px]',
          isOwn ? 'items-end' : 'items-start',
        )}
        onContextMenu={onContextMenu}
      >
        {children}
      </div>
      {status}
    </div>
  );
}
