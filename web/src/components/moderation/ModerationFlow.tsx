import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { lazy } from 'react';

import { LazyBoundary } from '@/components/ui/LazyBoundary';

const BlockDialog = lazy(() => import('./BlockDialog'));
const ReportDialog = lazy(() => import('./ReportDialog'));

interface ModerationFlowProps {
  request: ModerationRequest | null;
  /** Called when the request is completed or cancelled. It must set `request` to null. */
  onClose: () => void;
}

/** Shows the report form or the block confirmation. A guest has no other moderation action. */
export function ModerationFlow({ request, onClose }: ModerationFlowProps) {
  if (!request) return null;
  return (
    <LazyBoundary onClose={onClose}>
      {request.action === 'report' && <ReportDialog request={request} onClose={onClose} />}
      {request.action === 'block' && <BlockDialog profile={request.profile} onClose={onClose} />}
    </LazyBoundary>
  );
}
