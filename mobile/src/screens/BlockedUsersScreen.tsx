import { useBlockList } from '@engawa/core/blocks/useBlockList';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Screen } from '@/components/layout/Screen';
import { BlockedUserRow } from '@/components/moderation/BlockedUserRow';
import { RestrictedProfileList } from '@/components/moderation/RestrictedProfileList';
import { TopAppBar } from '@/components/navigation/TopAppBar';

function BlockedUserList() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { blocks, isLoaded, error, refetchBlocks } = useBlockList();

  if (!isLoaded) {
    return (
      <>
        {error && (
          <InlineAlert
            className="m-4"
            icon="cloud-off"
            title={t('moderation.blocked.loadFailed')}
            message={getErrorText(error)}
            action={{ label: t('common.retry'), onPress: refetchBlocks }}
          />
        )}
        <ListSkeleton isStopped={error !== undefined} />
      </>
    );
  }
  if (blocks.length === 0) {
    return (
      <EmptyStateView
        icon="block"
        title={t('moderation.blocked.emptyTitle')}
        message={t('moderation.blocked.emptyMessage')}
      />
    );
  }
  return (
    <RestrictedProfileList footnote={t('moderation.blocked.footnote')}>
      {blocks.map((block) => (
        <BlockedUserRow key={block.profile.id} block={block} />
      ))}
    </RestrictedProfileList>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();

  return (
    <Screen isGrouped header={<TopAppBar title={t('moderation.blocked.title')} />}>
      <BlockedUserList />
    </Screen>
  );
}
