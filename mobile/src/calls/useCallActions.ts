import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';

import { useCallContext } from './CallContext';
import type { CallSession } from './CallSession';
import type { CallTarget } from './callState';

/** The actions that need the microphone permission. A denial opens the permission sheet. */
export function useCallActions() {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { controller, microphonePermission } = useCallContext();

  async function startCall(target: CallTarget) {
    if (controller.hasActiveCall) {
      showSnackbar({ icon: 'phone-in-talk', message: t('errors.call_in_progress') });
    } else if (await microphonePermission.requestPermission()) {
      controller.startCall(target);
    }
  }

  async function answerCall(session: CallSession) {
    if (await microphonePermission.requestPermission()) {
      await session.answerCall();
    }
  }

  return { startCall, answerCall };
}
