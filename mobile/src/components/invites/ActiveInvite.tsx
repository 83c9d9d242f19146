import type { GroupData, InviteData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { getInviteShareText } from '@engawa/core/invites/inviteText';
import { selectIsOffline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/services/ServicesContext';

import { InviteCard } from './InviteCard';
import { InviteLinkRow } from './InviteLinkRow';
import { RevokeInviteButton } from './RevokeInviteButton';

export function ActiveInvite({ group, invite }: { group: GroupData; invite: InviteData }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const dateFormats = useDateFormats();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-4 pt-4">
        <InviteCard groupName={group.name} invite={invite} />
        {isOffline && (
          <InlineAlert tone="primary" icon="cloud-off" message={t('invites.offline')} />
        )}
        <InviteLinkRow invite={invite} />
        <AppText variant="bodyMedium" color="textMuted" className="px-2 text-center">
          {t('invites.note')}
        </AppText>
      </ScrollView>
      <View className="gap-1 px-4 py-2">
        <AppButton
          icon="share"
          label={t('invites.share')}
          onPress={() => sharing.shareText(getInviteShareText(t, dateFormats, group.name, invite))}
        />
        {group.currentProfile.role === 'creator' ? (
          <RevokeInviteButton groupId={group.id} />
        ) : (
          <AppText variant="bodySmall" color="textMuted" className="py-4 text-center">
            {t('invites.memberNote')}
          </AppText>
        )}
      </View>
    </>
  );
}
