import type { MediaItemData } from '@engawa/core/api/generated';
import { createContext, use } from 'react';

type OpenViewer = (selection: { items: MediaItemData[]; initialIndex: number }) => void;

export const MediaViewerContext = createContext<OpenViewer | null>(null);

export function useOpenViewer(): OpenViewer {
  const openViewer = use(MediaViewerContext);
  if (!openViewer) throw new Error('useOpenViewer requires a MediaViewerProvider');
  return openViewer;
}
