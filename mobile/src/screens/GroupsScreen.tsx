import { useGroupList } from '@engawa/core/groups/useGroupList';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { selectIsOffline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { MissedCalls } from '@/components/call/MissedCalls';
import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { GroupList } from '@/components/groups/GroupList';
import { Screen } from '@/components/layout/Screen';
import { TabRootAppBar } from '@/components/navigation/TabRootAppBar';
import { AppButton } from '@/components/ui/AppButton';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/types';

export function GroupsScreen() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useAppNavigation();
  const { groups, isLoaded, error, refreshGroups } = useGroupList();
  const hasOfflineBanner = useAppSelector(selectIsOffline) && isLoaded;
  const isEmpty = isLoaded && groups.length === 0;

  const createAction = {
    icon: 'add',
    label: t('groups.list.create'),
    onPress: () => navigation.navigate('CreateGroup'),
  } as const;
  const scanAction = {
    icon: 'qr-code-scanner',
    label: t('groups.list.scan'),
    onPress: () => navigation.navigate('ScanInvite'),
  } as const;
  const barActions = !isEmpty && (
    <>
      <IconButton {...scanAction} />
      <IconButton {...createAction} size={40} color="textOnFill" background="primaryFill" />
    </>
  );

  return (
    <Screen
      hasBottomInset={false}
      header={<TabRootAppBar title={t('common.tabs.groups')} actions={barActions} />}
    >
      {hasOfflineBanner && <OfflineBanner />}
      {error && !hasOfflineBanner && (
        <InlineAlert
          className="mx-4 my-1"
          icon="cloud-off"
          title={t('groups.list.loadFailed')}
          message={getErrorText(error)}
          action={{ label: t('common.retry'), onPress: refreshGroups }}
        />
      )}
      <MissedCalls />
      {groups.length > 0 && <GroupList groups={groups} onRefresh={refreshGroups} />}
      {groups.length === 0 && !isLoaded && (
        <ListSkeleton avatarShape="square" isStopped={error !== null} />
      )}
      {isEmpty && (
        <EmptyStateView
          icon="groups"
          title={t('groups.list.empty.title')}
          message={t('groups.list.empty.message')}
        >
          <AppButton {...createAction} />
          <AppButton {...scanAction} variant="text" />
        </EmptyStateView>
      )}
    </Screen>
  );
}
