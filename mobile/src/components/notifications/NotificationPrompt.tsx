import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateMessage } from '@/components/feedback/StateMessage';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppButton } from '@/components/ui/AppButton';
import { useServices } from '@/services/ServicesContext';

// Android reports `denied` before the first request too, so the status cannot replace this flag.
const PROMPTED_KEY = 'engawa:hasPromptedForNotifications';

interface NotificationPromptProps {
  /** The group whose chat is on screen. */
  groupId: string;
  onAccept: () => unknown;
}

/** Explains notifications once per installation, in the first chat that has another member. */
export function NotificationPrompt({ groupId, onAccept }: NotificationPromptProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const hasOtherMembers = useAppSelector(
    (state) => (selectGroup(state, groupId)?.memberCount ?? 0) > 1,
  );
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (hasOtherMembers) {
      AsyncStorage.getItem(PROMPTED_KEY)
        .then((flag) => setIsOpen(flag === null))
        .catch(crashReporter.reportError);
    }
  }, [crashReporter, hasOtherMembers]);

  function closePrompt() {
    setIsOpen(false);
    AsyncStorage.setItem(PROMPTED_KEY, 'true').catch(crashReporter.reportError);
  }

  function acceptPrompt() {
    closePrompt();
    onAccept();
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={closePrompt}>
      <StateMessage
        icon="notifications-active"
        title={t('notifications.prompt.title')}
        message={t('notifications.prompt.message')}
      />
      <View className="mt-6 gap-1">
        <AppButton label={t('notifications.prompt.allow')} onPress={acceptPrompt} />
        <AppButton variant="text" label={t('permissions.notNow')} onPress={closePrompt} />
      </View>
    </ModalSheet>
  );
}
