import { useRef, useState, type PointerEvent, type TouchEvent } from 'react';

import { findClosestTarget } from '@/utils/eventTargets';

const LONG_PRESS_MS = 300;
const MOVE_TOLERANCE_PX = 10;
const SWIPE_THRESHOLD_PX = 56;
const MAX_SWIPE_PX = 72;

interface TouchGestureOptions {
  /** 1 is to the right, -1 to the left, and 0 disables the swipe. */
  swipeDirection: number;
  onSwipe: () => void;
  onLongPress: (element: Element) => void;
}

interface Gesture {
  startX: number;
  startY: number;
  timer: ReturnType<typeof setTimeout>;
  isLongPress: boolean;
}

/** The element needs `touch-action: pan-y`, with which a vertical scroll cancels the gesture. */
export function useTouchGestures({ swipeDirection, onSwipe, onLongPress }: TouchGestureOptions) {
  const gestureRef = useRef<Gesture>(null);
  const [swipeDistance, setSwipeDistance] = useState(0);

  function resetGesture() {
    clearTimeout(gestureRef.current?.timer);
    gestureRef.current = null;
    setSwipeDistance(0);
  }

  function startGesture(event: PointerEvent) {
    resetGesture();
    if (event.pointerType !== 'touch' || !event.isPrimary || findClosestTarget(event, 'dialog'))
      return;
    const element = event.currentTarget;
    const gesture: Gesture = {
      startX: event.clientX,
      startY: event.clientY,
      isLongPress: false,
      timer: setTimeout(() => {
        gesture.isLongPress = true;
        onLongPress(element);
      }, LONG_PRESS_MS),
    };
    gestureRef.current = gesture;
  }

  function updateGesture({ clientX, clientY }: PointerEvent) {
    const gesture = gestureRef.current;
    if (!gesture || gesture.isLongPress) return;
    const deltaX = clientX - gesture.startX;
    if (Math.hypot(deltaX, clientY - gesture.startY) > MOVE_TOLERANCE_PX) {
      clearTimeout(gesture.timer);
      setSwipeDistance(Math.min(Math.max(deltaX * swipeDirection, 0), MAX_SWIPE_PX));
    }
  }

  function finishGesture(event: TouchEvent) {
    const gesture = gestureRef.current;
    resetGesture();
    if (!gesture) return;
    const deltaX = event.changedTouches.item(0).clientX - gesture.startX;
    if (gesture.isLongPress) {
      // The browser would otherwise click whatever has opened under the finger.
      event.preventDefault();
    } else if (deltaX * swipeDirection >= SWIPE_THRESHOLD_PX) {
      onSwipe();
    }
  }

  return {
    swipeOffset: swipeDistance * swipeDirection,
    swipeProgress: Math.min(swipeDistance / SWIPE_THRESHOLD_PX, 1),
    touchHandlers: {
      onPointerDown: startGesture,
      onPointerMove: updateGesture,
      onPointerCancel: resetGesture,
      onTouchEnd: finishGesture,
    },
  };
}
