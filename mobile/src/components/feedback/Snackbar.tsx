import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SnackbarContent } from '@/hooks/useSnackbar';

interface SnackbarProps extends SnackbarContent {
  onDismiss: () => void;
}

export function Snackbar({ message, icon = 'check-circle', action, onDismiss }: SnackbarProps) {
  useAnnouncement(message);

  return (
    <FadeInView>
      <View className="mx-4 mb-2 min-h-12 flex-row items-center gap-2.5 rounded-field bg-inverseContainer px-4">
        <Icon name={icon} size={20} color="textOnFill" />
        <AppText variant="bodyMedium" color="textOnFill" className="flex-1 py-3">
          {message}
        </AppText>
        {action && (
          <AppPressable
            className="-mr-4 min-h-12 justify-center px-4"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <AppText variant="bodyMedium" weight="semibold" color="textOnFill">
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </FadeInView>
  );
}
