import { useErrorText } from '@engawa/core/i18n/errorText';
import { useAvatar } from '@engawa/core/media/useAvatar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { SheetAction } from '@/components/modals/SheetAction';
import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import type { PickerSource } from '@/services/media/types';
import { useServices } from '@/services/ServicesContext';

import { PickerSourceSheet } from './PickerSourceSheet';

const SOURCES: PickerSource[] = ['library', 'photoCamera'];

/** Saves each change at once, independently of the form around it. */
export function AvatarPicker({ groupId, displayName }: { groupId: string; displayName: string }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { mediaFiles, mediaPicker } = useServices();
  const { profileId, avatarUrl, hasAvatar, isPending, failure, changeAvatar, removeAvatar } =
    useAvatar(groupId, mediaFiles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function pickPhoto(source: PickerSource) {
    const asset = await mediaPicker.pickAvatar(source);
    if (asset) {
      await changeAvatar(asset);
    }
  }

  function removePhoto() {
    setIsSheetOpen(false);
    void removeAvatar();
  }

  return (
    <View className="gap-4 self-stretch">
      <AppPressable
        aria-label={hasAvatar ? t('media.avatar.change') : t('media.avatar.add')}
        aria-busy={isPending}
        disabled={isPending}
        className="self-center"
        onPress={() => setIsSheetOpen(true)}
      >
        <ProfileAvatar profile={{ id: profileId, displayName, avatarUrl }} size={88} />
        {isPending && (
          <View className="absolute inset-0 items-center justify-center rounded-full bg-scrim">
            <Spinner size={28} color="textOnFill" />
          </View>
        )}
        <View className="absolute -bottom-1 -right-1.5 rounded-full bg-backgroundBase p-[3px]">
          <View className="rounded-full bg-primaryFill p-[7px]">
            <Icon name="photo-camera" size={18} color="textOnFill" />
          </View>
        </View>
      </AppPressable>
      {failure && (
        <InlineAlert
          title={t('media.avatar.failed')}
          message={getErrorText(failure.error)}
          action={failure.retryChange && { label: t('common.retry'), onPress: failure.retryChange }}
        />
      )}
      <PickerSourceSheet
        title={t('media.avatar.title')}
        sources={SOURCES}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={pickPhoto}
      >
        {hasAvatar && (
          <SheetAction
            isDestructive
            icon="delete-outline"
            title={t('media.avatar.remove')}
            onPress={removePhoto}
          />
        )}
      </PickerSourceSheet>
    </View>
  );
}
