import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type SnackbarContent, SnackbarContext, type SnackbarControls } from '@/hooks/useSnackbar';

import { Snackbar } from './Snackbar';

const VISIBLE_DURATION_MS = 4000;

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const [offset, setOffset] = useState(0);
  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: setContent,
      addOffset: (height) => setOffset((currentOffset) => currentOffset + height),
    }),
    [],
  );

  useEffect(() => {
    if (!content) {
      return;
    }
    const timer = setTimeout(() => setContent(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <SnackbarContext value={controls}>
      {children}
      {content && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ position: 'absolute', left: 0, right: 0, bottom: insets.bottom + offset }}
        >
          <Snackbar {...content} onDismiss={() => setContent(null)} />
        </KeyboardStickyView>
      )}
    </SnackbarContext>
  );
}
