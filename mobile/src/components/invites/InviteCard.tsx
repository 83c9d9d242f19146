import type { InviteData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { GroupCover } from '@/components/avatars/GroupCover';
import { Card } from '@/components/lists/Card';
import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Spinner } from '@/components/ui/Spinner';
import { useIsShortScreen } from '@/hooks/useScreenSize';
import { useThemeColors } from '@/theme/useThemeColors';

const QR_CODE_SIZES = { regular: 231, short: 180 };
const LOGO_SIZE_RATIO = 0.19;

function useQrCodeSize(): number {
  return useIsShortScreen() ? QR_CODE_SIZES.short : QR_CODE_SIZES.regular;
}

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
function InviteCode({ invite }: { invite: InviteData }) {
  const { t } = useTranslation();
  const { qrForeground } = useThemeColors();
  const { formatInviteExpiry } = useDateFormats();
  const size = useQrCodeSize();

  return (
    <FadeInView>
      <View className="items-center bg-qrBackground pb-5">
        <View
          accessible
          role="img"
          aria-label={t('invites.qrCodeLabel')}
          className="max-w-full items-center justify-center p-7"
        >
          <QRCode value={invite.url} size={size} ecl="Q" color={qrForeground} />
          <View className="absolute rounded-field bg-qrBackground p-1.5">
            <Logo size={Math.round(size * LOGO_SIZE_RATIO)} />
          </View>
        </View>
        <View className="flex-row items-center gap-1.5 px-4 opacity-70">
          <Icon name="schedule" size={16} color="qrForeground" />
          <AppText variant="bodyMedium" color="qrForeground" className="shrink">
            {formatInviteExpiry(invite.expiresAt)}
          </AppText>
        </View>
      </View>
    </FadeInView>
  );
}

function InviteCodeSkeleton({ isLoading }: { isLoading: boolean }) {
  const size = useQrCodeSize();

  return (
    <View className="items-center gap-8 pb-6 pt-7">
      <View
        className="items-center justify-center rounded-card bg-neutralContainer"
        style={{ width: size, height: size }}
      >
        {isLoading && <Spinner size={28} />}
      </View>
      <View className="h-3 w-48 rounded-full bg-separatorLine" />
    </View>
  );
}

interface InviteCardProps {
  groupName: string;
  /** Without it, the card shows a skeleton. */
  invite?: InviteData;
  isLoading?: boolean;
}

export function InviteCard({ groupName, invite, isLoading = false }: InviteCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <GroupCover name={groupName}>
        <AppText variant="headlineSmall" color="textOnFill" className="max-w-full text-center">
          {groupName}
        </AppText>
        <AppText variant="bodyMedium" color="textOnFill" className="text-center">
          {t('invites.scanPrompt')}
        </AppText>
      </GroupCover>
      {invite ? (
        <InviteCode key={invite.token} invite={invite} />
      ) : (
        <InviteCodeSkeleton isLoading={isLoading} />
      )}
    </Card>
  );
}
