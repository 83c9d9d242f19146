import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertDialogProps } from '@/components/modals/AlertDialog';

interface DiscardPrompt {
  dialogProps: AlertDialogProps;
  /** Call after saving and before navigating away, so that no prompt appears. */
  skipPrompt: () => void;
}

/** Asks for confirmation before the screen is removed while `hasChanges` is true. */
export function useDiscardPrompt(hasChanges: boolean): DiscardPrompt {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isPromptSkipped = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isPromptSkipped.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    skipPrompt: () => {
      isPromptSkipped.current = true;
    },
    dialogProps: {
      isOpen: blockedAction !== null,
      isDestructive: true,
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
      onConfirm: discardChanges,
      onClose: () => setBlockedAction(null),
    },
  };
}
