import type { SyntheticEvent } from 'react';

/** Returns the event's target or its nearest ancestor that matches `selector`. */
export function findClosestTarget(
  { target }: SyntheticEvent,
  selector: string,
): HTMLElement | null {
  return target instanceof Element ? target.closest(selector) : null;
}
