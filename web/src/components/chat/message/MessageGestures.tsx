import type { MessageRow } from '@engawa/core/chat/rows';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { MdReply } from 'react-icons/md';

import { useMessageActions } from '@/hooks/chat/useMessageActions';
import { useTouchGestures } from '@/hooks/chat/useTouchGestures';

import { getContentBounds } from './MessageFrame';

/** On a touch screen, a long press opens the menu and a swipe towards the centre replies. */
export function MessageGestures({ row, children }: { row: MessageRow; children: ReactNode }) {
  const { openMenu, startReply, isReadOnly } = useMessageActions();
  const { message, isOwn } = row;
  const centerDirection = isOwn ? -1 : 1;
  const { swipeOffset, swipeProgress, touchHandlers } = useTouchGestures({
    swipeDirection: isReadOnly || message.deletedAt ? 0 : centerDirection,
    onSwipe: () => startReply(message),
    onLongPress: (element) =>
      openMenu({ row, anchor: getContentBounds(element), variant: 'longPress' }),
  });

  return (
    <div className="message-gestures relative" {...touchHandlers}>
      {swipeProgress > 0 && (
        <MdReply
          aria-hidden
          size={32}
          className={clsx(
            'absolute inset-y-0 my-auto rounded-full bg-primaryContainer p-1.5 text-primaryForeground',
            isOwn && 'end-0',
          )}
          style={{ opacity: swipeProgress, scale: 0.6 + 0.4 * swipeProgress }}
        />
      )}
      <div
        className={clsx('flex gap-2', swipeProgress === 0 && 'transition-transform ease-out')}
        style={swipeProgress > 0 ? { transform: `translateX(${swipeOffset}px)` } : undefined}
      >
        {children}
      </div>
    </div>
  );
}
