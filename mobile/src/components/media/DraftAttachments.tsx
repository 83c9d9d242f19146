import { useDraftAttachments } from '@engawa/core/media/useDraftAttachments';
import { ScrollView, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';

import { AttachButton } from './AttachButton';
import { LocalThumbnail } from './LocalThumbnail';

export function DraftAttachments({ groupId }: { groupId: string }) {
  const draft = useDraftAttachments(groupId);
  if (draft.isEmpty) {
    return null;
  }

  return (
    <View className="flex-row items-end gap-2 pr-4 pt-2">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 pl-4"
      >
        {draft.thumbnails.map(({ media, removeLabel, removeFile }) => (
          <View key={media.fileId} className="h-16 w-16 overflow-hidden rounded-field">
            <LocalThumbnail media={media} />
            <AppPressable
              aria-label={removeLabel}
              className="absolute right-0 top-0 h-11 w-11 items-end p-1"
              onPress={removeFile}
            >
              <View className="rounded-full bg-mediaOverlay p-1">
                <Icon name="close" size={14} color="textOnFill" />
              </View>
            </AppPressable>
          </View>
        ))}
        {Array.from({ length: draft.preparingCount }, (_, index) => (
          <View
            key={index}
            className="h-16 w-16 items-center justify-center rounded-field bg-neutralContainer"
          >
            <Spinner color="textMuted" />
          </View>
        ))}
        {!draft.isFull && <AttachButton isTile groupId={groupId} />}
      </ScrollView>
      <AppText aria-label={draft.counterLabel} variant="bodySmall" color="textMuted">
        {draft.counterText}
      </AppText>
    </View>
  );
}
