import { useGroupList } from '@engawa/core/groups/useGroupList';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { buildAgenda } from '@engawa/core/meetings/agenda';
import { useServerTime } from '@engawa/core/meetings/useServerTime';
import { selectIsOffline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { AgendaList } from '@/components/meetings/AgendaList';
import { EmptyAgenda } from '@/components/meetings/EmptyAgenda';
import { TabRootAppBar } from '@/components/navigation/TabRootAppBar';

export function MeetingsScreen() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { groups, isLoaded, error, refreshGroups } = useGroupList();
  const hasOfflineBanner = useAppSelector(selectIsOffline) && isLoaded;
  const joinedGroups = groups.filter((group) => group.currentProfile.isMember);
  const entries = buildAgenda(joinedGroups, useServerTime());

  function renderContent() {
    if (!isLoaded) {
      return <ListSkeleton avatarShape="square" isStopped={error !== null} />;
    }
    if (entries.length === 0) {
      return <EmptyAgenda groups={joinedGroups} />;
    }
    return (
      <AgendaList
        entries={entries}
        unplannedGroupCount={joinedGroups.length - entries.length}
        onRefresh={refreshGroups}
      />
    );
  }

  return (
    <Screen
      isGrouped
      hasBottomInset={false}
      header={<TabRootAppBar title={t('common.tabs.meetings')} />}
    >
      {hasOfflineBanner && <OfflineBanner message={t('meetings.agenda.offline')} />}
      {error && !hasOfflineBanner && (
        <InlineAlert
          className="mx-4 my-1"
          icon="cloud-off"
          title={t('meetings.agenda.loadFailed')}
          message={getErrorText(error)}
          action={{ label: t('common.retry'), onPress: refreshGroups }}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
