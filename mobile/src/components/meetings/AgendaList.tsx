import type { AgendaEntry } from '@engawa/core/meetings/agenda';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { SectionHeader } from '@/components/lists/SectionHeader';
import { AppText } from '@/components/ui/AppText';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { AgendaCard } from './AgendaCard';

interface AgendaListProps {
  entries: AgendaEntry[];
  unplannedGroupCount: number;
  onRefresh: () => Promise<void>;
}

export function AgendaList({ entries, unplannedGroupCount, onRefresh }: AgendaListProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlatList<AgendaEntry>>(null);
  useScrollToTop(listRef);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<AgendaEntry>) {
    return (
      <View className="px-4 pb-2.5">
        {entry.period !== entries[index - 1]?.period && (
          <SectionHeader title={t(`meetings.agenda.${entry.period}`)} className="py-2" />
        )}
        <AgendaCard {...entry} />
      </View>
    );
  }

  // A recycling list would move a card's pending answer to another meeting.
  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={({ meeting }) => meeting.id}
      renderItem={renderEntry}
      refreshControl={refreshControl}
      ListFooterComponent={
        unplannedGroupCount > 0 ? (
          <AppText variant="bodyMedium" color="textMuted" className="px-4 pb-6 pt-2 text-center">
            {t('meetings.agenda.unplanned', { count: unplannedGroupCount })}
          </AppText>
        ) : null
      }
    />
  );
}
