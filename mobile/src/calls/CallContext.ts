import { createContext, useSyncExternalStore } from 'react';

import type { usePermission } from '@/hooks/usePermission';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { CallController, VisibleCall } from './CallController';

interface CallContextValue {
  controller: CallController;
  microphonePermission: ReturnType<typeof usePermission>;
}

export const CallContext = createContext<CallContextValue | null>(null);

export function useCallContext(): CallContextValue {
  return useRequiredContext(CallContext, 'CallContext');
}

export function useVisibleCall(): VisibleCall | null {
  const { controller } = useCallContext();
  return useSyncExternalStore(controller.subscribeToChanges, controller.getVisibleCall);
}
