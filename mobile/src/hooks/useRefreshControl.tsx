import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

/** Returns the `refreshControl` of a list, which spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh: () => Promise<void>) {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textMuted}
      colors={[colors.primaryForeground]}
      progressBackgroundColor={colors.backgroundElevated}
      onRefresh={refreshList}
    />
  );
}
