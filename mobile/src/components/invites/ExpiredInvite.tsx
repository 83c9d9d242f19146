import { type GroupData, useReplaceInviteMutation } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { GroupCover } from '@/components/avatars/GroupCover';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Card } from '@/components/lists/Card';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { playHaptic } from '@/utils/haptics';

export function ExpiredInvite({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [replaceInvite, { isLoading, error }] = useReplaceInviteMutation();
  const isCreator = group.currentProfile.role === 'creator';

  async function createInvite() {
    const result = await replaceInvite({ groupId: group.id });
    playHaptic(result.error ? 'error' : 'success');
  }

  return (
    <ScrollView contentContainerClassName="p-4">
      <Card>
        <GroupCover name={group.name}>
          <AppText variant="headlineSmall" color="textOnFill" className="max-w-full text-center">
            {group.name}
          </AppText>
        </GroupCover>
        <View className="gap-5 px-5 py-6">
          <StateMessage
            icon="timer-off"
            title={t('invites.expired.title')}
            message={
              isCreator ? t('invites.expired.creatorMessage') : t('invites.expired.memberMessage')
            }
          />
          {error && <InlineAlert message={getErrorText(error)} />}
          {isCreator && (
            <AppButton
              icon="add-link"
              label={t('invites.expired.action')}
              isPending={isLoading}
              onPress={createInvite}
            />
          )}
        </View>
      </Card>
    </ScrollView>
  );
}
