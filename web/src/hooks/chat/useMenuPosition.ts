import { autoUpdate, flip, offset, shift, useFloating } from '@floating-ui/react';
import { useLayoutEffect, useState } from 'react';

import type { MenuRequest } from './useMessageActions';

const GAP_PX = 8;
const REACTION_BAR_HEIGHT_PX = 56;

/** Positions a message's menu inside the window. After a long press it surrounds the message. */
export function useMenuPosition({ row, anchor, variant }: MenuRequest) {
  const placementMiddleware =
    variant === 'longPress'
      ? [offset(-anchor.height - REACTION_BAR_HEIGHT_PX - GAP_PX)]
      : [offset(GAP_PX), flip({ crossAxis: false, flipAlignment: false })];
  const [floating, setFloating] = useState<HTMLElement | null>(null);
  const { refs, floatingStyles } = useFloating({
    elements: { floating },
    placement: row.isOwn ? 'bottom-end' : 'bottom-start',
    transform: false,
    middleware: [...placementMiddleware, shift({ crossAxis: true, padding: GAP_PX })],
    whileElementsMounted: autoUpdate,
  });

  useLayoutEffect(() => {
    refs.setPositionReference({ getBoundingClientRect: () => anchor });
  }, [anchor, refs]);

  return { setFloating, floatingStyles };
}
