import { selectRejection, setRejection } from '@engawa/core/media/attachmentsSlice';
import { describeRejection } from '@engawa/core/media/mediaText';
import { useAppDispatch, useAppSelector } from '@engawa/core/store/hooks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { IconButton } from '@/components/ui/IconButton';
import { playHaptic } from '@/utils/haptics';

/** Explains why a chosen file was not added to the draft. */
export function AttachmentAlert({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rejection = useAppSelector((state) => selectRejection(state, groupId));

  useEffect(() => {
    if (rejection) {
      playHaptic('error');
    }
  }, [rejection]);

  if (!rejection) {
    return null;
  }
  const { isVideo, ...text } = describeRejection(t, rejection);

  return (
    <View className="mx-3 mb-2">
      <InlineAlert {...text} icon={isVideo ? 'videocam-off' : 'error'} className="pr-10" />
      <IconButton
        icon="close"
        iconSize={20}
        color="errorForeground"
        label={t('common.close')}
        className="absolute right-0 top-0"
        onPress={() => dispatch(setRejection({ groupId, rejection: null }))}
      />
    </View>
  );
}
