import type { GroupData } from '@engawa/core/api/generated';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { GuestSettingsButton } from '@/components/guest/GuestSettingsButton';
import { LanguageSwitcher } from '@/components/layout/LanguageSwitcher';
import { Logo } from '@/components/layout/Logo';
import { MeetingCard } from '@/components/meetings/MeetingCard';
import { Anchor } from '@/components/ui/Anchor';
import { UserText } from '@/components/ui/UserText';

import { GroupOverview } from './GroupOverview';

export default function GroupPane({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const profile = group.currentProfile;
  const name = getProfileName(t, profile);
  return (
    <aside aria-label={t('webChat.groupInfo')} className="flex h-full flex-col">
      <div className="flex min-h-16 items-center justify-between gap-3 px-4">
        <Anchor
          to="/"
          title={t('join.home.title')}
          className="pressable touch-target rounded-badge"
        >
          <Logo />
        </Anchor>
        <LanguageSwitcher />
      </div>
      <div className="grow overflow-y-auto px-4 pb-4">
        <GroupOverview group={group}>
          <MeetingCard groupId={group.id} />
        </GroupOverview>
      </div>
      <div className="flex shrink-0 items-center gap-3 border-t p-4">
        <ProfileAvatar profileId={profile.id} name={name} avatarUrl={profile.avatarUrl} size={40} />
        <div className="flex min-w-0 grow flex-col">
          <UserText className="truncate text-left text-titleMedium">{name}</UserText>
          <span className="text-bodySmall text-textMuted">{t('join.returning.identity')}</span>
        </div>
        <GuestSettingsButton groupId={group.id} />
      </div>
    </aside>
  );
}
