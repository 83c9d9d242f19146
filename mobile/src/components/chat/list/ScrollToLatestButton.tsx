import { getUnreadLabel } from '@engawa/core/chat/unreadLabel';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/ui/AppButton';
import { FadeInView } from '@/components/ui/FadeInView';
import { IconButton } from '@/components/ui/IconButton';

const POSITION_STYLE = { position: 'absolute', right: 12, bottom: 12 } as const;

interface ScrollToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function ScrollToLatestButton({ unreadCount, onPress }: ScrollToLatestButtonProps) {
  const { t } = useTranslation();

  return (
    <FadeInView style={POSITION_STYLE}>
      {unreadCount > 0 ? (
        <AppButton
          isCompact
          icon="keyboard-arrow-down"
          label={getUnreadLabel(t, unreadCount)}
          accessibilityHint={t('chat.list.scrollToLatest')}
          onPress={onPress}
        />
      ) : (
        <IconButton
          icon="keyboard-arrow-down"
          label={t('chat.list.scrollToLatest')}
          size={40}
          color="textPrimary"
          background="backgroundElevated"
          className="border border-controlOutline"
          onPress={onPress}
        />
      )}
    </FadeInView>
  );
}
