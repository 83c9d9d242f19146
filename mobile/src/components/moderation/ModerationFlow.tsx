import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { useMemo } from 'react';

import { usePresence } from '@/hooks/usePresence';

import { ModerationDialog } from './ModerationDialog';
import { ReportSheet } from './ReportSheet';

interface ModerationFlowProps {
  request: ModerationRequest | null;
  /** Called when the request is completed or cancelled. It must set `request` to null. */
  onClose: () => void;
}

/** Shows the report form or the confirmation of `request`, and sends it. */
export function ModerationFlow({ request, onClose }: ModerationFlowProps) {
  const isOpen = request !== null;
  const presence = useMemo(() => ({ isOpen, request }), [isOpen, request]);
  const visibleRequest = usePresence(presence)?.request;
  if (!visibleRequest) {
    return null;
  }
  const { action, profile, message } = visibleRequest;
  const key = [action, profile.id, message?.id].join();

  return action === 'report' ? (
    <ReportSheet key={key} isOpen={isOpen} request={visibleRequest} onClose={onClose} />
  ) : (
    <ModerationDialog
      key={key}
      isOpen={isOpen}
      action={action}
      profile={profile}
      onClose={onClose}
    />
  );
}
