/**
 * A ref callback that keeps a fixed element within the visible area. iOS Safari ignores
 * `interactive-widget` and lays the on-screen keyboard over the page.
 */
export function fitToVisualViewport(element: HTMLDivElement): () => void {
  const viewport = window.visualViewport;
  const controller = new AbortController();
  const updateBounds = () => {
    // Pinch zoom also shrinks the visual viewport, and must not change the layout.
    const isUnzoomed = viewport && Math.abs(viewport.scale - 1) < 0.01;
    element.style.top = isUnzoomed ? `${viewport.offsetTop}px` : '';
    element.style.height = isUnzoomed ? `${viewport.height}px` : '';
  };
  viewport?.addEventListener('resize', updateBounds, { signal: controller.signal });
  viewport?.addEventListener('scroll', updateBounds, { signal: controller.signal });
  return () => controller.abort();
}
