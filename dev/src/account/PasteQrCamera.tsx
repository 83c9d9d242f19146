import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QrCameraProps } from '@/services/account/types';

/** Reports text that is pasted into the page as a scanned code. */
export function PasteQrCamera({ onScan }: QrCameraProps) {
  useEffect(() => {
    const handlePaste = (event: ClipboardEvent) =>
      onScan(event.clipboardData?.getData('text/plain') ?? '');
    document.addEventListener('paste', handlePaste);
    return () => document.removeEventListener('paste', handlePaste);
  }, [onScan]);

  return <View style={[StyleSheet.absoluteFill, { backgroundColor: '#8A8172' }]} />;
}
