import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionSheetProps } from '@/components/modals/PermissionSheet';
import { useServices } from '@/services/ServicesContext';
import type { PermissionKind, PermissionStatus } from '@/services/types';

interface PermissionState {
  /** Null until the first check completes. Checked again on each return to the foreground. */
  status: PermissionStatus | null;
  /** Resolves to whether access is granted. A denial opens the sheet. */
  requestPermission: () => Promise<boolean>;
  sheetProps: PermissionSheetProps;
}

export function usePermission(kind: PermissionKind): PermissionState {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    const checkStatus = () => void permissions.getStatus(kind).then(setStatus);
    checkStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        checkStatus();
      }
    });
    return () => subscription.remove();
  }, [kind, permissions]);

  const requestPermission = useCallback(async () => {
    const nextStatus = await permissions.requestAccess(kind);
    const isGranted = nextStatus === 'granted';
    setStatus(nextStatus);
    setIsSheetOpen(!isGranted);
    return isGranted;
  }, [kind, permissions]);

  return {
    status,
    requestPermission,
    sheetProps: {
      kind,
      isOpen: isSheetOpen && status !== 'granted',
      onClose: () => setIsSheetOpen(false),
    },
  };
}
