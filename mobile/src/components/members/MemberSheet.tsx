import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { formatMemberLabels, type MemberEntry } from '@engawa/core/members/memberList';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { CallButton } from '@/components/call/CallButton';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';

import { MemberActions, type MemberActionsProps } from './MemberActions';
import { MemberBadge } from './MemberBadge';

function MemberSummary({ member }: { member: MemberEntry }) {
  const { t } = useTranslation();
  const { formatJoinedDate } = useDateFormats();
  const { profile } = member;
  const captions = [formatMemberLabels(t, member), formatJoinedDate(profile.joinedAt)];

  return (
    <View className="flex-row items-center gap-3.5">
      <ProfileAvatar profile={profile} size={56} />
      <View className="flex-1">
        <AppText role="heading" variant="headlineSmall">
          {getProfileName(t, profile)}
        </AppText>
        <AppText variant="bodyMedium" color="textMuted">
          {captions.filter(Boolean).join('\n')}
        </AppText>
      </View>
      <MemberBadge isGuest={profile.isGuest} />
    </View>
  );
}

interface PrimaryActionProps {
  member: MemberEntry;
  onEditProfile: () => void;
  onCallStart: () => void;
}

function PrimaryAction({ member, onEditProfile, onCallStart }: PrimaryActionProps) {
  const { t } = useTranslation();

  if (member.isSelf) {
    return (
      <View className="gap-3">
        <AppButton icon="edit" label={t('members.editProfile')} onPress={onEditProfile} />
        <AppText variant="bodyMedium" color="textMuted" className="text-center">
          {t('members.ownProfileNote')}
        </AppText>
      </View>
    );
  }
  if (member.isBlocked) {
    return null;
  }
  return member.profile.isGuest ? (
    <InlineAlert tone="neutral" icon="phone-disabled" message={t('members.guestCallNote')} />
  ) : (
    <CallButton profile={member.profile} onStart={onCallStart} />
  );
}

interface MemberSheetProps extends Omit<MemberActionsProps, 'member'> {
  /** The sheet is open while this is set. */
  member: MemberEntry | undefined;
  onEditProfile: () => void;
}

export function MemberSheet({ member, onEditProfile, ...actionProps }: MemberSheetProps) {
  const { onClose } = actionProps;

  return (
    <ModalSheet isOpen={member !== undefined} onClose={onClose}>
      {member && (
        <>
          <View className="mb-2 gap-4">
            <MemberSummary member={member} />
            <PrimaryAction member={member} onEditProfile={onEditProfile} onCallStart={onClose} />
          </View>
          <MemberActions member={member} {...actionProps} />
        </>
      )}
    </ModalSheet>
  );
}
