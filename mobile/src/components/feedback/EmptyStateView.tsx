import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWideMargin } from '@/hooks/useScreenSize';

import { StateMessage, type StateMessageProps } from './StateMessage';

interface EmptyStateViewProps extends StateMessageProps {
  /** At most two buttons. */
  children?: ReactNode;
}

/** Fills the remaining height, and scrolls when large text does not fit. */
export function EmptyStateView({ children, ...messageProps }: EmptyStateViewProps) {
  const paddingHorizontal = useWideMargin();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
      <View className="items-center gap-6 py-6" style={{ paddingHorizontal }}>
        <StateMessage {...messageProps} />
        {children ? <View className="min-w-[220px] max-w-full gap-1">{children}</View> : null}
      </View>
    </ScrollView>
  );
}
