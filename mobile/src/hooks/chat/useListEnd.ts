import type { ChatRow } from '@engawa/core/chat/rows';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';

/** The list counts as scrolled to its end within this fraction of its height. */
export const END_THRESHOLD = 0.2;

/** Keeps a list that is at its end there while the keyboard or the input bar shrinks it. */
export function useListEnd(listRef: RefObject<FlashListRef<ChatRow> | null>) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const listHeight = useRef(0);

  function updateIsAtEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const { height } = layoutMeasurement;
    // Until `handleLayout` has run, the distance is due to the resize and not to the user.
    const isShrinking = Math.round(height) < Math.round(listHeight.current);
    if (!isShrinking) {
      setIsAtEnd(contentSize.height - contentOffset.y - height <= height * END_THRESHOLD);
    }
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (isAtEnd && layout.height < listHeight.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
    listHeight.current = layout.height;
  }

  return { isAtEnd, updateIsAtEnd, handleLayout };
}
