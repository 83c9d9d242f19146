import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';
import { useServices } from '@/services/ServicesContext';

import { useCallContext } from './CallContext';
import type { CallSession } from './CallSession';
import type { CallTarget } from './callState';

/** The actions that need the microphone permission. A denial opens the permission sheet. */
export function useCallActions() {
  const { t } = useTranslation();
  const { callAudio, crashReporter } = useServices();
  const { showSnackbar } = useSnackbar();
  const { controller, microphonePermission } = useCallContext();

  /** Resolves to whether a call can start, for which only the microphone is required. */
  async function requestPermissions(): Promise<boolean> {
    const isGranted = await microphonePermission.requestPermission();
    if (isGranted) {
      await callAudio.requestHeadsetAccess().catch(crashReporter.reportError);
    }
    return isGranted;
  }

  async function startCall(target: CallTarget) {
    if (controller.hasActiveCall) {
      showSnackbar({ icon: 'phone-in-talk', message: t('errors.call_in_progress') });
    } else if (await requestPermissions()) {
      controller.startCall(target);
    }
  }

  async function answerCall(session: CallSession) {
    if (await requestPermissions()) {
      await session.answerCall();
    }
  }

  return { startCall, answerCall };
}
