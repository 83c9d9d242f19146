import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ComposerStripProps {
  icon: IconName;
  title: string;
  text: string;
  cancelLabel: string;
  onCancel: () => void;
}

/** Shows the message that is being replied to or edited. */
export function ComposerStrip({ icon, title, text, cancelLabel, onCancel }: ComposerStripProps) {
  useAnnouncement(title);

  return (
    <View className="min-h-[50px] flex-row items-center gap-3 pl-3.5 pr-2.5 pt-1.5">
      <Icon name={icon} color="primaryForeground" />
      <View accessible className="flex-1">
        <AppText variant="labelMedium" color="primaryForeground" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="bodyMedium" color="textMuted" numberOfLines={1}>
          {text}
        </AppText>
      </View>
      <IconButton icon="close" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}
