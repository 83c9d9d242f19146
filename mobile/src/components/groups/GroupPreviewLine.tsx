import type { GroupPreview } from '@engawa/core/groups/preview';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

const ATTACHMENT_ICONS = { photo: 'image', video: 'videocam' } as const;

export function GroupPreviewLine({ preview }: { preview: GroupPreview }) {
  const { kind, prefix, attachmentKind, text } = preview;
  const isUnsent = kind === 'draft' || kind === 'failed';

  return (
    <View className="flex-1 flex-row items-center gap-1">
      {prefix ? (
        <AppText
          variant="bodyMedium"
          color={isUnsent ? 'errorForeground' : 'textPrimary'}
          numberOfLines={1}
          className="max-w-[50%]"
        >
          {prefix}
        </AppText>
      ) : null}
      {attachmentKind && <Icon name={ATTACHMENT_ICONS[attachmentKind]} size={16} />}
      <AppText
        variant="bodyMedium"
        color={kind === 'setup' ? 'primaryForeground' : 'textMuted'}
        weight={kind === 'setup' ? 'medium' : 'regular'}
        numberOfLines={1}
        className="flex-1"
      >
        {text}
      </AppText>
    </View>
  );
}
