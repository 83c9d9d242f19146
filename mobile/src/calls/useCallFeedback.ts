import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playHaptic } from '@/utils/haptics';

import type { VisibleCall } from './CallController';
import { canCallAgain, isActivePhase } from './callState';

const RESULT_DURATION_MS = 3000;

/** Announces each phase, and dismisses a result that is minimized or offers no choice. */
export function useCallFeedback(call: VisibleCall | null): void {
  const { t } = useTranslation();
  const phase = call?.phase;
  useAnnouncement(phase && t(`calls.status.${phase}`));

  useEffect(() => {
    if (phase === 'connected') {
      playHaptic('light');
    } else if (phase === 'failed') {
      playHaptic('error');
    }
  }, [phase]);

  useEffect(() => {
    if (call && !isActivePhase(call.phase) && (call.isMinimized || !canCallAgain(call.phase))) {
      const timer = setTimeout(() => call.session.dismissResult(), RESULT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [call]);
}
