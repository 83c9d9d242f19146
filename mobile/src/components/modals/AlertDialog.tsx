import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePresence } from '@/hooks/usePresence';
import { useWideMargin } from '@/hooks/useScreenSize';
import { playHaptic } from '@/utils/haptics';

import { Overlay } from './Overlay';

const MAX_HEIGHT_RATIO = 0.8;
const CONTAINER_STYLE = {
  width: '100%',
  maxWidth: 420,
  alignSelf: 'center',
  borderRadius: 24,
} as const;

export interface AlertDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null omits the button, for a notice with a single answer. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** While true, the dialog cannot be dismissed. */
  isPending?: boolean;
  error?: string;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

function DialogContent({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isPending,
  error,
  onConfirm,
  onClose,
  children,
}: AlertDialogProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  useAnnouncement(title);

  useEffect(() => {
    if (isDestructive) {
      playHaptic('warning');
    }
  }, [isDestructive]);

  return (
    <View
      role="alertdialog"
      className="overflow-hidden rounded-sheet bg-backgroundElevated"
      style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
    >
      <ScrollView
        ref={scrollRef}
        testID="dialogText"
        persistentScrollbar
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="gap-2 px-6 pb-3 pt-6"
        onContentSizeChange={() => error && scrollRef.current?.scrollToEnd()}
      >
        <AppText role="heading" variant="headlineSmall">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
        {children}
        {error ? <InlineAlert message={error} className="mt-2" /> : null}
      </ScrollView>
      <View className="gap-2 px-6 pb-6 pt-3">
        <AppButton
          variant={isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          isPending={isPending}
          onPress={onConfirm}
        />
        {cancelLabel !== null && (
          <AppButton
            variant="neutral"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isPending}
            onPress={onClose}
          />
        )}
      </View>
    </View>
  );
}

export function AlertDialog(props: AlertDialogProps) {
  const { t } = useTranslation();
  const paddingHorizontal = useWideMargin();
  const openProps = usePresence(props);
  if (!openProps) {
    return null;
  }

  function dismissDialog() {
    if (!props.isPending) {
      props.onClose();
    }
  }

  return (
    <Overlay isOpen={props.isOpen} onClose={dismissDialog}>
      <FadeInView style={StyleSheet.absoluteFill}>
        <Modal
          visible={props.isOpen}
          overlayAccessibilityLabel={t('common.close')}
          style={{ paddingHorizontal }}
          contentContainerStyle={CONTAINER_STYLE}
          onDismiss={dismissDialog}
        >
          <DialogContent {...openProps} />
        </Modal>
      </FadeInView>
    </Overlay>
  );
}
