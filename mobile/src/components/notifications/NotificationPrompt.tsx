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

/** Resolves to true once per installation. */
async function claimFirstPrompt(): Promise<boolean> {
  const hasPrompted = (await AsyncStorage.getItem(PROMPTED_KEY)) !== null;
  await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  return !hasPrompted;
}

interface NotificationPromptProps {
  /** The group whose chat is on screen. */
  groupId: string;
  onAccept: () => unknown;
}

/** Explains notifications in the first chat that has someone else to hear from. */
export function NotificationPrompt({ groupId, onAccept }: NotificationPromptProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const hasOtherMembers = useAppSelector(
    (state) => (selectGroup(state, groupId)?.memberCount ?? 0) > 1,
  );
  const [isOpen, setIsOpen] = useState(false);
  const closePrompt = () => setIsOpen(false);

  useEffect(() => {
    if (hasOtherMembers) {
      claimFirstPrompt().then(setIsOpen, crashReporter.reportError);
    }
  }, [crashReporter, hasOtherMembers]);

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
