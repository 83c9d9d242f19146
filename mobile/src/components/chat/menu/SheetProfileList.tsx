import type { ProfileData } from '@engawa/core/api/generated';
import { getProfileName } from '@engawa/core/profiles/names';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { AppText } from '@/components/ui/AppText';
import { StatusBadge } from '@/components/ui/StatusBadge';

interface SheetProfileListProps<Item> {
  items: Item[];
  header: ReactElement;
  renderDetail: (item: Item) => ReactNode;
}

function ProfileRow({ profile, children }: { profile: ProfileData; children: ReactNode }) {
  const { t } = useTranslation();

  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 py-2">
      <ProfileAvatar profile={profile} size={40} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full flex-row items-center gap-2">
          <AppText variant="titleMedium" numberOfLines={1} className="shrink">
            {getProfileName(t, profile)}
          </AppText>
          {profile.isGuest && <StatusBadge icon="public" label={t('common.guest')} />}
        </View>
        {children}
      </View>
    </View>
  );
}

/** The content of a `ModalSheet` with `hasList`. */
export function SheetProfileList<Item extends { profile: ProfileData }>({
  items,
  header,
  renderDetail,
}: SheetProfileListProps<Item>) {
  const insets = useSafeAreaInsets();

  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={(item: Item) => item.profile.id}
      renderItem={({ item }: { item: Item }) => (
        <ProfileRow profile={item.profile}>{renderDetail(item)}</ProfileRow>
      )}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 16 }}
    />
  );
}
