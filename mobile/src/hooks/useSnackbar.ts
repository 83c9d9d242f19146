import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback } from 'react';

import type { IconName } from '@/components/ui/Icon';

import { useRequiredContext } from './useRequiredContext';

export interface SnackbarContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export interface SnackbarControls {
  /** Replaces the visible snackbar, if there is one. */
  showSnackbar: (content: SnackbarContent) => void;
  addOffset: (height: number) => void;
}

export const SnackbarContext = createContext<SnackbarControls | null>(null);

export function useSnackbar(): SnackbarControls {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

/** Keeps snackbars above a bottom bar of `height` (without the inset) while its screen is focused. */
export function useSnackbarOffset(height: number): void {
  const { addOffset } = useSnackbar();

  useFocusEffect(
    useCallback(() => {
      addOffset(height);
      return () => addOffset(-height);
    }, [addOffset, height]),
  );
}
