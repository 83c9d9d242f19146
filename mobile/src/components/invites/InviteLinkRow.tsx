import type { InviteData } from '@engawa/core/api/generated';
import { formatInviteAddress } from '@engawa/core/invites/inviteText';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/lists/Card';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useSnackbar } from '@/hooks/useSnackbar';
import { playHaptic } from '@/utils/haptics';

export function InviteLinkRow({ invite }: { invite: InviteData }) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  async function copyLink() {
    await setStringAsync(invite.url);
    playHaptic('success');
    showSnackbar({ message: t('invites.copied') });
  }

  return (
    <Card className="flex-row items-center gap-2.5 py-2 pl-4 pr-2">
      <Icon name="link" size={20} />
      <AppText variant="bodyMedium" numberOfLines={1} className="flex-1">
        {formatInviteAddress(invite)}
      </AppText>
      <AppButton
        isCompact
        variant="tonal"
        label={t('invites.copy')}
        aria-label={t('invites.copyLabel')}
        onPress={copyLink}
      />
    </Card>
  );
}
