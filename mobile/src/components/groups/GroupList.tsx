import type { GroupData } from '@engawa/core/api/generated';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import { useRefreshControl } from '@/hooks/useRefreshControl';

import { GroupListItem } from './GroupListItem';

// By default the list would scroll to hide a group that a new message moves to the top.
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface GroupListProps {
  groups: GroupData[];
  onRefresh: () => Promise<void>;
}

function renderGroup({ item }: { item: GroupData }) {
  return <GroupListItem group={item} />;
}

export function GroupList({ groups, onRefresh }: GroupListProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<GroupData>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={renderGroup}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      refreshControl={refreshControl}
    />
  );
}
