import type { ProfileData } from '@engawa/core/api/generated';
import { useBlockList } from '@engawa/core/blocks/useBlockList';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import { MdBlock } from 'react-icons/md';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { ListItem } from '@/components/ui/ListItem';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { UserText } from '@/components/ui/UserText';
import { useUnblockWithSnackbar } from '@/hooks/moderation/useUnblockWithSnackbar';

function BlockedMemberRow({ profile }: { profile: ProfileData }) {
  const { t } = useTranslation();
  const { isPending, unblockProfile } = useUnblockWithSnackbar(profile);
  const name = getProfileName(t, profile);
  return (
    <ListItem
      className="min-h-[68px]"
      title={<UserText>{name}</UserText>}
      leading={
        <ProfileAvatar profileId={profile.id} name={name} avatarUrl={profile.avatarUrl} size={40} />
      }
      trailing={
        <Button
          isCompact
          variant="tonal"
          label={t('members.actions.unblock.label')}
          aria-label={t('moderation.unblock.label', { name })}
          isPending={isPending}
          onClick={() => void unblockProfile()}
        />
      }
    />
  );
}

export function BlockedMemberList() {
  const { t } = useTranslation();
  const { blocks, isLoaded, error, refetchBlocks } = useBlockList();

  if (!isLoaded) {
    return error ? (
      <ErrorAlert
        title={t('moderation.blocked.loadFailed')}
        error={error}
        onRetry={refetchBlocks}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock className="h-[68px] rounded-card" />
      </Skeleton>
    );
  }
  if (blocks.length === 0) {
    return (
      <EmptyStateView
        icon={MdBlock}
        titleElement="h3"
        title={t('moderation.blocked.emptyTitle')}
        description={t('moderation.blocked.emptyMessage')}
      />
    );
  }
  return (
    <div className="flex flex-col gap-3">
      <Card>
        {blocks.map(({ profile }) => (
          <BlockedMemberRow key={profile.id} profile={profile} />
        ))}
      </Card>
      <p className="text-bodyMedium text-textMuted">{t('moderation.blocked.guestFootnote')}</p>
    </div>
  );
}
